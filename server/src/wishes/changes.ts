import type { Wish, WishFields } from '@kith/protocol';
import { requireOwnPhoto } from '../media/attachments';
import { placeInList } from '../platform/ownLists';
import { found, Refusal } from '../platform/refusal';
import type { Work } from '../platform/transaction';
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
  work: Work,
  ownerId: string,
  id: string,
  userIds: string[],
): Promise<void> {
  await work.db.deleteFrom('wish_viewers').where('wish_id', '=', id).execute();
  const added = await work.db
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
  work: Work,
  ownerId: string,
  id: string,
): Promise<Pick<Wish, 'visibility'>> =>
  found(
    await work.db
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
  work: Work,
  ownerId: string,
  id: string,
  change: Partial<WishFields>,
): Promise<Wish> {
  const stored = await lockOwnWish(work, ownerId, id);
  await requireOwnPhoto(work.db, ownerId, change.photoId);
  const before = await audienceOf(work.db, id);
  const visibility = change.visibility ?? stored.visibility;
  await work.db
    .updateTable('wishes')
    .set({ ...columnsOf(change), visibility })
    .where('id', '=', id)
    .execute();
  const viewers = visibility === 'circle' ? [] : change.visibleTo;
  if (viewers !== undefined) await setViewers(work, ownerId, id, viewers ?? []);
  await announceWish(work, id, before);
  return requireWish(work.db, ownerId, id);
}

export async function createWish(
  work: Work,
  ownerId: string,
  fields: WishFields & { clientId?: string },
): Promise<Wish> {
  const place = await placeInList(work, 'wishes', ownerId, fields.clientId);
  if (typeof place === 'string') {
    return updateWish(work, ownerId, place, fields);
  }
  await requireOwnPhoto(work.db, ownerId, fields.photoId);
  const { visibility, visibleTo } = fields;
  await work.db
    .insertInto('wishes')
    .values({ ...place, ...columnsOf(fields), visibility })
    .execute();
  if (visibility === 'selected') {
    await setViewers(work, ownerId, place.id, visibleTo ?? []);
  }
  await announceWish(work, place.id);
  return requireWish(work.db, ownerId, place.id);
}

export async function deleteWish(
  work: Work,
  ownerId: string,
  id: string,
): Promise<void> {
  await lockOwnWish(work, ownerId, id);
  await announceWish(work, id);
  await work.db.deleteFrom('wishes').where('id', '=', id).execute();
}
