export type ChatsRoutes = {
  Requests: undefined;
  ChatArchive: undefined;
  StartChat: undefined;
  CreateGroup: undefined;
  GroupDetails: { chatId: string };
  InviteLink: { chatId: string };
  AddMembers: { chatId: string };
  Person: { userId: string };
  FindMessages: { chatId?: string } | undefined;
  InviteLanding: { code: string; server?: string };
};
