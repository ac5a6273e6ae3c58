import { touchUsers } from '../platform/announce';
import type { Work } from '../platform/transaction';
import { announceWish } from './audience';

/** Removes a user's wishes, and their traces on other people's, which open again. */
export async function eraseWishes(work: Work, userId: string): Promise<void> {
  const { db } = work;
  await db.deleteFrom('wishes').where('owner_id', '=', userId).execute();
  await db.deleteFrom('wish_viewers').where('user_id', '=', userId).execute();
  const ended = await db
    .deleteFrom('wish_reservations')
    .where(eb => eb('user_id', '=', userId).or('owner_id', '=', userId))
    .returningAll()
    .execute();
  for (const { wish_id, user_id } of ended) {
    if (user_id === userId) await announceWish(work, wish_id);
    else await touchUsers(work, [user_id], ['wishes']);
  }
}
