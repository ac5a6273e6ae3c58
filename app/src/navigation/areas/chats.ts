import { ChatsScreen } from '../../screens/chats/ChatsScreen';
import { type Entries, later } from '../entry';

export const chatsScreens: Entries = {
  Chats: { component: ChatsScreen, path: '' },
  Requests: {
    component: later(
      'RequestsScreen',
      () => import('../../screens/chats/RequestsScreen'),
    ),
    path: 'requests',
  },
  NewChat: {
    component: later(
      'NewChatScreen',
      () => import('../../screens/chats/NewChatScreen'),
    ),
    path: 'new-chat',
  },
  Profile: {
    component: later(
      'ProfileScreen',
      () => import('../../screens/chats/ProfileScreen'),
    ),
    path: 'person/:userId',
  },
  Search: {
    component: later(
      'SearchScreen',
      () => import('../../screens/search/SearchScreen'),
    ),
    path: 'search',
  },
  NewGroup: {
    component: later(
      'NewGroupScreen',
      () => import('../../screens/groups/NewGroupScreen'),
    ),
    path: 'new-group',
  },
  GroupInfo: {
    component: later(
      'GroupInfoScreen',
      () => import('../../screens/groups/GroupInfoScreen'),
    ),
    path: 'group/:chatId',
  },
  AddMembers: {
    component: later(
      'AddMembersScreen',
      () => import('../../screens/groups/AddMembersScreen'),
    ),
    path: 'group/:chatId/add',
  },
  GroupInvite: {
    component: later(
      'GroupInviteScreen',
      () => import('../../screens/groups/GroupInviteScreen'),
    ),
    path: 'group/:chatId/invite',
  },
  JoinGroup: {
    component: later(
      'JoinGroupScreen',
      () => import('../../screens/groups/JoinGroupScreen'),
    ),
    path: 'join/:code',
  },
};
