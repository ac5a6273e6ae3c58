import { useRef, useState } from 'react';
import { reportIfFault } from '../services/failure';

interface Attempt {
  /** Ignored while one is running. Answers whether it succeeded. */
  run(job: () => Promise<unknown>): Promise<boolean>;
  busy: boolean;
  error: unknown;
}

/** The busy and failed states of something that a person starts. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<Omit<Attempt, 'run'>>({
    busy: false,
    error: null,
  });
  const running = useRef(false);
  async function run(job: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await job().then(
      () => null,
      (thrown: unknown) => thrown,
    );
    if (error !== null) reportIfFault(error);
    running.current = false;
    setState({ busy: false, error });
    return error === null;
  }
  return { ...state, run };
}
