import { useCallback, useEffect, useRef } from 'react';
import { useSteady } from '../useSteady';

/** However often it is asked, runs the latest `job` once, `ms` after the first asking. */
export function useThrottled(job: () => void, ms: number): () => void {
  const run = useSteady(job);
  const timer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    },
    [],
  );
  return useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      run();
    }, ms);
  }, [ms, run]);
}
