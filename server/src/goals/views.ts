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
import { found } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { stepsOf } from './steps';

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

async function withEntries(
  ctx: Context,
  rows: GoalRow[],
): Promise<GoalHistory[]> {
  const ids = rows.map(row => row.id);
  const entries = await ctx.db
    .selectFrom('goal_entries')
    .selectAll()
    .where('goal_id', 'in', ids)
    .orderBy('sort_order')
    .execute();
  const byGoal = groupBy(entries, entry => entry.goal_id);
  return rows.map(row => ({
    ...goalView(row, ctx.now()),
    entries: (byGoal.get(row.id) ?? [])
      .map(entry => ({
        id: entry.id,
        goalId: entry.goal_id,
        amount: entry.amount,
        note: entry.note,
        date: entry.date ?? dateIn(row.time_zone, entry.created_at),
        createdAt: isoTime(entry.created_at),
      }))
      .sort((a, b) => daysBetween(b.date, a.date)),
  }));
}

export async function getGoal(
  ctx: Context,
  ownerId: string,
  id: string,
): Promise<GoalHistory> {
  const row = await requireGoal(ctx.db, ownerId, id);
  return found((await withEntries(ctx, [row]))[0]);
}

export async function listGoals(
  ctx: Context,
  ownerId: string,
): Promise<Goal[]> {
  const rows = await goalsOf(ctx.db, ownerId)
    .orderBy('deadline')
    .orderBy('sort_order')
    .execute();
  return rows.map(row => goalView(row, ctx.now()));
}

export async function listAchievements(
  ctx: Context,
  ownerId: string,
): Promise<GoalHistory[]> {
  const rows = await goalsOf(ctx.db, ownerId)
    .where('completed_at', 'is not', null)
    .orderBy('completed_at', 'desc')
    .orderBy('sort_order', 'desc')
    .execute();
  return withEntries(ctx, rows);
}

/** All of a user's goals with their entries, oldest first. */
export const listGoalHistories = async (
  ctx: Context,
  ownerId: string,
): Promise<GoalHistory[]> =>
  withEntries(
    ctx,
    await goalsOf(ctx.db, ownerId).orderBy('sort_order').execute(),
  );
