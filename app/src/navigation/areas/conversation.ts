import { type Entries, later } from '../entry';

export const conversationScreens: Entries = {
  Conversation: {
    component: later(
      'ConversationScreen',
      () => import('../../screens/conversation/ConversationScreen'),
    ),
    path: 'chat/:chatId',
    parse: { seq: Number },
  },
  CreatePoll: {
    component: later(
      'CreatePollScreen',
      () => import('../../screens/polls/CreatePollScreen'),
    ),
    path: 'chat/:chatId/poll',
  },
  Saved: {
    component: later(
      'SavedListScreen',
      () => import('../../screens/saved/SavedListScreen'),
    ),
    path: 'saved',
  },
};
