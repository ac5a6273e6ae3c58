import { sql } from 'kysely';
import { isSharedWith } from '../access/wishes';
import { touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import type { Transaction } from '../platform/transaction';

/** The owner of a wish, and all who may see it now. */
export async function audienceOf(db: Db, wishId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select owner_id as id from wishes where id = ${wishId}
    union all
    select contacts.user_id from wishes join contacts on contacts.owner_id = wishes.owner_id
    where wishes.id = ${wishId} and ${isSharedWith(sql.ref('contacts.user_id'))}
  `.execute(db);
  return rows.map(row => row.id);
}

/** Tells a wish's audience that it changed, and `others` who no longer see it. */
export async function announceWish(
  tx: Transaction,
  wishId: string,
  others: string[] = [],
): Promise<void> {
  const audience = await audienceOf(tx.db, wishId);
  await touchUsers(tx, [...others, ...audience], ['wishes']);
}
