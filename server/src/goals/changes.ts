import {
  dateIn,
  deadlineFrom,
  type Goal,
  type GoalFields,
  type GoalStep,
  reaches,
} from '@kith/protocol';
import * as v from 'valibot';
import { touchUsers } from '../platform/announce';
import { flag } from '../platform/database/tables/define';
import { lockLists, placeInList } from '../platform/ownLists';
import { found, parseInput, Refusal } from '../platform/refusal';
import type { Work } from '../platform/transaction';
import { type GoalRow, goalView, requireGoal } from './views';

export async function lockGoal(
  work: Work,
  ownerId: string,
  id: string,
): Promise<GoalRow> {
  await lockLists(work, ownerId);
  return requireGoal(work.db, ownerId, id);
}

/** Stores a new or changed goal. It is completed for just as long as its total reaches its target. */
export async function saveGoal(work: Work, goal: GoalRow): Promise<Goal> {
  parseInput(v.object({ deadline: deadlineFrom(goal.created_on) }), goal);
  const row = reaches(goal.total, goal.target)
    ? {
        ...goal,
        abandoned: flag(false),
        completed_at: goal.completed_at ?? work.now(),
      }
    : { ...goal, completed_at: null };
  await work.db
    .insertInto('goals')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await touchUsers(work, [row.owner_id], ['goals']);
  return goalView(row, work.now());
}

export async function updateGoal(
  work: Work,
  ownerId: string,
  id: string,
  change: Partial<GoalFields> & { abandoned?: boolean },
): Promise<Goal> {
  const goal = await lockGoal(work, ownerId, id);
  const { timeZone, steps, abandoned } = change;
  if (abandoned && goal.completed_at) throw new Refusal('goal_completed');
  return saveGoal(work, {
    ...goal,
    title: change.title ?? goal.title,
    target: change.target ?? goal.target,
    unit: change.unit ?? goal.unit,
    deadline: change.deadline ?? goal.deadline,
    time_zone: timeZone ?? goal.time_zone,
    steps: steps ? JSON.stringify(steps) : goal.steps,
    abandoned: flag(abandoned ?? goal.abandoned),
  });
}

export async function createGoal(
  work: Work,
  ownerId: string,
  fields: GoalFields & { clientId?: string },
): Promise<Goal> {
  const place = await placeInList(work, 'goals', ownerId, fields.clientId);
  if (typeof place === 'string') {
    return updateGoal(work, ownerId, place, fields);
  }
  const { title, target, unit, deadline, timeZone = 'UTC' } = fields;
  return saveGoal(work, {
    ...place,
    title,
    target,
    unit,
    total: '0',
    deadline,
    time_zone: timeZone,
    created_on: dateIn(timeZone, place.created_at),
    steps: JSON.stringify(fields.steps ?? []),
    abandoned: 0,
    completed_at: null,
  });
}

export async function markStep(
  work: Work,
  ownerId: string,
  { id, index }: { id: string; index: number },
  done: boolean,
): Promise<Goal> {
  const goal = await lockGoal(work, ownerId, id);
  const steps: GoalStep[] = JSON.parse(goal.steps);
  found(steps[index]).done = done;
  return saveGoal(work, { ...goal, steps: JSON.stringify(steps) });
}

export async function deleteGoal(
  work: Work,
  ownerId: string,
  id: string,
): Promise<void> {
  await lockGoal(work, ownerId, id);
  await work.db.deleteFrom('goals').where('id', '=', id).execute();
  await touchUsers(work, [ownerId], ['goals']);
}

export async function eraseGoals(work: Work, userId: string): Promise<void> {
  await work.db.deleteFrom('goals').where('owner_id', '=', userId).execute();
}
