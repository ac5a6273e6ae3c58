import type { StepChange } from '@kith/protocol';

interface TypedStep {
  stepId: string;
  title: string;
}

/** The steps that were added, renamed or removed. Ticks are no part of a form. */
export function stepChanges(
  before: TypedStep[],
  after: TypedStep[],
): StepChange[] {
  const titles = (steps: TypedStep[]) =>
    new Map(steps.map(({ stepId, title }) => [stepId, title]));
  const [was, is] = [titles(before), titles(after)];
  return [...new Set([...was.keys(), ...is.keys()])]
    .filter(id => was.get(id) !== is.get(id))
    .map(id => ({ id, title: is.get(id) ?? null }));
}
