import { LIMITS, type LinkProgress, routes } from '@kith/protocol';
import type { AccountKeys } from '../../../crypto';
import {
  FailureError,
  isRetryable,
  toFailure,
} from '../../../services/failure';
import { pause } from '../../../services/scheduling';
import type { AppThunk } from '../../thunk';
import { keysHeld, trustReceived } from '../sealing/sealingSlice';
import type { Trust } from '../sealing/trust';

const POLL_MS = 1500;

/** What the other device puts in the box. */
export interface Handover {
  userId: string;
  keys: AccountKeys[];
  trust?: Trust;
}

export interface ShownLink {
  code: string;
  /** For the QR code. */
  key: string;
  /** By this device's clock, which the server's need not match. */
  lapsesAt: number;
  progress?: LinkProgress;
  /** After a typed code. Keys are taken only once the user says that the other device shows these too. */
  comparison?: { digits: string[]; matched: boolean; match(): void };
  /** Why the last try to reach the server failed. It goes on trying. */
  trouble?: unknown;
}

/** Signs in, or unlocks a device that is signed in already. */
const finish =
  (secret: string, handover?: Handover): AppThunk<Promise<void>> =>
  async (dispatch, getState, engine) => {
    function take(userId: string): void {
      if (handover?.userId !== userId) return;
      dispatch(keysHeld(handover.keys));
      if (handover.trust) dispatch(trustReceived(handover.trust));
    }
    const { live } = engine;
    if (!live) {
      return engine.signIn({ secret }, routes.finishLink, ({ user }) =>
        take(user.id),
      );
    }
    take(live.context.userId);
    await live.context.save();
    const { keys, account } = getState().sealing;
    if (!keys[account.own?.identity ?? '']) {
      throw new FailureError('link_keyless');
    }
  };

/** Gets a code to show, and goes on until another device confirms it. Throws when the link ends otherwise. */
export const linkThisDevice =
  (
    signal: AbortSignal,
    show: (link: ShownLink) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http, platform }) => {
    const crypto = await import('../../../crypto');
    const pairs = await crypto.newLinkPairs();
    const { publicKey } = pairs.typed;
    const lapsesAt = Date.now() + LIMITS.codeLifetimeMs;
    const { code, secret } = await http.call(routes.startLink, {
      body: {
        deviceName: platform.deviceName(),
        commitment: await crypto.linkCommitment(publicKey),
      },
    });
    let shown: ShownLink = { code, lapsesAt, key: pairs.scanned.publicKey };
    const update = (change: Partial<ShownLink>): void =>
      show((shown = { ...shown, ...change }));
    // Only the first counts: a later one could be chosen to fit the revealed key.
    let challenge: string | undefined;

    async function poll(): Promise<LinkProgress> {
      const reveal = challenge && publicKey;
      const progress = await http.call(routes.pollLink, {
        body: { secret, reveal },
      });
      update({ progress, trouble: undefined });
      if (challenge || !progress.challenge) return progress;
      challenge = progress.challenge;
      const digits = await crypto.linkDigits(publicKey, challenge);
      const compared = (matched: boolean): void =>
        update({
          comparison: { digits, matched, match: () => compared(true) },
        });
      compared(false);
      return poll();
    }

    const open = (box: string) =>
      crypto.openLinkBox(pairs, challenge, box).catch(() => {
        throw new FailureError('link_altered');
      });

    update({});
    while (!signal.aborted) {
      await pause(POLL_MS, signal);
      try {
        const { state, box } = await poll();
        if (state !== 'confirmed' || signal.aborted) continue;
        const opened = box ? await open(box) : undefined;
        if (opened?.scanned === false && !shown.comparison?.matched) continue;
        return await dispatch(finish(secret, opened?.content as Handover));
      } catch (error) {
        if (!isRetryable(toFailure(error))) throw error;
        update({ trouble: error });
      }
    }
  };
