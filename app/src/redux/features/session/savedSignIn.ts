// What a start asks the server before it shows what the device holds.
import { reportIfFault } from '../../../services/failure';
import type { Platform } from '../../../services/platform';
import { pause } from '../../../services/scheduling';
import { Tokens } from '../../../services/tokens';

const KEY = 'signedIn';
const PATIENCE_MS = 1200;

/** How long a start waits for the server's word. */
export const patience = (
  { timeScale = 1 }: Platform,
  signal: AbortSignal,
): Promise<void> => pause(PATIENCE_MS * timeScale, signal);

/** A browser's records take a while to read. With this hint it asks the server meanwhile. */
export const lastSignIn = {
  note({ keychain, preferences }: Platform): void {
    try {
      if (!keychain) preferences.set(KEY, 'yes');
    } catch (error) {
      // A full disk must not keep anyone out.
      reportIfFault(error);
    }
  },
  stands: ({ preferences }: Platform): boolean => Boolean(preferences.get(KEY)),
  forget: ({ preferences }: Platform): void => preferences.remove(KEY),
};

export interface SavedSignIn {
  tokens: Tokens;
  /** Waits a while for the answer. None in time is not a yes. */
  hasEnded(): Promise<boolean | void>;
}

export async function askAbout(
  platform: Platform,
  address: string,
): Promise<SavedSignIn | null> {
  const tokens = await Tokens.restore(platform, address);
  if (!tokens) return null;
  const answer = platform.online.now() && tokens.hasEnded();
  const hasEnded = async () =>
    answer && Promise.race([answer, patience(platform, tokens.signal)]);
  return { tokens, hasEnded };
}
