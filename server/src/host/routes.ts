import { routes } from '@kith/protocol';
import { requireHost, touchHosts } from '../access/hosts';
import { tell } from '../accounts/news';
import { changeNumber } from '../accounts/numberChange';
import { setSuspension } from '../accounts/standing';
import { loadUser } from '../accounts/users';
import { invitationView, SENT_KINDS } from '../invitations/inviting';
import { decideOnNewcomer, listNewcomers } from '../invitations/waiting';
import { writeMeta } from '../platform/database/meta';
import type { Api } from '../platform/http/handle';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transaction';
import { createSignInLink, listResidents, requireAccount } from './people';
import { hostStatus } from './status';

export function registerHost({ ctx, handle: handleForAnyone }: Api): void {
  /** So that no call of this file can lack the check. */
  const handle: Api['handle'] = (route, handler) =>
    handleForAnyone(route, async call => {
      await requireHost(ctx.db, (call as { userId?: string }).userId ?? '');
      return handler(call);
    });

  handle(routes.getHostStatus, () => hostStatus(ctx));

  handle(routes.setRegistration, ({ body }) =>
    transact(ctx, async tx => {
      await writeMeta(tx.db, 'registration', body.open ? 'open' : 'closed');
      await touchHosts(tx);
    }),
  );

  handle(routes.listResidents, async () => ({
    people: await listResidents(ctx.db),
  }));

  handle(routes.setSuspension, ({ userId: hostId, params, body }) =>
    transact(ctx, async tx => {
      if (params.userId === hostId) throw new Refusal('not_on_yourself');
      await requireAccount(tx.db, params.userId);
      await setSuspension(tx, params.userId, { ...body, hostId });
    }),
  );

  handle(routes.createSignInLink, ({ userId, params }) =>
    transact(ctx, tx => createSignInLink(tx, userId, params.userId)),
  );

  handle(routes.setResidentNumber, ({ userId: hostId, params, body }) =>
    transact(ctx, async tx => {
      const { userId } = params;
      await requireAccount(tx.db, userId);
      if ((await loadUser(tx.db, userId)).phone === body.phone) return;
      await changeNumber(tx, userId, body.phone);
      await tell(tx, [userId], 'numberChanged', { hostId });
      await touchHosts(tx);
    }),
  );

  handle(routes.listOpenInvitations, async ({ userId }) => {
    const rows = await ctx.db
      .selectFrom('invitations')
      .innerJoin('users', 'users.id', 'inviter_id')
      .selectAll('invitations')
      .select('display_name')
      .where('kind', 'in', SENT_KINDS)
      .where('expires_at', '>', ctx.now())
      .where('ending', 'is', null)
      .where('inviter_id', '!=', userId)
      .orderBy('invitations.created_at', 'desc')
      .execute();
    return {
      invitations: rows.map(row => ({
        ...invitationView(ctx, row),
        inviterName: row.display_name,
      })),
    };
  });

  handle(routes.listNewcomers, async () => ({
    newcomers: await listNewcomers(ctx),
  }));

  handle(routes.approveNewcomer, ({ userId, params }) =>
    transact(ctx, tx =>
      decideOnNewcomer(tx, userId, { ...params, approved: true }),
    ),
  );

  handle(routes.declineNewcomer, ({ userId, params }) =>
    transact(ctx, tx =>
      decideOnNewcomer(tx, userId, { ...params, approved: false }),
    ),
  );
}
