import type { Wish, WishFields } from '@kith/protocol';
import { requireOwnPhoto } from '../media/attachments';
import { placeInList } from '../platform/ownLists';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { announceWish, audienceOf } from './audience';
import { requireWish } from './views';

const columnsOf = <Fields extends Partial<WishFields>>(fields: Fields) => ({
  title: fields.title as Fields['title'],
  note: fields.note,
  link: fields.link,
  price_estimate: fields.priceEstimate,
  currency: fields.currency,
  photo_id: fields.photoId,
});

async function setViewers(
  tx: Transaction,
  ownerId: string,
  id: string,
  userIds: string[],
): Promise<void> {
  await tx.db.deleteFrom('wish_viewers').where('wish_id', '=', id).execute();
  const added = await tx.db
    .insertInto('wish_viewers')
    .columns(['wish_id', 'user_id'])
    .expression(eb =>
      eb
        .selectFrom('contacts')
        .select([eb.cast(eb.val(id), 'text').as('wish_id'), 'user_id'])
        .where('owner_id', '=', ownerId)
        .where('user_id', 'in', userIds),
    )
    .returning('user_id')
    .execute();
  if (added.length < userIds.length) throw new Refusal('viewer_not_in_circle');
}

const lockOwnWish = async (
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<Pick<Wish, 'visibility'>> =>
  found(
    await tx.db
      .selectFrom('wishes')
      .select('visibility')
      .where('id', '=', id)
      .where('owner_id', '=', ownerId)
      .forUpdate()
      .executeTakeFirst(),
  );

/**
 * Hiding a wish from its reserver leaves it reserved: if it opened again, the
 * owner could find the reserver by hiding it from one person at a time.
 */
export async function updateWish(
  tx: Transaction,
  ownerId: string,
  id: string,
  change: Partial<WishFields>,
): Promise<Wish> {
  const stored = await lockOwnWish(tx, ownerId, id);
  await requireOwnPhoto(tx.db, ownerId, change.photoId);
  const before = await audienceOf(tx.db, id);
  const visibility = change.visibility ?? stored.visibility;
  await tx.db
    .updateTable('wishes')
    .set({ ...columnsOf(change), visibility })
    .where('id', '=', id)
    .execute();
  const viewers = visibility === 'circle' ? [] : change.visibleTo;
  if (viewers !== undefined) await setViewers(tx, ownerId, id, viewers ?? []);
  await announceWish(tx, id, before);
  return requireWish(tx.db, ownerId, id);
}

export async function createWish(
  tx: Transaction,
  ownerId: string,
  fields: WishFields & { clientId?: string },
): Promise<Wish> {
  const place = await placeInList(tx, 'wishes', ownerId, fields.clientId);
  if (typeof place === 'string') {
    return updateWish(tx, ownerId, place, fields);
  }
  await requireOwnPhoto(tx.db, ownerId, fields.photoId);
  const { visibility, visibleTo } = fields;
  await tx.db
    .insertInto('wishes')
    .values({ ...place, ...columnsOf(fields), visibility })
    .execute();
  if (visibility === 'selected') {
    await setViewers(tx, ownerId, place.id, visibleTo ?? []);
  }
  await announceWish(tx, place.id);
  return requireWish(tx.db, ownerId, place.id);
}

export async function deleteWish(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<void> {
  await lockOwnWish(tx, ownerId, id);
  await announceWish(tx, id);
  await tx.db.deleteFrom('wishes').where('id', '=', id).execute();
}
