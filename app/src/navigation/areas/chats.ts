import { ChatsScreen } from '../../screens/chats/ChatsScreen';
import { type Entries, lazyScreen } from '../entry';

export const chatsScreens: Entries = {
  Chats: { component: ChatsScreen, path: '' },
  Requests: {
    component: lazyScreen(
      'RequestsScreen',
      () => import('../../screens/chats/RequestsScreen'),
    ),
    path: 'requests',
  },
  ChatArchive: {
    component: lazyScreen(
      'ChatArchiveScreen',
      () => import('../../screens/chats/ChatArchiveScreen'),
    ),
    path: 'archived-chats',
  },
  StartChat: {
    component: lazyScreen(
      'StartChatScreen',
      () => import('../../screens/chats/StartChatScreen'),
    ),
    path: 'new-chat',
  },
  Person: {
    component: lazyScreen(
      'PersonScreen',
      () => import('../../screens/chats/PersonScreen'),
    ),
    path: 'person/:userId',
  },
  FindMessages: {
    component: lazyScreen(
      'FindMessagesScreen',
      () => import('../../screens/search/FindMessagesScreen'),
    ),
    path: 'search',
  },
  CreateGroup: {
    component: lazyScreen(
      'CreateGroupScreen',
      () => import('../../screens/groups/CreateGroupScreen'),
    ),
    path: 'new-group',
  },
  GroupDetails: {
    component: lazyScreen(
      'GroupDetailsScreen',
      () => import('../../screens/groups/GroupDetailsScreen'),
    ),
    path: 'group/:chatId',
  },
  AddMembers: {
    component: lazyScreen(
      'AddMembersScreen',
      () => import('../../screens/groups/AddMembersScreen'),
    ),
    path: 'group/:chatId/add',
  },
  InviteLink: {
    component: lazyScreen(
      'InviteLinkScreen',
      () => import('../../screens/groups/InviteLinkScreen'),
    ),
    path: 'group/:chatId/invite',
  },
  InviteLanding: {
    component: lazyScreen(
      'InviteLandingScreen',
      () => import('../../screens/groups/InviteLandingScreen'),
    ),
    path: 'join/:code',
  },
};
