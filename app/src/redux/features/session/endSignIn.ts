import { routes } from '@kith/protocol';
import { FailureError, reportIfFault } from '../../../services/failure';
import type { Http } from '../../../services/http';
import type { Platform } from '../../../services/platform';
import { request } from '../../../services/request';
import { pause } from '../../../services/scheduling';
import type { Tokens } from '../../../services/tokens';
import type { Ending } from '../../events';
import { pendingSignOut } from './pendingSignOut';

/** Signing out does not wait long for a server that is out of reach. */
const SIGN_OUT_MS = 4000;
/** A link that has just lost an answer gets this long before the next question. */
const LINK_RECOVERY_MS = 1500;

export const DELETED: Ending = { keepUnsent: false, accountDeleted: true };

/** Of a sign-in that the server has ended. */
export const endingOf = (tokens: Tokens | undefined): Ending =>
  tokens?.accountDeleted
    ? DELETED
    : { keepUnsent: true, accountSuspended: tokens?.accountSuspended };

/** It never rejects, since a device signs out offline too. */
export async function signOutOnServer(
  http: Http,
  tokens: Tokens,
  platform: Platform,
): Promise<void> {
  // The server cuts the socket, which must not look like an expiry.
  tokens.onExpired = () => {};
  pendingSignOut.save(platform);
  await Promise.race([
    http.call(routes.signOut).then(() => pendingSignOut.clear(platform)),
    pause(SIGN_OUT_MS, tokens.signal),
  ]).catch(reportIfFault);
}

/** Resolves only if the account is known to be deleted. */
export async function deleteOnServer(
  http: Http,
  tokens: Tokens,
): Promise<void> {
  try {
    // Not tied to the sign-in, whose end can be heard before this answer.
    await http.authorized(token =>
      request(routes.deleteMe, {}, { address: tokens.address, token }),
    );
  } catch (error) {
    // Only the answer may be lost, so ask whether the account still stands.
    await pause(LINK_RECOVERY_MS, tokens.signal);
    const stands = await http.call(routes.getMe).then(Boolean, () => false);
    if (stands) throw error;
    if (!tokens.accountDeleted) throw new FailureError('deletion_unknown');
  }
}
