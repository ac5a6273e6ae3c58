import {
  dateIn,
  dateUpTo,
  type EntryFields,
  type Goal,
  sumOf,
} from '@kith/protocol';
import * as v from 'valibot';
import { placeInList } from '../platform/ownLists';
import { found, parseInput, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { lockGoal, saveGoal } from './changes';

interface EntryKey {
  id: string;
  entryId: string;
}

/** Where each day begins first, since its owner may have travelled from the goal's own zone. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

function refuseFuture(tx: Transaction, entry: Partial<EntryFields>): void {
  const date = v.optional(dateUpTo(dateIn(EARLIEST_ZONE, tx.now())));
  parseInput(v.object({ date }), entry);
}

/** Runs a change to a goal's entries, and sums them again. */
async function changeEntries(
  tx: Transaction,
  ownerId: string,
  goalId: string,
  change: () => Promise<unknown>,
): Promise<Goal> {
  const goal = await lockGoal(tx, ownerId, goalId);
  if (goal.abandoned) throw new Refusal('goal_abandoned');
  await change();
  const entries = await tx.db
    .selectFrom('goal_entries')
    .select('amount')
    .where('goal_id', '=', goalId)
    .execute();
  const total = sumOf(entries.map(entry => entry.amount));
  return saveGoal(tx, { ...goal, total });
}

const rewrite = async (
  tx: Transaction,
  { id, entryId }: EntryKey,
  { amount, note, date }: Partial<EntryFields>,
): Promise<unknown> =>
  found(
    await tx.db
      .updateTable('goal_entries')
      .set(eb => ({ amount: amount ?? eb.ref('amount'), note, date }))
      .where('id', '=', entryId)
      .where('goal_id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );

export const addEntry = (
  tx: Transaction,
  ownerId: string,
  id: string,
  { clientId, ...fields }: EntryFields & { clientId?: string },
): Promise<Goal> =>
  changeEntries(tx, ownerId, id, async () => {
    refuseFuture(tx, fields);
    const place = await placeInList(tx, 'goal_entries', ownerId, clientId);
    return typeof place === 'string'
      ? rewrite(tx, { id, entryId: place }, fields)
      : tx.db
          .insertInto('goal_entries')
          .values({ ...place, ...fields, goal_id: id })
          .execute();
  });

export const updateEntry = (
  tx: Transaction,
  ownerId: string,
  key: EntryKey,
  change: Partial<EntryFields>,
): Promise<Goal> =>
  changeEntries(tx, ownerId, key.id, () => {
    refuseFuture(tx, change);
    return rewrite(tx, key, change);
  });

export const deleteEntry = (
  tx: Transaction,
  ownerId: string,
  { id, entryId }: EntryKey,
): Promise<Goal> =>
  changeEntries(tx, ownerId, id, () =>
    tx.db
      .deleteFrom('goal_entries')
      .where('id', '=', entryId)
      .where('goal_id', '=', id)
      .execute(),
  );
