import { routes } from '@kith/protocol';
import { sendCode } from '../accounts/codes';
import { listApplications, listNews } from '../accounts/news';
import { tokensFor } from '../accounts/routes';
import { loadUser } from '../accounts/users';
import type { Api } from '../platform/http/handle';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transaction';
import {
  createInvitation,
  revokeInvitation,
  sentBy,
  withToken,
} from './inviting';
import { findLink, previewLink, requireUnvouched } from './links';
import { accept, redeem } from './redeeming';
import { countingMisses } from './tokens';
import { askHost } from './waiting';

export function registerInvitations({ ctx, handle }: Api): void {
  handle(routes.createInvitation, ({ userId, body }) =>
    transact(ctx, tx => createInvitation(tx, userId, body)),
  );

  handle(routes.listInvitations, async ({ userId }) => ({
    invitations: (await sentBy(ctx, userId)).map(row => withToken(ctx, row)),
  }));

  handle(routes.revokeInvitation, ({ userId, params }) =>
    transact(ctx, tx => revokeInvitation(tx, userId, params.id)),
  );

  handle(routes.acceptInvitation, async ({ userId, body, request }) => {
    const accepting = transact(ctx, tx => accept(tx, userId, body.token));
    return { chatIds: await countingMisses(ctx, request.ip, accepting) };
  });

  handle(routes.previewLink, ({ body, request }) =>
    countingMisses(ctx, request.ip, previewLink(ctx, body)),
  );

  handle(routes.requestInvitedCode, async ({ body, request: { ip } }) => {
    const checking = findLink(ctx, body.token).then(link =>
      requireUnvouched(ctx, link),
    );
    await countingMisses(ctx, ip, checking);
    await sendCode(ctx, body.phone, ip, { invited: true });
    return { resendAfter: ctx.config.rates.codeResend.seconds };
  });

  handle(routes.askHost, async ({ body, request: { ip } }) => {
    const asking = transact(ctx, tx => askHost(tx, body, ip));
    return { token: await countingMisses(ctx, ip, asking) };
  });

  handle(routes.redeemInvitation, async ({ body, request, reply }) => {
    const address = request.ip;
    const redeeming = transact(ctx, tx => redeem(tx, { ...body, address }));
    const outcome = await countingMisses(ctx, address, redeeming);
    if (outcome instanceof Refusal) throw outcome;
    const { grant, userId, chatIds } = outcome;
    const tokens = await tokensFor(ctx, grant, body.cookie ? reply : null);
    return { ...tokens, user: await loadUser(ctx.db, userId), chatIds };
  });

  handle(routes.getNews, async caller => ({
    news: await listNews(ctx, caller),
    applications: await listApplications(ctx, caller.userId),
  }));
}
