import Big from 'big.js';
import { daysBetween } from './calendar';

export const GOAL_STATES = [
  'active',
  'completed',
  'overdue',
  'abandoned',
] as const;
export type GoalState = (typeof GOAL_STATES)[number];

export const sumOf = (amounts: string[]): string =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed();

export const reaches = (current: string, target: string): boolean =>
  new Big(current).gte(target);

/** Rounded down, so that only a goal that is reached shows 100. */
export const percentOf = (current: string, target: string): number =>
  reaches(current, target)
    ? 100
    : new Big(current)
        .times(100)
        .div(target)
        .round(0, Big.roundDown)
        .toNumber();

/** How an unfinished goal stands on a date. Its last day has 0 days left. */
export function standingOn(
  today: string,
  deadline: string,
): { state: 'active' | 'overdue'; daysLeft: number } {
  const daysLeft = daysBetween(today, deadline);
  return { state: daysLeft < 0 ? 'overdue' : 'active', daysLeft };
}
