/** What runs, unseen, for as long as someone is signed in. */
export function WhileSignedIn(): null {
  return null;
}
