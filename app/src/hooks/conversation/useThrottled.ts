import { useCallback, useEffect, useRef } from 'react';

/** However often it is asked, runs the latest `job` once, `ms` after the first asking. */
export function useThrottled(job: () => void, ms: number): () => void {
  const latest = useRef(job);
  const timer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  useEffect(() => {
    latest.current = job;
  });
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
      latest.current();
    }, ms);
  }, [ms]);
}
