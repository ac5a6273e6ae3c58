import { type ErrorCode, LIST_LIMITS } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import type { OwnedRow } from './database/tables/personal';
import { Refusal } from './refusal';
import { lockKey, type Transaction } from './transaction';

const LISTS = {
  wishes: [LIST_LIMITS.wishes, 'too_many_wishes'],
  goals: [LIST_LIMITS.goals, 'too_many_goals'],
  goal_entries: [LIST_LIMITS.goalEntries, 'too_many_entries'],
  cards: [LIST_LIMITS.cards, 'too_many_cards'],
} satisfies Record<string, [number, ErrorCode]>;

/** Makes other changes to this user's wishes, goals and cards wait. */
export const lockLists = (tx: Transaction, ownerId: string): Promise<void> =>
  lockKey(tx, `lists:${ownerId}`);

/**
 * The first columns of a new row in one of a user's lists, or, when the call
 * is a retry, the id of the row that it made before.
 */
export async function placeInList(
  tx: Transaction,
  table: keyof typeof LISTS,
  ownerId: string,
  clientId: string | undefined,
): Promise<OwnedRow | string> {
  await lockLists(tx, ownerId);
  const owned = tx.db.selectFrom(table).where('owner_id', '=', ownerId);
  const earlier =
    clientId &&
    (await owned
      .select('id')
      .where('client_id', '=', clientId)
      .executeTakeFirst());
  if (earlier) return earlier.id;

  const { count, last } = await owned
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<number | null>('sort_order').as('last'),
    ])
    .executeTakeFirstOrThrow();
  const [limit, tooMany] = LISTS[table];
  if (count >= limit) throw new Refusal(tooMany);
  return {
    id: randomUUID(),
    owner_id: ownerId,
    client_id: clientId ?? null,
    sort_order: (last ?? -1) + 1,
    created_at: tx.now(),
  };
}
