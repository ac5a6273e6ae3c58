import { createRequire } from 'node:module';
import { Piscina } from 'piscina';

/** Threads that run the built NAME.worker.ts. They start on demand and end when idle. */
export function openWorkers<Task, Result>(
  name: string,
  maxThreads: number,
  workerData?: unknown,
): Piscina<Task, Result> {
  return new Piscina({
    filename: createRequire(import.meta.url).resolve(
      `#dist/workers/${name}.js`,
    ),
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    workerData,
  });
}
