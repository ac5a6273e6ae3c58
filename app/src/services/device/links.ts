import { Linking, Platform } from 'react-native';

/** Opens a web page outside the app. Any other scheme is refused. */
export async function openLink(url: string): Promise<void> {
  const scheme = /^https?:\/\//i.exec(url)?.[0];
  if (!scheme) throw new Error('Only http and https links can be opened');
  // Android matches schemes in lower case only.
  await Linking.openURL(scheme.toLowerCase() + url.slice(scheme.length));
}

/** Hands a number to the dialler, or an address to the mail app. */
export async function openAddress(url: string): Promise<void> {
  if (!/^(tel|mailto):/.test(url)) {
    throw new Error('Only tel and mailto addresses can be opened');
  }
  await Linking.openURL(url);
}

/** A page cannot open the browser's settings. */
export const canOpenSettings = Platform.OS !== 'web';

/** Opens Kith's page in the phone's settings, where permissions are given. */
export async function openSystemSettings(): Promise<void> {
  if (canOpenSettings) await Linking.openSettings();
}
