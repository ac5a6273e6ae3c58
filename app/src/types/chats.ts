export type ChatsRoutes = {
  Requests: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: { chatId: string };
  GroupInvite: { chatId: string };
  AddMembers: { chatId: string };
  Profile: { userId: string };
  Search: { chatId?: string } | undefined;
  JoinGroup: { code: string };
};
