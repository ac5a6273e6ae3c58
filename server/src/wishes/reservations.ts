import type { Wish } from '@kith/protocol';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { announceWish } from './audience';
import { requireWish } from './views';

/** Waits for other changes to the wish, so that what it answers stays true. */
async function lockWish(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<Wish> {
  await tx.db
    .selectFrom('wishes')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .execute();
  return requireWish(tx.db, userId, id);
}

export async function reserveWish(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<Wish> {
  const wish = await lockWish(tx, userId, id);
  if (wish.reservedByMe) return wish;
  if (wish.ownerId === userId) throw new Refusal('own_wish');
  if (wish.state !== 'open') throw new Refusal(`already_${wish.state}`);
  await tx.db
    .insertInto('wish_reservations')
    .values({
      wish_id: id,
      user_id: userId,
      owner_id: wish.ownerId,
      title: wish.title,
    })
    .execute();
  await announceWish(tx, id);
  return { ...wish, state: 'reserved', reservedByMe: true };
}

/** Answers whether the user held it. */
async function endReservation(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('wish_reservations')
    .where('wish_id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function cancelReservation(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<void> {
  if (await endReservation(tx, userId, id)) {
    return announceWish(tx, id, [userId]);
  }
  const { state } = await requireWish(tx.db, userId, id);
  if (state === 'reserved') throw new Refusal('not_your_reservation');
  if (state === 'fulfilled') throw new Refusal('already_fulfilled');
}

/**
 * A reserver who does it is forgotten, so that nothing stored says who fulfilled
 * a wish. When the owner does, the reservation stays until its holder has been told.
 */
export async function fulfilWish(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<Wish> {
  const wish = await lockWish(tx, userId, id);
  if (wish.state === 'fulfilled') return wish;
  if (wish.ownerId !== userId && !wish.reservedByMe) {
    throw new Refusal('not_your_reservation');
  }
  await tx.db
    .updateTable('wishes')
    .set({ fulfilled_at: tx.now() })
    .where('id', '=', id)
    .execute();
  await endReservation(tx, userId, id);
  await announceWish(tx, id);
  return requireWish(tx.db, userId, id);
}
