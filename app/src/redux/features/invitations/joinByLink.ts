import { type RouteInput, routes } from '@kith/protocol';
import { incomingLinks } from '../../../services/device/incomingLinks';
import { forgetJoining, retryKey } from '../../../services/joining';
import type { AppThunk } from '../../thunk';

export type LinkProof = RouteInput<typeof routes.redeemInvitation>['body'];

/** Signs in by a link, and opens on the group that it leads to, or else at `otherwise`. */
export const joinByLink =
  (proof: LinkProof, otherwise = ''): AppThunk<Promise<void>> =>
  (_dispatch, _getState, engine) =>
    engine.signIn(
      { ...proof, retryKey: retryKey() },
      routes.redeemInvitation,
      ({ chatIds: [chatId] }) => {
        forgetJoining();
        incomingLinks.hold(chatId ? `chat/${chatId}` : otherwise);
      },
    );
