export type AuthRoutes = {
  SignIn: undefined;
  EnterCode: { phone: string; resendAt: number };
  ProfileSetup: undefined;
};
