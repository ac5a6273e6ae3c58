import type { Resident, RouteResponse, routes } from '@kith/protocol';
import { tell } from '../accounts/news';
import { issue, tokenOf } from '../invitations/tokens';
import type { Db } from '../platform/database/tables';
import { inPages, type List } from '../platform/pages';
import { found, Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';
import type { Transaction } from '../platform/transaction';

const dayOf = (ms: number): string => isoTime(ms).slice(0, 10);

const accounts = (db: Db) =>
  db.selectFrom('users').where('deletion_requested_at', 'is', null);

async function loadResidents(db: Db, ids: string[]): Promise<Resident[]> {
  const rows = await accounts(db)
    .selectAll()
    .select(eb => [
      eb
        .selectFrom('sessions')
        .select(({ fn }) => fn.max('last_used_at').as('at'))
        .whereRef('user_id', '=', 'users.id')
        .as('seen_at'),
      eb
        .selectFrom('attachments')
        .select(({ fn }) => fn.sum<number>('size_bytes').as('bytes'))
        .whereRef('owner_id', '=', 'users.id')
        .as('bytes'),
    ])
    .where('id', 'in', ids)
    .execute();
  return rows.map(row => ({
    id: row.id,
    phone: row.phone ?? '',
    displayName: row.display_name,
    host: Boolean(row.host),
    suspended: row.suspended_at !== null,
    joinedOn: dayOf(row.created_at),
    lastSeenOn: row.seen_at ? dayOf(row.seen_at) : null,
    storedBytes: row.bytes ?? 0,
  }));
}

export async function listResidents(db: Db): Promise<List<Resident>> {
  const order = await accounts(db).select('id').orderBy('created_at').execute();
  return inPages(order, ids => loadResidents(db, ids));
}

export const requireAccount = async (
  db: Db,
  userId: string,
): Promise<{ suspended_at: number | null }> =>
  found(
    await accounts(db)
      .select('suspended_at')
      .where('id', '=', userId)
      .executeTakeFirst(),
  );

/** It replaces any earlier one, and the account's devices are told. */
export async function createSignInLink(
  tx: Transaction,
  hostId: string,
  userId: string,
): Promise<RouteResponse<typeof routes.createSignInLink>> {
  const { suspended_at } = await requireAccount(tx.db, userId);
  if (suspended_at) throw new Refusal('suspended');
  const link = { kind: 'signIn', user_id: userId } as const;
  await tx.db
    .updateTable('invitations')
    .set({ ending: 'revoked' })
    .where(eb => eb.and(link))
    .where('ending', 'is', null)
    .execute();
  const { id, expires_at } = await issue(tx, { ...link, inviter_id: hostId });
  await tell(tx, [userId], 'signInLink', { hostId });
  return { id, token: tokenOf(tx, id), expiresAt: isoTime(expires_at) };
}
