export type MediaRoutes = { SharedMedia: { chatId: string } };
