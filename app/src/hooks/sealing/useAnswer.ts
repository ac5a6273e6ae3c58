import { useEffect, useState } from 'react';
import { reportIfFault } from '../../services/failure';

interface Answer<T> {
  currentData?: T;
  error?: unknown;
  isFetching: boolean;
  refetch(): void;
}

/** The result of a job, for `Loaded`. It is kept out of the store, and runs again whenever `job` changes. */
export function useAnswer<T>(
  job: (signal: AbortSignal) => Promise<T>,
): Answer<T> {
  const [tries, setTries] = useState(0);
  const [state, setState] = useState<Omit<Answer<T>, 'refetch'>>({
    isFetching: true,
  });
  useEffect(() => {
    const shown = new AbortController();
    const { signal } = shown;
    setState({ isFetching: true });
    job(signal).then(
      currentData =>
        signal.aborted || setState({ currentData, isFetching: false }),
      (error: unknown) => {
        reportIfFault(error);
        if (!signal.aborted) setState({ error, isFetching: false });
      },
    );
    return () => shown.abort();
  }, [job, tries]);
  return { ...state, refetch: () => setTries(tries + 1) };
}
