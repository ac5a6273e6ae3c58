import { type LinkProgress, routes } from '@kith/protocol';
import { isRetryable, toFailure } from '../../../services/failure';
import { pause } from '../../../services/scheduling';
import type { AppThunk } from '../../thunk';

const POLL_MS = 1500;

export interface ShownLink {
  code: string;
  progress?: LinkProgress;
  /** Why the last try to reach the server failed. It goes on trying. */
  trouble?: unknown;
}

/** Gets a code to show, and signs in once another device confirms it. Throws when the link ends otherwise. */
export const linkThisDevice =
  (
    signal: AbortSignal,
    show: (link: ShownLink) => void,
  ): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, engine) => {
    const { http, platform } = engine;
    const { code, secret } = await http.call(routes.startLink, {
      body: { deviceName: platform.deviceName() },
    });
    let progress: LinkProgress | undefined;
    let trouble: unknown;
    while (!signal.aborted) {
      show({ code, progress, trouble });
      await pause(POLL_MS, signal);
      try {
        progress = await http.call(routes.pollLink, { body: { secret } });
        trouble = undefined;
        if (progress.state === 'confirmed' && !signal.aborted) {
          return await engine.signIn({ secret }, routes.finishLink);
        }
      } catch (error) {
        if (!isRetryable(toFailure(error))) throw error;
        trouble = error;
      }
    }
  };
