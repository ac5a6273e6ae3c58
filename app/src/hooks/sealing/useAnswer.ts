import { useEffect, useState } from 'react';
import { reportIfFault } from '../../services/failure';

interface Answer<T> {
  currentData?: T;
  error?: unknown;
  isFetching: boolean;
  refetch(): void;
}

/** The result of a job, for `Loaded`. It is kept out of the store, and runs again whenever `job` changes. */
export function useAnswer<T>(job: () => Promise<T>): Answer<T> {
  const [tries, setTries] = useState(0);
  const [state, setState] = useState<Omit<Answer<T>, 'refetch'>>({
    isFetching: true,
  });
  useEffect(() => {
    let wanted = true;
    setState({ isFetching: true });
    job().then(
      currentData => wanted && setState({ currentData, isFetching: false }),
      (error: unknown) => {
        reportIfFault(error);
        if (wanted) setState({ error, isFetching: false });
      },
    );
    return () => {
      wanted = false;
    };
  }, [job, tries]);
  return { ...state, refetch: () => setTries(tries + 1) };
}
