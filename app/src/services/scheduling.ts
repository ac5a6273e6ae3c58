import { reportIfFault } from './failure';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** From 1 to 30 seconds, spread so that devices do not all return at once. */
export const backoffMs = (failures: number): number =>
  Math.min(
    FIRST_WAIT_MS * 2 ** failures * (1 + Math.random() / 4),
    LONGEST_WAIT_MS,
  );

/** Resolves after the time, or as soon as the signal aborts. */
export const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  new Promise(resolve => {
    if (signal.aborted) return resolve();
    const finish = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, ms);
    signal.addEventListener('abort', finish);
  });

/** For background work that the next heartbeat or reconnect does again, if the server was out of reach. */
export const inBackground = (work: Promise<unknown>): void =>
  void work.catch(reportIfFault);

/**
 * Runs jobs of one key in turn. Those who ask for a job that is still waiting
 * share it, so each gets a run that began after they asked.
 */
export class JobQueue {
  private readonly tails = new Map<string, Promise<unknown>>();
  private readonly waiting = new Map<string, Promise<void>>();

  run(key: string, name: string, job: () => Promise<void>): Promise<void> {
    const id = `${key} ${name}`;
    const shared = this.waiting.get(id);
    if (shared) return shared;
    const done = Promise.resolve(this.tails.get(key)).then(() => {
      this.waiting.delete(id);
      return job();
    });
    const tail: Promise<unknown> = Promise.allSettled([done]).then(
      () => this.tails.get(key) === tail && this.tails.delete(key),
    );
    this.waiting.set(id, done);
    this.tails.set(key, tail);
    return done;
  }
}
