/**
 * Looks for a newer build of the app, and answers what stops looking. A phone
 * leaves that to its store.
 */
export const watchForNewVersion =
  (_onFound: () => void): (() => void) =>
  () => {};
