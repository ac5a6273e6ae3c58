export type SettingsRoutes = {
  Settings: undefined;
  EditProfile: undefined;
  Blocked: undefined;
  Sessions: undefined;
};
