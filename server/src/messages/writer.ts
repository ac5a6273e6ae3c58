import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { openWorkers } from '../platform/workers';
import { type Acked, commitSends, refuseAll } from './commit';
import type { Task } from './commit.worker';
import type { Send } from './store';

export type Writer = (sends: Send[]) => Promise<Acked>;

export const BATCHES_AT_ONCE = 2;

/** Fewer sends than this mean that the sockets are quiet, and the trip to a thread only adds to the wait. */
const THREAD_FROM = 4;

async function startThread(ctx: Context): Promise<Writer> {
  const thread = openWorkers<Task, Acked>('commit', 1, {
    // It hands its effects back, so it needs no Redis.
    workerData: { ...ctx.config, redisUrl: null },
    idleTimeout: Infinity,
    concurrentTasksPerWorker: BATCHES_AT_ONCE,
    // A thread that sleeps between batches would not hear a link close.
    atomics: ctx.dialect === 'postgres' ? 'disabled' : 'sync',
  });
  // The server is not up until the thread has loaded and opened the data.
  await thread.run({ sends: [], now: ctx.now() });
  ctx.onClose(thread.close);
  return sends =>
    thread.run({ sends, now: ctx.now() }).catch((err: unknown) => {
      ctx.log.error({ err }, 'The writing thread failed');
      return refuseAll(sends, new Refusal('unavailable'));
    });
}

/**
 * Batches are stored on a thread of their own, while this one serves sockets.
 * SQLite blocks its thread while it waits for the disk, and each of PostgreSQL's
 * round trips would wait for its turn among busy sockets.
 */
export async function openWriter(ctx: Context): Promise<Writer> {
  const here: Writer = sends => commitSends(ctx, sends);
  if (ctx.config.standIn) return here;
  const thread = await startThread(ctx);
  // Holding our own connection keeps the two threads from meeting at SQLite's lock.
  const there: Writer =
    ctx.dialect === 'sqlite'
      ? sends => ctx.db.connection().execute(() => thread(sends))
      : thread;
  let underWay = 0;
  return sends => {
    const isQuiet = underWay++ === 0 && sends.length < THREAD_FROM;
    return (isQuiet ? here : there)(sends).finally(() => underWay--);
  };
}
