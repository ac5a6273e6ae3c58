import { touchUsers } from '../platform/announce';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { findContact } from './contacts';
import { addToCircle, lockCircles } from './entry';

/** Repeating it is fine. They are not told, and their chat stays. */
export async function removeContact(
  tx: Transaction,
  owner_id: string,
  user_id: string,
): Promise<void> {
  const { db } = tx;
  const pair = { owner_id, user_id };
  await lockCircles(tx, [owner_id]);
  const contact = await db
    .deleteFrom('contacts')
    .where(eb => eb.and(pair))
    .returning('known_phone')
    .executeTakeFirst();
  if (!contact) return void (await requireRemoved(tx, owner_id, user_id));
  await db
    .insertInto('removed_contacts')
    .values({ ...pair, ...contact })
    .execute();
  const owned = (table: 'contact_groups' | 'wishes') =>
    db.selectFrom(table).select('id').where('owner_id', '=', owner_id);
  await db
    .deleteFrom('contact_group_members')
    .where('user_id', '=', user_id)
    .where('group_id', 'in', owned('contact_groups'))
    .execute();
  await db
    .deleteFrom('wish_viewers')
    .where('user_id', '=', user_id)
    .where('wish_id', 'in', owned('wishes'))
    .execute();
  // Or accepting it would bring them back.
  await db
    .deleteFrom('connection_requests')
    .where(eb => eb.and(pair))
    .execute();
  await touchUsers(tx, [owner_id, user_id], ['circle', 'wishes']);
}

const requireRemoved = async (
  tx: Transaction,
  owner_id: string,
  user_id: string,
): Promise<{ known_phone: string | null }> =>
  found(
    await tx.db
      .selectFrom('removed_contacts')
      .select('known_phone')
      .where(eb => eb.and({ owner_id, user_id }))
      .executeTakeFirst(),
  );

/** Brings someone back, with the number that the owner was given. */
export async function restoreContact(
  tx: Transaction,
  owner_id: string,
  user_id: string,
): Promise<void> {
  await lockCircles(tx, [owner_id]);
  if (await findContact(tx.db, owner_id, user_id)) return;
  const removed = await requireRemoved(tx, owner_id, user_id);
  await addToCircle(tx, owner_id, [user_id]);
  await tx.db
    .updateTable('contacts')
    .set(removed)
    .where(eb => eb.and({ owner_id, user_id }))
    .execute();
}
