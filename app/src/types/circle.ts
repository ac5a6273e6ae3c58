export type CircleRoutes = {
  Archived: undefined;
  /** With a token, someone else's code; with none, the user's own. */
  Connect: { token?: string } | undefined;
};
