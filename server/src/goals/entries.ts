import { type EntryFields, type Goal, sumOf } from '@kith/protocol';
import { placeInList } from '../platform/ownLists';
import { found, Refusal } from '../platform/refusal';
import type { Work } from '../platform/transaction';
import { lockGoal, saveGoal } from './changes';

interface EntryKey {
  id: string;
  entryId: string;
}

/** Runs a change to a goal's entries, and sums them again. */
async function changeEntries(
  work: Work,
  ownerId: string,
  goalId: string,
  change: () => Promise<unknown>,
): Promise<Goal> {
  const goal = await lockGoal(work, ownerId, goalId);
  if (goal.abandoned) throw new Refusal('goal_abandoned');
  await change();
  const entries = await work.db
    .selectFrom('goal_entries')
    .select('amount')
    .where('goal_id', '=', goalId)
    .execute();
  const total = sumOf(entries.map(entry => entry.amount));
  return saveGoal(work, { ...goal, total });
}

const rewrite = async (
  work: Work,
  { id, entryId }: EntryKey,
  { amount, note }: Partial<EntryFields>,
): Promise<unknown> =>
  found(
    await work.db
      .updateTable('goal_entries')
      .set(eb => ({ amount: amount ?? eb.ref('amount'), note }))
      .where('id', '=', entryId)
      .where('goal_id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );

export const addEntry = (
  work: Work,
  ownerId: string,
  id: string,
  { clientId, ...fields }: EntryFields & { clientId?: string },
): Promise<Goal> =>
  changeEntries(work, ownerId, id, async () => {
    const place = await placeInList(work, 'goal_entries', ownerId, clientId);
    return typeof place === 'string'
      ? rewrite(work, { id, entryId: place }, fields)
      : work.db
          .insertInto('goal_entries')
          .values({ ...place, ...fields, goal_id: id })
          .execute();
  });

export const updateEntry = (
  work: Work,
  ownerId: string,
  key: EntryKey,
  change: Partial<EntryFields>,
): Promise<Goal> =>
  changeEntries(work, ownerId, key.id, () => rewrite(work, key, change));

export const deleteEntry = (
  work: Work,
  ownerId: string,
  { id, entryId }: EntryKey,
): Promise<Goal> =>
  changeEntries(work, ownerId, id, () =>
    work.db
      .deleteFrom('goal_entries')
      .where('id', '=', entryId)
      .where('goal_id', '=', id)
      .execute(),
  );
