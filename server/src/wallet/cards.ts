import {
  type Card,
  CardDraft,
  DEFAULT_CARD_COLOUR,
  erasedBy,
} from '@kith/protocol';
import { sql } from 'kysely';
import { photoUrl } from '../access/people';
import { requireOwnPhoto } from '../media/attachments';
import { releaseAttachments } from '../media/sweep';
import { touchUsers } from '../platform/announce';
import { rowsOf } from '../platform/database/rows';
import type { Db, Tables } from '../platform/database/tables';
import { flag } from '../platform/database/tables/define';
import type { OwnedRow } from '../platform/database/tables/personal';
import { lockLists, placeInList } from '../platform/ownLists';
import { found, parseInput, Refusal } from '../platform/refusal';
import type { Work } from '../platform/transaction';

type CardRow = Tables['cards'];

const cardView = (row: CardRow): Card => ({
  id: row.id,
  ownerId: row.owner_id,
  name: row.name,
  issuer: row.issuer,
  type: row.type,
  last4: row.last4,
  code: row.code,
  codeFormat: row.code_format,
  colour: row.colour,
  photoId: row.photo_id,
  photoUrl: photoUrl(row.photo_id),
  favourite: Boolean(row.favourite),
  sortOrder: row.sort_order,
});

const cardsOf = (db: Db, ownerId: string) =>
  db.selectFrom('cards').selectAll().where('owner_id', '=', ownerId);

export async function listCards(db: Db, ownerId: string): Promise<Card[]> {
  const rows = await cardsOf(db, ownerId)
    .orderBy('favourite', 'desc')
    .orderBy('sort_order')
    .execute();
  return rows.map(cardView);
}

async function lockCard(
  work: Work,
  ownerId: string,
  id: string,
): Promise<CardRow> {
  await lockLists(work, ownerId);
  return found(
    await cardsOf(work.db, ownerId).where('id', '=', id).executeTakeFirst(),
  );
}

async function saveCard(
  work: Work,
  place: OwnedRow,
  card: CardDraft,
): Promise<Card> {
  await requireOwnPhoto(work.db, place.owner_id, card.photoId);
  const row: CardRow = {
    ...place,
    name: card.name,
    issuer: card.issuer ?? '',
    type: card.type,
    last4: card.last4,
    code: card.code,
    code_format: card.codeFormat ?? 'text',
    colour: card.colour ?? DEFAULT_CARD_COLOUR,
    photo_id: card.photoId ?? null,
    favourite: flag(card.favourite),
  };
  await work.db
    .insertInto('cards')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await touchUsers(work, [place.owner_id], ['cards']);
  return cardView(row);
}

/** Deletes the photo that a card had, if it has it no more, without waiting for the sweep. */
async function releasePhoto(work: Work, before: CardRow): Promise<void> {
  if (before.photo_id) await releaseAttachments(work, [before.photo_id]);
}

/** The card that a change leaves must pass the same rules as a new one. */
export async function updateCard(
  work: Work,
  ownerId: string,
  id: string,
  change: Partial<CardDraft>,
): Promise<Card> {
  const row = await lockCard(work, ownerId, id);
  const kept = { ...cardView(row), ...erasedBy(change.type ?? row.type) };
  const draft = parseInput(CardDraft, { ...kept, ...change });
  const card = await saveCard(work, row, draft);
  await releasePhoto(work, row);
  return card;
}

export async function createCard(
  work: Work,
  ownerId: string,
  card: CardDraft,
): Promise<Card> {
  const place = await placeInList(work, 'cards', ownerId, card.clientId);
  return typeof place === 'string'
    ? updateCard(work, ownerId, place, card)
    : saveCard(work, place, card);
}

export async function orderCards(
  work: Work,
  ownerId: string,
  ids: string[],
): Promise<void> {
  await lockLists(work, ownerId);
  const held = await cardsOf(work.db, ownerId)
    .where('id', 'in', ids)
    .orderBy('sort_order')
    .execute();
  if (held.length < ids.length) throw new Refusal('not_found');
  const places = held.map((row, at) => ({ id: ids[at], at: row.sort_order }));
  await sql`
    update cards set sort_order = places.at
    from ${rowsOf(places, { id: 'text', at: 'integer' })} as places
    where cards.id = places.id
  `.execute(work.db);
  await touchUsers(work, [ownerId], ['cards']);
}

export async function deleteCard(
  work: Work,
  ownerId: string,
  id: string,
): Promise<void> {
  const row = await lockCard(work, ownerId, id);
  await work.db.deleteFrom('cards').where('id', '=', id).execute();
  await releasePhoto(work, row);
  await touchUsers(work, [ownerId], ['cards']);
}

export async function eraseCards(work: Work, userId: string): Promise<void> {
  await work.db.deleteFrom('cards').where('owner_id', '=', userId).execute();
}
