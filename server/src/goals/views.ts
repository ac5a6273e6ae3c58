import {
  dateIn,
  daysBetween,
  type Goal,
  type GoalHistory,
  percentOf,
  standingOn,
} from '@kith/protocol';
import { groupBy } from '../platform/collections';
import type { Context } from '../platform/context';
import type { Db, Tables } from '../platform/database/tables';
import { inPages, pagesOf, type List } from '../platform/pages';
import { found } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { stepsOf } from './steps';

/** A page of goals with more entries than this leaves them to pages of their own. */
const ENTRIES_AT_ONCE = 500;

export type GoalRow = Tables['goals'];

export function goalView(row: GoalRow, now: number): Goal {
  const today = dateIn(row.time_zone, now);
  const { state, daysLeft } = standingOn(today, row.deadline);
  return {
    id: row.id,
    ownerId: row.owner_id,
    title: row.title,
    target: row.target,
    unit: row.unit,
    current: row.total,
    percent: percentOf(row.total, row.target),
    deadline: row.deadline,
    daysLeft,
    timeZone: row.time_zone,
    steps: stepsOf(row),
    state: row.completed_at ? 'completed' : row.abandoned ? 'abandoned' : state,
    completedAt: row.completed_at ? isoTime(row.completed_at) : null,
    createdAt: isoTime(row.created_at),
    createdOn: row.created_on,
  };
}

const goalsOf = (db: Db, ownerId: string) =>
  db.selectFrom('goals').selectAll().where('owner_id', '=', ownerId);

export const requireGoal = async (
  db: Db,
  ownerId: string,
  id: string,
): Promise<GoalRow> =>
  found(await goalsOf(db, ownerId).where('id', '=', id).executeTakeFirst());

const goalIdsOf = (db: Db, ownerId: string) =>
  db.selectFrom('goals').select('id').where('owner_id', '=', ownerId);

const goalRows = (db: Db, ids: string[]): Promise<GoalRow[]> =>
  db.selectFrom('goals').selectAll().where('id', 'in', ids).execute();

type EntryRow = Tables['goal_entries'];
type Dated = Pick<EntryRow, 'date' | 'created_at'>;

const dateOf = (entry: Dated, goal: GoalRow): string =>
  entry.date ?? dateIn(goal.time_zone, entry.created_at);

const entryView = (
  entry: EntryRow,
  goal: GoalRow,
): GoalHistory['entries'][number] => ({
  id: entry.id,
  goalId: entry.goal_id,
  amount: entry.amount,
  note: entry.note,
  date: dateOf(entry, goal),
  createdAt: isoTime(entry.created_at),
});

export type History = Goal & { entries: List<GoalHistory['entries'][number]> };

async function withEntries(ctx: Context, rows: GoalRow[]): Promise<History[]> {
  const entries = ctx.db.selectFrom('goal_entries').orderBy('sort_order');
  const heads = await entries
    .select(['id', 'goal_id', 'date', 'created_at'])
    .where(
      'goal_id',
      'in',
      rows.map(row => row.id),
    )
    .execute();
  const load = (ids: string[]) =>
    entries.selectAll().where('id', 'in', ids).execute();
  const loaded =
    heads.length <= ENTRIES_AT_ONCE &&
    groupBy(await load(heads.map(head => head.id)), entry => entry.goal_id);
  const headsOf = groupBy(heads, head => head.goal_id);
  return rows.map(row => {
    const inOrder = <T extends Dated>(some: T[] = []): T[] =>
      some.sort((a, b) => daysBetween(dateOf(b, row), dateOf(a, row)));
    return {
      ...goalView(row, ctx.now()),
      entries: loaded
        ? inOrder(loaded.get(row.id)).map(entry => entryView(entry, row))
        : pagesOf(inOrder(headsOf.get(row.id)), async ids =>
            (await load(ids)).map(entry => entryView(entry, row)),
          ),
    };
  });
}

const historyPages = (
  ctx: Context,
  order: { id: string }[],
): Promise<List<History>> =>
  inPages(order, async ids => withEntries(ctx, await goalRows(ctx.db, ids)));

export async function getGoal(
  ctx: Context,
  ownerId: string,
  id: string,
): Promise<History> {
  const row = await requireGoal(ctx.db, ownerId, id);
  return found((await withEntries(ctx, [row]))[0]);
}

export async function listGoals(
  ctx: Context,
  ownerId: string,
): Promise<List<Goal>> {
  const order = await goalIdsOf(ctx.db, ownerId)
    .orderBy('deadline')
    .orderBy('sort_order')
    .execute();
  return inPages(order, async ids =>
    (await goalRows(ctx.db, ids)).map(row => goalView(row, ctx.now())),
  );
}

export const listAchievements = async (
  ctx: Context,
  ownerId: string,
): Promise<List<History>> =>
  historyPages(
    ctx,
    await goalIdsOf(ctx.db, ownerId)
      .where('completed_at', 'is not', null)
      .orderBy('completed_at', 'desc')
      .orderBy('sort_order', 'desc')
      .execute(),
  );

/** All of a user's goals with their entries, oldest first. */
export const listGoalHistories = async (
  ctx: Context,
  ownerId: string,
): Promise<List<History>> =>
  historyPages(
    ctx,
    await goalIdsOf(ctx.db, ownerId).orderBy('sort_order').execute(),
  );
