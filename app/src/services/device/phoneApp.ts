/** Hands a `kith://` link from a phone's browser to the app. Null wherever that makes no sense. */
export const openInPhoneApp = null as ((link: string) => void) | null;
