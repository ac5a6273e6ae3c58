import { routes } from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import { createHttp } from '../../../services/http';
import type { Platform } from '../../../services/platform';
import { Tokens } from '../../../services/tokens';

const OWED = 'signOutOwed';

/**
 * Only the server can clear a browser's cookie. If it could not be told of a
 * sign-out, it is told at the next start.
 */
export const farewell = {
  owe(platform: Platform): void {
    if (!platform.keychain) platform.preferences.set(OWED, 'yes');
  },

  forget: (platform: Platform): void => platform.preferences.remove(OWED),

  async pay(platform: Platform, address: string): Promise<void> {
    if (!platform.preferences.get(OWED)) return;
    const tokens = await Tokens.restore(platform, address);
    try {
      const source = { address: () => address, tokens: () => tokens };
      await createHttp(source).call(routes.signOut);
      farewell.forget(platform);
    } catch (error) {
      if (toFailure(error).code === 'unauthorized') farewell.forget(platform);
    } finally {
      tokens?.end();
    }
  },
};
