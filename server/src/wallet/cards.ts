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
import { inPages, type List } from '../platform/pages';
import { found, parseInput, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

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

export async function listCards(db: Db, ownerId: string): Promise<List<Card>> {
  const order = await cardsOf(db, ownerId)
    .clearSelect()
    .select('id')
    .orderBy('favourite', 'desc')
    .orderBy('sort_order')
    .execute();
  return inPages(order, async ids => {
    const rows = await db
      .selectFrom('cards')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    return rows.map(cardView);
  });
}

async function lockCard(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<CardRow> {
  await lockLists(tx, ownerId);
  return found(
    await cardsOf(tx.db, ownerId).where('id', '=', id).executeTakeFirst(),
  );
}

async function saveCard(
  tx: Transaction,
  place: OwnedRow,
  card: CardDraft,
): Promise<Card> {
  await requireOwnPhoto(tx.db, place.owner_id, card.photoId);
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
  await tx.db
    .insertInto('cards')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await touchUsers(tx, [place.owner_id], ['cards']);
  return cardView(row);
}

/** Deletes the photo that a card had, if it has it no more, without waiting for the sweep. */
async function releasePhoto(tx: Transaction, before: CardRow): Promise<void> {
  if (before.photo_id) await releaseAttachments(tx, [before.photo_id]);
}

/** The card that a change leaves must pass the same rules as a new one, but for a code that stays as it is. */
export async function updateCard(
  tx: Transaction,
  ownerId: string,
  id: string,
  change: Partial<CardDraft>,
): Promise<Card> {
  const row = await lockCard(tx, ownerId, id);
  const kept = { ...cardView(row), ...erasedBy(change.type ?? row.type) };
  const next = { ...kept, ...change };
  const stays = next.code === row.code && next.codeFormat === row.code_format;
  const draft =
    stays && next.type !== 'bank'
      ? { ...parseInput(CardDraft, { ...next, code: null }), code: row.code }
      : parseInput(CardDraft, next);
  const card = await saveCard(tx, row, draft);
  await releasePhoto(tx, row);
  return card;
}

export async function createCard(
  tx: Transaction,
  ownerId: string,
  card: CardDraft,
): Promise<Card> {
  const place = await placeInList(tx, 'cards', ownerId, card.clientId);
  return typeof place === 'string'
    ? updateCard(tx, ownerId, place, card)
    : saveCard(tx, place, card);
}

export async function orderCards(
  tx: Transaction,
  ownerId: string,
  ids: string[],
): Promise<void> {
  await lockLists(tx, ownerId);
  const held = await cardsOf(tx.db, ownerId)
    .where('id', 'in', ids)
    .orderBy('sort_order')
    .execute();
  if (held.length < ids.length) throw new Refusal('not_found');
  const places = held.map((row, at) => ({ id: ids[at], at: row.sort_order }));
  await sql`
    update cards set sort_order = places.at
    from ${rowsOf(places, { id: 'text', at: 'integer' })} as places
    where cards.id = places.id
  `.execute(tx.db);
  await touchUsers(tx, [ownerId], ['cards']);
}

export async function deleteCard(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<void> {
  const row = await lockCard(tx, ownerId, id);
  await tx.db.deleteFrom('cards').where('id', '=', id).execute();
  await releasePhoto(tx, row);
  await touchUsers(tx, [ownerId], ['cards']);
}

export async function eraseCards(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.db.deleteFrom('cards').where('owner_id', '=', userId).execute();
}
