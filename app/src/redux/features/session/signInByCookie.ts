import { routes, type User } from '@kith/protocol';
import { reportIfFault } from '../../../services/failure';
import type { Platform } from '../../../services/platform';
import { request } from '../../../services/request';
import { Tokens } from '../../../services/tokens';
import { pendingSignOut } from './pendingSignOut';

/**
 * For a browser that holds no records and may still hold a cookie. Safari
 * clears only the records, and gives a home-screen app a copy of only the cookies.
 */
export async function signInByCookie(
  platform: Platform,
  address: string,
): Promise<{ tokens: Tokens; user: User } | null> {
  if (platform.keychain || pendingSignOut.isSaved(platform)) return null;
  // Two that went on renewing one cookie would look like a theft, and end the sign-in.
  const body = platform.isInstalled?.()
    ? { copiedTo: platform.deviceName() }
    : {};
  try {
    const issued = await platform.tabs.lock('refresh', () =>
      request(routes.refresh, { body }, { address }),
    );
    const token = issued.accessToken;
    const user = await request(routes.getMe, {}, { address, token });
    return { tokens: await Tokens.issue(platform, address, issued), user };
  } catch (error) {
    reportIfFault(error);
    return null;
  }
}
