export type SettingsRoutes = {
  Settings: undefined;
  EditProfile: undefined;
  Reach: undefined;
  Blocked: undefined;
  Sessions: undefined;
  LinkDevice: undefined;
  ChangeNumber: undefined;
  SealedChats: undefined;
  RecoveryCode: undefined;
  Unlock: undefined;
  Verify: { userId: string };
};
