import { setTimeout as pause } from 'node:timers/promises';
import { Piscina } from 'piscina';
import { distPath } from './dist';

/** Piscina counts the threads of `minThreads` as idle before they have loaded. */
type Options = Omit<
  NonNullable<ConstructorParameters<typeof Piscina>[0]>,
  'minThreads'
>;

export interface Workers<Task, Result> {
  run: Piscina<Task, Result>['run'];
  /** Ends the threads once their tasks are done. */
  close(): Promise<void>;
}

/** Threads that run the built NAME.worker.ts. They start on demand, and by default end when idle. */
export function openWorkers<Task, Result>(
  name: string,
  maxThreads: number,
  options: Options = {},
): Workers<Task, Result> {
  const pool = new Piscina<Task, Result>({
    filename: distPath(`workers/${name}.js`),
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    ...options,
  });
  return {
    run: pool.run.bind(pool),
    async close() {
      // Node may abort the whole process if a thread is stopped while it loads its modules.
      while (pool.idleThreads < pool.threads.length) await pause(10);
      await pool.close();
    },
  };
}
