import {
  type GoalFields,
  type GoalStep,
  issueTexts,
  LIST_LIMITS,
  type StepChange,
} from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import type { Tables } from '../platform/database/tables';
import { found, Refusal } from '../platform/refusal';

/** A step stored in format 1 takes its place as its id. */
export const stepsOf = (goal: Tables['goals']): GoalStep[] =>
  (JSON.parse(goal.steps) as Omit<GoalStep, 'id'>[]).map((step, at) => ({
    id: String(at),
    ...step,
  }));

export const newSteps = (steps: GoalFields['steps'] = []): GoalStep[] =>
  steps.map(step => ({ id: randomUUID(), ...step }));

/** Making the same changes twice is the same as once, so a call can be repeated. */
export function withChanges(
  steps: GoalStep[],
  changes: StepChange[] = [],
): GoalStep[] {
  const byId = new Map(steps.map(step => [step.id, step]));
  for (const { id, title, done } of changes) {
    const stored = byId.get(id);
    if (title === null) byId.delete(id);
    else {
      byId.set(id, {
        id,
        title: title ?? found(stored).title,
        done: done ?? stored?.done ?? false,
      });
    }
  }
  if (byId.size > LIST_LIMITS.steps) {
    const issue = 'invalid.tooManySteps';
    throw new Refusal('invalid', { issue, message: issueTexts[issue] });
  }
  return [...byId.values()];
}
