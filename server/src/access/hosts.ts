import { touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

export async function hostIds(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where(eb => eb('host', '=', eb.lit(1)))
    .where('suspended_at', 'is', null)
    .where('deletion_requested_at', 'is', null)
    .execute();
  return rows.map(row => row.id);
}

export const isHost = async (db: Db, userId: string): Promise<boolean> =>
  (await hostIds(db)).includes(userId);

export async function requireHost(db: Db, userId: string): Promise<void> {
  if (!(await isHost(db, userId))) throw new Refusal('hosts_only');
}

/** Something on the Host screen has changed. */
export const touchHosts = async (tx: Transaction): Promise<void> =>
  touchUsers(tx, await hostIds(tx.db), ['host']);
