export type ConversationRoutes = {
  Conversation: { chatId: string; seq?: number };
};
