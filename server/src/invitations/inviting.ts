import type { Invitation, RouteRequest, routes } from '@kith/protocol';
import { hostIds, isHost, requireHost, touchHosts } from '../access/hosts';
import { holderOf } from '../access/people';
import { lockAsAdmin } from '../chats/lock';
import { spend } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import type { Context } from '../platform/context';
import type { InvitationRow } from '../platform/database/tables/invitations';
import { found, Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { lockKey, transact, type Transaction } from '../platform/transaction';
import { isFull } from './links';
import { issue, tokenOf } from './tokens';

export const SENT_KINDS = ['number', 'open'] as const;

export function invitationView(
  ctx: Context,
  row: InvitationRow,
): Omit<Invitation, 'token'> {
  const unspent = row.expires_at > ctx.now() ? 'open' : 'expired';
  return {
    id: row.id,
    phone: row.phone,
    name: row.name,
    createdAt: isoTime(row.created_at),
    expiresAt: isoTime(row.expires_at),
    state: row.ending === 'declined' ? 'revoked' : (row.ending ?? unspent),
  };
}

export const withToken = (ctx: Context, row: InvitationRow): Invitation => ({
  ...invitationView(ctx, row),
  token: tokenOf(ctx, row.id),
});

export async function requireNoAccount(
  { db }: Context,
  phone: string,
): Promise<void> {
  if (await holderOf(db, phone)) throw new Refusal('has_account');
}

async function announce(tx: Transaction, row: InvitationRow): Promise<void> {
  if (row.inviter_id) await touchUsers(tx, [row.inviter_id], ['invitations']);
  await touchHosts(tx);
}

export async function amend(
  tx: Transaction,
  row: InvitationRow,
  change: Partial<InvitationRow>,
): Promise<void> {
  await tx.db
    .updateTable('invitations')
    .set(change)
    .where('id', '=', row.id)
    .execute();
  await announce(tx, row);
}

export async function createInvitation(
  tx: Transaction,
  userId: string,
  {
    phone,
    name,
    chatIds,
  }: RouteRequest<typeof routes.createInvitation>['body'],
): Promise<Invitation> {
  if (phone) {
    await requireHost(tx.db, userId);
    await requireNoAccount(tx, phone);
  } else await spend(tx, { limit: 'invitations', key: userId });
  for (const id of [...chatIds].sort()) {
    const { members } = await lockAsAdmin(tx, id, userId);
    if (isFull({ memberCount: members.length })) {
      throw new Refusal('group_full');
    }
  }
  const row = await issue(tx, {
    kind: phone ? 'number' : 'open',
    inviter_id: userId,
    phone,
    name,
    chat_ids: JSON.stringify(chatIds),
  });
  await announce(tx, row);
  return withToken(tx, row);
}

export const sentBy = ({ db }: Context, userId: string) =>
  db
    .selectFrom('invitations')
    .selectAll()
    .where('inviter_id', '=', userId)
    .where('kind', 'in', SENT_KINDS)
    .orderBy('created_at', 'desc')
    .execute();

export async function revokeInvitation(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<void> {
  const anyones = await isHost(tx.db, userId);
  const row = found(
    await tx.db
      .selectFrom('invitations')
      .selectAll()
      .where('id', '=', id)
      .where('kind', 'in', [...SENT_KINDS, 'signIn'])
      .$if(!anyones, query => query.where('inviter_id', '=', userId))
      .forUpdate()
      .executeTakeFirst(),
  );
  if (row.ending === 'used') throw new Refusal('invitation_used');
  await amend(tx, row, { ending: 'revoked' });
}

/**
 * The token that makes the first host. It is offered from a start on empty data
 * until someone is host, whoever has registered meanwhile.
 */
export const firstHostToken = (ctx: Context): Promise<string | null> =>
  transact(ctx, async tx => {
    await lockKey(tx, 'first host');
    const offered = await tx.db
      .selectFrom('invitations')
      .selectAll()
      .where('kind', '=', 'host')
      .orderBy('created_at', 'desc')
      .executeTakeFirst();
    const anyone = await tx.db
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    const due = offered ? !offered.ending : !anyone;
    if (!due || (await hostIds(tx.db)).length > 0) return null;
    const live = offered && offered.expires_at > tx.now();
    return tokenOf(tx, (live ? offered : await issue(tx, { kind: 'host' })).id);
  });
