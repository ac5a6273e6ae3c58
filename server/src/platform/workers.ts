import { Piscina } from 'piscina';
import { distPath } from './dist';

type Options = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** Threads that run the built NAME.worker.ts. By default they start on demand and end when idle. */
export function openWorkers<Task, Result>(
  name: string,
  maxThreads: number,
  options: Options = {},
): Piscina<Task, Result> {
  return new Piscina({
    filename: distPath(`workers/${name}.js`),
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    ...options,
  });
}
