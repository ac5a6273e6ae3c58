import { useCallback, useInsertionEffect, useRef } from 'react';

/** One function for good, which runs the latest `job`. What it is handed to need not render again. */
export function useSteady<Input extends unknown[], Output>(
  job: (...input: Input) => Output,
): (...input: Input) => Output {
  const latest = useRef(job);
  // Before any layout effect, a child's too.
  useInsertionEffect(() => {
    latest.current = job;
  });
  return useCallback((...input) => latest.current(...input), []);
}
