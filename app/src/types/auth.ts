export interface CodeRequest {
  /** `tooSoon`: the last one was asked for within a minute, so none went out. */
  outcome: 'taken' | 'tooSoon';
  /** When another may be asked for. */
  resendAt: number;
}

export type AuthRoutes = {
  Invited: undefined;
  SignIn: undefined;
  /** With no request, the person already has a code. */
  EnterCode: {
    phone: string;
    request?: CodeRequest;
    invited?: { token: string; displayName: string };
  };
  ShowLinkCode: undefined;
  ProfileSetup: undefined;
};
