import { touchUsers } from '../platform/announce';
import type { Transaction } from '../platform/transaction';
import { announceWish } from './audience';

/** Removes a user's wishes, and their traces on other people's, which open again. */
export async function eraseWishes(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const { db } = tx;
  await db.deleteFrom('wishes').where('owner_id', '=', userId).execute();
  await db.deleteFrom('wish_viewers').where('user_id', '=', userId).execute();
  const ended = await db
    .deleteFrom('wish_reservations')
    .where(eb => eb('user_id', '=', userId).or('owner_id', '=', userId))
    .returningAll()
    .execute();
  for (const { wish_id, user_id } of ended) {
    if (user_id === userId) await announceWish(tx, wish_id);
    else await touchUsers(tx, [user_id], ['wishes']);
  }
}
