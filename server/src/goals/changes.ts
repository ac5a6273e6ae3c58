import {
  dateIn,
  deadlineFrom,
  type Goal,
  type GoalFields,
  reaches,
  type StepChange,
} from '@kith/protocol';
import * as v from 'valibot';
import { touchUsers } from '../platform/announce';
import { flag } from '../platform/database/tables/define';
import { lockLists, placeInList } from '../platform/ownLists';
import { found, parseInput, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { newSteps, stepsOf, withChanges } from './steps';
import { type GoalRow, goalView, requireGoal } from './views';

export async function lockGoal(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<GoalRow> {
  await lockLists(tx, ownerId);
  return requireGoal(tx.db, ownerId, id);
}

/** Stores a new or changed goal. It is completed for just as long as its total reaches its target. */
export async function saveGoal(tx: Transaction, goal: GoalRow): Promise<Goal> {
  parseInput(v.object({ deadline: deadlineFrom(goal.created_on) }), goal);
  const row = reaches(goal.total, goal.target)
    ? {
        ...goal,
        abandoned: flag(false),
        completed_at: goal.completed_at ?? tx.now(),
      }
    : { ...goal, completed_at: null };
  await tx.db
    .insertInto('goals')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await touchUsers(tx, [row.owner_id], ['goals']);
  return goalView(row, tx.now());
}

export async function updateGoal(
  tx: Transaction,
  ownerId: string,
  id: string,
  change: Partial<GoalFields> & {
    abandoned?: boolean;
    stepChanges?: StepChange[];
  },
): Promise<Goal> {
  const goal = await lockGoal(tx, ownerId, id);
  const { timeZone, abandoned, stepChanges } = change;
  const steps = change.steps ? newSteps(change.steps) : stepsOf(goal);
  if (abandoned && goal.completed_at) throw new Refusal('goal_completed');
  return saveGoal(tx, {
    ...goal,
    title: change.title ?? goal.title,
    target: change.target ?? goal.target,
    unit: change.unit ?? goal.unit,
    deadline: change.deadline ?? goal.deadline,
    time_zone: timeZone ?? goal.time_zone,
    steps: JSON.stringify(withChanges(steps, stepChanges)),
    abandoned: flag(abandoned ?? goal.abandoned),
  });
}

export async function createGoal(
  tx: Transaction,
  ownerId: string,
  fields: GoalFields & { clientId?: string },
): Promise<Goal> {
  const place = await placeInList(tx, 'goals', ownerId, fields.clientId);
  if (typeof place === 'string') {
    return updateGoal(tx, ownerId, place, fields);
  }
  const { title, target, unit, deadline, timeZone = 'UTC' } = fields;
  return saveGoal(tx, {
    ...place,
    title,
    target,
    unit,
    total: '0',
    deadline,
    time_zone: timeZone,
    created_on: dateIn(timeZone, place.created_at),
    steps: JSON.stringify(newSteps(fields.steps)),
    abandoned: 0,
    completed_at: null,
  });
}

export async function markStep(
  tx: Transaction,
  ownerId: string,
  { id, index }: { id: string; index: number },
  done: boolean,
): Promise<Goal> {
  const goal = await lockGoal(tx, ownerId, id);
  const steps = stepsOf(goal);
  found(steps[index]).done = done;
  return saveGoal(tx, { ...goal, steps: JSON.stringify(steps) });
}

export async function deleteGoal(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<void> {
  await lockGoal(tx, ownerId, id);
  await tx.db.deleteFrom('goals').where('id', '=', id).execute();
  await touchUsers(tx, [ownerId], ['goals']);
}

export async function eraseGoals(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.db.deleteFrom('goals').where('owner_id', '=', userId).execute();
}
