import { routes } from '@kith/protocol';
import type { Api } from '../../platform/http/handle';
import { transact } from '../../platform/transaction';
import { tokensFor } from '../routes';
import { loadUser } from '../users';
import { answerLink, claimedLink, claimLink, linkView } from './approver';
import { finishLink, linkIdOf, pollLink, startLink } from './newDevice';

export function registerDeviceLinks({ ctx, handle }: Api): void {
  handle(routes.startLink, ({ body, request }) =>
    transact(ctx, tx => startLink(tx, request.ip, body)),
  );

  handle(routes.pollLink, async ({ body, request }) =>
    pollLink(ctx, await linkIdOf(ctx, body.secret, request.ip), body.reveal),
  );

  handle(routes.finishLink, async ({ body, request, reply }) => {
    const id = await linkIdOf(ctx, body.secret, request.ip);
    const { userId, grant } = await transact(ctx, tx => finishLink(tx, id));
    const tokens = await tokensFor(ctx, grant, body.cookie ? reply : null);
    return { ...tokens, user: await loadUser(ctx.db, userId) };
  });

  handle(routes.claimLink, async call =>
    linkView(ctx, await claimLink(ctx, call, call.body), call.request.ip),
  );

  handle(routes.getLink, ({ sessionId, params, request }) =>
    transact(ctx, async tx =>
      linkView(tx, await claimedLink(tx, sessionId, params.id), request.ip),
    ),
  );

  handle(routes.confirmLink, ({ sessionId, params, body: { box } }) =>
    transact(ctx, tx =>
      answerLink(tx, sessionId, params.id, { state: 'confirmed', box }),
    ),
  );

  handle(routes.declineLink, ({ sessionId, params }) =>
    transact(ctx, tx =>
      answerLink(tx, sessionId, params.id, { state: 'declined' }),
    ),
  );
}
