import { sql } from 'kysely';
import { hasBlocked, hasInCircle } from '../access/consent';
import { holderOf } from '../access/people';
import { lockNumber } from '../circle/numbers';
import type { Db } from '../platform/database/tables';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { announceProfile, phoneColumns, takeOverNumber } from './users';

export async function requireFreeNumber(db: Db, phone: string): Promise<void> {
  if (await holderOf(db, phone)) throw new Refusal('number_taken');
}

/** Only those in the user's own Circle are given the new number. The others go on seeing the one they had. */
async function keepFromOutsiders(
  tx: Transaction,
  userId: string,
  oldPhone: string,
): Promise<void> {
  for (const table of ['contacts', 'removed_contacts'] as const) {
    const owner = sql.ref(`${table}.owner_id`);
    await tx.db
      .updateTable(table)
      .set({
        known_phone: sql`case
          when ${hasInCircle(userId, owner)} and not ${hasBlocked(userId, owner)} then null
          else coalesce(known_phone, ${oldPhone}) end`,
      })
      .where('user_id', '=', userId)
      .execute();
  }
}

/** Moves an account, and the blocks on it, to a number that was proved or vouched for. */
export async function changeNumber(
  tx: Transaction,
  userId: string,
  phone: string,
): Promise<void> {
  await lockNumber(tx, phone);
  const user = await tx.db
    .selectFrom('users')
    .select('phone')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  const oldPhone = found(user?.phone);
  if (oldPhone === phone) return;
  await requireFreeNumber(tx.db, phone);
  const columns = phoneColumns(tx, phone);
  await tx.db
    .updateTable('users')
    .set(columns)
    .where('id', '=', userId)
    .execute();
  await tx.db
    .updateTable('blocks')
    .set({ phone_key: columns.phone_key })
    .where('user_id', '=', userId)
    .execute();
  await keepFromOutsiders(tx, userId, oldPhone);
  await takeOverNumber(tx, userId, phone);
  await announceProfile(tx, userId);
}
