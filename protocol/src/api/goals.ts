import * as v from 'valibot';
import {
  ById,
  Count,
  Id,
  lineText,
  nameText,
  QueryCount,
  Timestamp,
} from '../fields';
import type { RouteTable } from '../route';
import { CalendarDate, TimeZone } from '../rules/calendar';
import { type DecimalMark, positiveDecimal } from '../rules/decimals';
import { GOAL_STATES } from '../rules/progress';
import { LIST_LIMITS, OptionalNote, RetryKey } from './lists';

export const goalErrors = {
  goal_abandoned: [409, 'Resume this goal to change its progress'],
  goal_completed: [409, 'A completed goal cannot be abandoned'],
  too_many_goals: [409, 'You can have up to 5,000 goals'],
  too_many_entries: [409, 'Your goals can have up to 50,000 entries in all'],
} as const;

export const goalIssueTexts = {
  'invalid.date': 'Enter a full date',
  'invalid.timeZone': 'This is not a time zone',
  'invalid.deadline': 'The deadline cannot be before the day the goal was set',
  'invalid.futureDate': 'This day has not come yet',
  'invalid.tooManySteps': 'A goal can have up to 50 steps',
} as const;

const StepId = v.pipe(v.string(), v.regex(/^[\da-f-]{1,36}$/));

const StepFields = v.object({
  title: nameText(LIST_LIMITS.title),
  done: v.optional(v.boolean(), false),
});

/** Changes the step of this id, or adds it at the end. A null title removes it. */
const StepChange = v.object({
  id: StepId,
  title: v.nullish(StepFields.entries.title),
  done: v.optional(v.boolean()),
});
export type StepChange = v.InferOutput<typeof StepChange>;

export const GoalStep = v.object({ id: StepId, ...StepFields.entries });
export type GoalStep = v.InferOutput<typeof GoalStep>;

export const Goal = v.object({
  id: Id,
  ownerId: Id,
  title: v.string(),
  target: v.string(),
  unit: v.string(),
  current: v.string(),
  percent: Count,
  deadline: CalendarDate,
  /** In `timeZone`; below 0 once the deadline has passed. */
  daysLeft: v.number(),
  timeZone: v.string(),
  steps: v.array(GoalStep),
  state: v.picklist(GOAL_STATES),
  completedAt: v.nullable(Timestamp),
  createdAt: Timestamp,
  /** The owner's date at `createdAt`, and so the earliest deadline. */
  createdOn: CalendarDate,
});
export type Goal = v.InferOutput<typeof Goal>;

export const GoalEntry = v.object({
  id: Id,
  goalId: Id,
  amount: v.string(),
  note: v.nullable(v.string()),
  /** The day that it counts for. */
  date: CalendarDate,
  createdAt: Timestamp,
});
export type GoalEntry = v.InferOutput<typeof GoalEntry>;

/** A goal with its entries, oldest first. */
export const GoalHistory = v.object({
  ...Goal.entries,
  entries: v.array(GoalEntry),
});
export type GoalHistory = v.InferOutput<typeof GoalHistory>;

const goalFields = (mark: DecimalMark) => ({
  title: nameText(LIST_LIMITS.title),
  target: positiveDecimal(mark),
  unit: lineText(LIST_LIMITS.unit),
  deadline: CalendarDate,
  /** The owner's, by its IANA name. A new goal without one counts days in UTC. */
  timeZone: v.optional(TimeZone),
  steps: v.optional(
    v.pipe(
      v.array(StepFields),
      v.maxLength(LIST_LIMITS.steps, 'invalid.tooManySteps'),
    ),
  ),
});

const GoalFields = v.object(goalFields('.'));
export type GoalFields = v.InferOutput<typeof GoalFields>;

/** The rules of a goal, for someone who writes decimals with this mark. */
export const goalSchema = (mark: DecimalMark): typeof GoalFields =>
  v.object(goalFields(mark));

/** The rule for a deadline, which depends on the day that its goal was set. */
export const deadlineFrom = (createdOn: string): v.GenericSchema<string> =>
  v.pipe(CalendarDate, v.minValue(createdOn, 'invalid.deadline'));

/** The rule for an entry's day. */
export const dateUpTo = (today: string): v.GenericSchema<string> =>
  v.pipe(CalendarDate, v.maxValue(today, 'invalid.futureDate'));

const entryFields = (mark: DecimalMark) => ({
  amount: positiveDecimal(mark),
  note: OptionalNote,
  /** Left out of a new entry, it is today. */
  date: v.optional(CalendarDate),
});

const EntryFields = v.object(entryFields('.'));
export type EntryFields = v.InferOutput<typeof EntryFields>;

export const entrySchema = (mark: DecimalMark): typeof EntryFields =>
  v.object(entryFields(mark));

const ByEntry = v.object({ id: Id, entryId: Id });

export const goalRoutes = {
  createGoal: {
    method: 'POST',
    path: '/goals',
    summary: 'Set a goal',
    body: v.object({ ...GoalFields.entries, ...RetryKey }),
    response: Goal,
  },
  listGoals: {
    method: 'GET',
    path: '/goals',
    summary: "The caller's goals, nearest deadline first",
    response: v.object({ goals: v.array(Goal) }),
  },
  listAchievements: {
    method: 'GET',
    path: '/goals/achievements',
    summary: 'Completed goals with their entries, latest first',
    response: v.object({ goals: v.array(GoalHistory) }),
  },
  getGoal: {
    method: 'GET',
    path: '/goals/:id',
    summary: 'A goal with its entries',
    params: ById,
    response: GoalHistory,
  },
  updateGoal: {
    method: 'PATCH',
    path: '/goals/:id',
    summary:
      'Change, abandon or resume a goal. steps replaces them all, and stepChanges leaves the others as they are',
    params: ById,
    body: v.partial(
      v.object({
        ...GoalFields.entries,
        abandoned: v.boolean(),
        stepChanges: v.pipe(
          v.array(StepChange),
          v.maxLength(2 * LIST_LIMITS.steps),
        ),
      }),
    ),
    response: Goal,
  },
  deleteGoal: {
    method: 'DELETE',
    path: '/goals/:id',
    summary: 'Delete a goal and its entries',
    params: ById,
  },
  markGoalStep: {
    method: 'PATCH',
    path: '/goals/:id/steps/:index',
    summary: 'Tick a step, counted from 0, or take its tick away',
    params: v.object({ id: Id, index: QueryCount }),
    body: v.object({ done: v.boolean() }),
    response: Goal,
  },
  addGoalEntry: {
    method: 'POST',
    path: '/goals/:id/entries',
    summary: 'Log progress',
    params: ById,
    body: v.object({ ...EntryFields.entries, ...RetryKey }),
    response: Goal,
  },
  updateGoalEntry: {
    method: 'PATCH',
    path: '/goals/:id/entries/:entryId',
    summary: 'Correct an entry',
    params: ByEntry,
    body: v.partial(EntryFields),
    response: Goal,
  },
  deleteGoalEntry: {
    method: 'DELETE',
    path: '/goals/:id/entries/:entryId',
    summary: 'Remove an entry',
    params: ByEntry,
    response: Goal,
  },
} as const satisfies RouteTable;
