import { Piscina } from 'piscina';
import { distPath } from './dist';

/** Threads that run the built NAME.worker.ts. They start on demand and end when idle. */
export function openWorkers<Task, Result>(
  name: string,
  maxThreads: number,
  workerData?: unknown,
): Piscina<Task, Result> {
  return new Piscina({
    filename: distPath(`workers/${name}.js`),
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    workerData,
  });
}
