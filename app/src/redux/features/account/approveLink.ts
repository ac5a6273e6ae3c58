// Linking, as the signed-in device does it. Import it where it is needed: it brings the cryptography.
import {
  type DeviceLink,
  LINK_VALUE_LENGTH,
  type LinkQr,
  routes,
} from '@kith/protocol';
import * as crypto from '../../../crypto';
import { FailureError } from '../../../services/failure';
import { pause } from '../../../services/scheduling';
import type { AppThunk } from '../../thunk';
import { selectOwnKeys, selectTrust } from '../sealing/sealingSelectors';
import { selectUserId } from '../session/sessionSelectors';
import type { Handover } from './linkThisDevice';

const POLL_MS = 700;

export interface ClaimedLink extends DeviceLink {
  /** The key from the QR code. */
  key?: string;
  /** For a typed code. */
  challenge?: string;
}

/** Where the account's keys go. Without a `key` they stay here. */
export interface Recipient {
  key?: string;
  digits?: string[];
}

export const claimLink =
  ({ code, key }: LinkQr): AppThunk<Promise<ClaimedLink>> =>
  async (_dispatch, getState, { http }) => {
    const link = await http.call(routes.claimLink, { body: { code } });
    const keys = selectOwnKeys(getState());
    if (!keys) return link;
    if (key || !link.commitment) return { ...link, key };
    // In a call of its own, since the commitment must be here before the challenge leaves.
    const challenge = crypto.newLinkChallenge(keys);
    await http.call(routes.claimLink, { body: { code, challenge } });
    return { ...link, challenge };
  };

/** For a typed code, it waits until the new device has revealed its key. */
export const recipientOf =
  (
    { id, key, challenge, commitment }: ClaimedLink,
    signal: AbortSignal,
  ): AppThunk<Promise<Recipient>> =>
  async (_dispatch, _getState, { http }) => {
    while (challenge && !signal.aborted) {
      const { reveal } = await http.call(routes.getLink, { params: { id } });
      if (reveal) {
        if ((await crypto.linkCommitment(reveal)) !== commitment) {
          throw new FailureError('link_altered');
        }
        return {
          key: reveal,
          digits: await crypto.linkDigits(reveal, challenge),
        };
      }
      await pause(POLL_MS, signal);
    }
    return { key };
  };

/** As much as fits. The trust is in the vault too, and the oldest keys are the last to be missed. */
async function boxFor(
  key: string,
  own: crypto.AccountKeys,
  { userId, keys, trust }: Handover,
): Promise<string> {
  const box = await crypto.sealLinkBox(own, key, { userId, keys, trust });
  if (box.length <= LINK_VALUE_LENGTH) return box;
  return boxFor(key, own, { userId, keys: trust ? keys : keys.slice(1) });
}

export const confirmLink =
  ({ id }: ClaimedLink, { key }: Recipient): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { http }) => {
    const state = getState();
    const own = selectOwnKeys(state);
    const earlier = Object.values(state.sealing.keys).filter(
      keys => keys !== own,
    );
    const box =
      key &&
      own &&
      (await boxFor(key, own, {
        userId: selectUserId(state) as string,
        keys: [...earlier, own],
        trust: selectTrust(state),
      }));
    await http.call(routes.confirmLink, { params: { id }, body: { box } });
  };
