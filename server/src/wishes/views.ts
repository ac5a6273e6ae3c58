import type { LostReservation, Wish } from '@kith/protocol';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { photoUrl } from '../access/people';
import { isWishVisibleTo } from '../access/wishes';
import { groupBy } from '../platform/collections';
import type { Db, Tables } from '../platform/database/tables';
import { inPages, type List } from '../platform/pages';
import { Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';

type Which = ExpressionOrFactory<Tables, 'wishes', SqlBool>;

/** The matching wishes that a user may see, newest first. */
const visibleWishes = (db: Db, userId: string, which: Which) =>
  db
    .selectFrom('wishes')
    .where(which)
    .where(isWishVisibleTo(userId))
    .orderBy('wishes.owner_id')
    .orderBy('wishes.sort_order', 'desc');

async function wishesFor(
  db: Db,
  userId: string,
  which: Which,
): Promise<Wish[]> {
  const rows = await visibleWishes(db, userId, which)
    .leftJoin('wish_reservations as held', 'held.wish_id', 'wishes.id')
    .selectAll('wishes')
    .select('held.user_id as reserver_id')
    .execute();
  const ownSelected = rows
    .filter(row => row.owner_id === userId && row.visibility === 'selected')
    .map(row => row.id);
  const viewers = groupBy(
    await db
      .selectFrom('wish_viewers')
      .selectAll()
      .where('wish_id', 'in', ownSelected)
      .execute(),
    viewer => viewer.wish_id,
  );
  return rows.map(row => ({
    id: row.id,
    ownerId: row.owner_id,
    title: row.title,
    note: row.note,
    link: row.link,
    priceEstimate: row.price_estimate,
    currency: row.currency,
    photoId: row.photo_id,
    photoUrl: photoUrl(row.photo_id),
    visibility: row.visibility,
    visibleTo: viewers.get(row.id)?.map(viewer => viewer.user_id) ?? [],
    state: row.fulfilled_at
      ? 'fulfilled'
      : row.reserver_id
        ? 'reserved'
        : 'open',
    reservedByMe: row.reserver_id === userId && !row.fulfilled_at,
    fulfilledAt: row.fulfilled_at ? isoTime(row.fulfilled_at) : null,
    createdAt: isoTime(row.created_at),
  }));
}

export async function requireWish(
  db: Db,
  userId: string,
  id: string,
): Promise<Wish> {
  const [wish] = await wishesFor(db, userId, eb => eb('wishes.id', '=', id));
  if (!wish) throw new Refusal('wish_unavailable');
  return wish;
}

const wishPages = async (
  db: Db,
  userId: string,
  which: Which,
): Promise<List<Wish>> =>
  inPages(
    await visibleWishes(db, userId, which).select('wishes.id').execute(),
    ids => wishesFor(db, userId, eb => eb('wishes.id', 'in', ids)),
  );

export const listOwnWishes = (db: Db, userId: string): Promise<List<Wish>> =>
  wishPages(db, userId, eb => eb('wishes.owner_id', '=', userId));

/**
 * Of owners in the user's own Circle, so that a stranger cannot advertise here,
 * and whatever the user has reserved.
 */
export const listFriendsWishes = (
  db: Db,
  userId: string,
): Promise<List<Wish>> =>
  wishPages(db, userId, eb =>
    eb(
      'wishes.id',
      'in',
      db
        .selectFrom('contacts')
        .innerJoin('wishes as theirs', 'theirs.owner_id', 'contacts.user_id')
        .select('theirs.id')
        .where('contacts.owner_id', '=', userId)
        .unionAll(
          db
            .selectFrom('wish_reservations')
            .select('wish_id as id')
            .where('user_id', '=', userId),
        ),
    ),
  );

export async function listLostReservations(
  db: Db,
  userId: string,
): Promise<LostReservation[]> {
  const rows = await db
    .selectFrom('wish_reservations as held')
    .leftJoin('wishes', join =>
      join.onRef('wishes.id', '=', 'held.wish_id').on(isWishVisibleTo(userId)),
    )
    .select(['wish_id as wishId', 'held.owner_id as ownerId', 'held.title'])
    .select('wishes.fulfilled_at')
    .where('user_id', '=', userId)
    .where(eb =>
      eb('wishes.id', 'is', null).or('wishes.fulfilled_at', 'is not', null),
    )
    .orderBy('held.title')
    .execute();
  return rows.map(({ fulfilled_at, ...lost }) => ({
    ...lost,
    ...(fulfilled_at !== null && { fulfilled: true }),
  }));
}
