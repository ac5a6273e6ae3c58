import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Fields that mean something only as a set, so that a change to one sends them all. */
type Together<Output> = (keyof Output)[][];

/**
 * Answers a function that picks from a form's result what its user changed, so
 * that saving leaves alone what another device changed meanwhile. A field that
 * was picked once is picked again, as a try whose answer was lost may have been stored.
 */
export function useChanges<Values extends FieldValues, Output extends object>(
  form: UseFormReturn<Values, unknown, Output>,
): (values: Output, together?: Together<Output>) => Partial<Output> {
  const picked = useRef(new Set<PropertyKey>());
  return (values, together = []) => {
    const opened: FieldValues = form.formState.defaultValues ?? {};
    for (const [name, typed] of Object.entries(form.getValues())) {
      if (JSON.stringify(typed) === JSON.stringify(opened[name])) continue;
      const set = together.find(names => names.includes(name as keyof Output));
      for (const one of set ?? [name]) picked.current.add(one);
    }
    return Object.fromEntries(
      Object.entries(values).filter(([name]) => picked.current.has(name)),
    ) as Partial<Output>;
  };
}
