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
  ChatArchive: {
    component: later(
      'ChatArchiveScreen',
      () => import('../../screens/chats/ChatArchiveScreen'),
    ),
    path: 'archived-chats',
  },
  StartChat: {
    component: later(
      'StartChatScreen',
      () => import('../../screens/chats/StartChatScreen'),
    ),
    path: 'new-chat',
  },
  Person: {
    component: later(
      'PersonScreen',
      () => import('../../screens/chats/PersonScreen'),
    ),
    path: 'person/:userId',
  },
  FindMessages: {
    component: later(
      'FindMessagesScreen',
      () => import('../../screens/search/FindMessagesScreen'),
    ),
    path: 'search',
  },
  CreateGroup: {
    component: later(
      'CreateGroupScreen',
      () => import('../../screens/groups/CreateGroupScreen'),
    ),
    path: 'new-group',
  },
  GroupDetails: {
    component: later(
      'GroupDetailsScreen',
      () => import('../../screens/groups/GroupDetailsScreen'),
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
  InviteLink: {
    component: later(
      'InviteLinkScreen',
      () => import('../../screens/groups/InviteLinkScreen'),
    ),
    path: 'group/:chatId/invite',
  },
  InviteLanding: {
    component: later(
      'InviteLandingScreen',
      () => import('../../screens/groups/InviteLandingScreen'),
    ),
    path: 'join/:code',
  },
};
