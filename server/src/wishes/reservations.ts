import type { Wish } from '@kith/protocol';
import { Refusal } from '../platform/refusal';
import type { Work } from '../platform/transaction';
import { announceWish } from './audience';
import { requireWish } from './views';

/** Waits for other changes to the wish, so that what it answers stays true. */
async function lockWish(work: Work, userId: string, id: string): Promise<Wish> {
  await work.db
    .selectFrom('wishes')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .execute();
  return requireWish(work.db, userId, id);
}

export async function reserveWish(
  work: Work,
  userId: string,
  id: string,
): Promise<Wish> {
  const wish = await lockWish(work, userId, id);
  if (wish.reservedByMe) return wish;
  if (wish.ownerId === userId) throw new Refusal('own_wish');
  if (wish.state !== 'open') throw new Refusal(`already_${wish.state}`);
  await work.db
    .insertInto('wish_reservations')
    .values({
      wish_id: id,
      user_id: userId,
      owner_id: wish.ownerId,
      title: wish.title,
    })
    .execute();
  await announceWish(work, id);
  return { ...wish, state: 'reserved', reservedByMe: true };
}

export async function cancelReservation(
  work: Work,
  userId: string,
  id: string,
): Promise<void> {
  const { numDeletedRows } = await work.db
    .deleteFrom('wish_reservations')
    .where('wish_id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows > 0) return announceWish(work, id, [userId]);
  const { state } = await requireWish(work.db, userId, id);
  if (state === 'reserved') throw new Refusal('not_your_reservation');
  if (state === 'fulfilled') throw new Refusal('already_fulfilled');
}

/** Forgets the reserver, so that nothing stored says who fulfilled a wish. */
export async function fulfilWish(
  work: Work,
  userId: string,
  id: string,
): Promise<Wish> {
  const wish = await lockWish(work, userId, id);
  if (wish.state === 'fulfilled') return wish;
  if (wish.ownerId !== userId && !wish.reservedByMe) {
    throw new Refusal('not_your_reservation');
  }
  await work.db
    .updateTable('wishes')
    .set({ fulfilled_at: work.now() })
    .where('id', '=', id)
    .execute();
  const reservers = await work.db
    .deleteFrom('wish_reservations')
    .where('wish_id', '=', id)
    .returning('user_id')
    .execute();
  await announceWish(
    work,
    id,
    reservers.map(row => row.user_id),
  );
  return requireWish(work.db, userId, id);
}
