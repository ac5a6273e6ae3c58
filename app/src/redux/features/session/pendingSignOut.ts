import { routes } from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import { createHttp } from '../../../services/http';
import type { Platform } from '../../../services/platform';
import { Tokens } from '../../../services/tokens';

const KEY = 'signOutOwed';

/**
 * Only the server can clear a browser's cookie. If it could not be told of a
 * sign-out, it is told at the next start.
 */
export const pendingSignOut = {
  save(platform: Platform): void {
    if (!platform.keychain) platform.preferences.set(KEY, 'yes');
  },

  isSaved: (platform: Platform): boolean =>
    Boolean(platform.preferences.get(KEY)),

  clear: (platform: Platform): void => platform.preferences.remove(KEY),

  async send(platform: Platform, address: string): Promise<void> {
    if (!pendingSignOut.isSaved(platform)) return;
    const tokens = await Tokens.restore(platform, address);
    try {
      const source = { address: () => address, tokens: () => tokens };
      await createHttp(source).call(routes.signOut);
      pendingSignOut.clear(platform);
    } catch (error) {
      if (toFailure(error).code === 'unauthorized') {
        pendingSignOut.clear(platform);
      }
    } finally {
      tokens?.end();
    }
  },
};
