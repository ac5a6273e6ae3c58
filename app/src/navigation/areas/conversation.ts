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
};
