export type MediaRoutes = { SharedMedia: { chatId: string; kind?: string } };
