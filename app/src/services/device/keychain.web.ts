/** A browser keeps its refresh token in an HttpOnly cookie, out of any script's reach. */
export const keychain = null;
