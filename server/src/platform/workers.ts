import { Piscina } from 'piscina';
import { distPath } from './dist';

/** Threads that run the built NAME.worker.ts. Beyond `minThreads`, they start on demand and end when idle. */
export function openWorkers<Task, Result>(
  name: string,
  maxThreads: number,
  workerData?: unknown,
  { minThreads = 0 } = {},
): Piscina<Task, Result> {
  return new Piscina({
    filename: distPath(`workers/${name}.js`),
    minThreads,
    maxThreads,
    idleTimeout: 60_000,
    workerData,
  });
}
