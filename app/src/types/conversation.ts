export type ConversationRoutes = {
  Conversation: { chatId: string; seq?: number };
  CreatePoll: { chatId: string };
  Saved: undefined;
};
