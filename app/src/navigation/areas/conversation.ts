import { type Entries, lazyScreen } from '../entry';

export const conversationScreens: Entries = {
  Conversation: {
    component: lazyScreen(
      'ConversationScreen',
      () => import('../../screens/conversation/ConversationScreen'),
    ),
    path: 'chat/:chatId',
    parse: { seq: Number },
  },
  CreatePoll: {
    component: lazyScreen(
      'CreatePollScreen',
      () => import('../../screens/polls/CreatePollScreen'),
    ),
    path: 'chat/:chatId/poll',
  },
  SharedMedia: {
    component: lazyScreen(
      'SharedMediaScreen',
      () => import('../../screens/media/SharedMediaScreen'),
    ),
    path: 'chat/:chatId/shared',
  },
  Saved: {
    component: lazyScreen(
      'SavedListScreen',
      () => import('../../screens/saved/SavedListScreen'),
    ),
    path: 'saved',
  },
};
