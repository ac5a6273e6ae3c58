export type InvitationRoutes = {
  /** `server` comes with a link that opens the phone app. */
  Invitation: { token?: string; server?: string } | undefined;
  Invitations: undefined;
  Host: undefined;
  Residents: undefined;
};
