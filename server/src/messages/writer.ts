import type { Context } from '../platform/context';
import { openWorkers } from '../platform/workers';
import { type Settled, settleSends } from './settle';
import type { Task } from './settle.worker';
import type { Send } from './store';

export type Writer = (sends: Send[]) => Promise<Settled>;

/** Fewer sends than this mean that the sockets are quiet, and the trip to a thread only adds to the wait. */
const THREAD_FROM = 4;

/**
 * SQLite blocks its thread while it writes and waits for the disk. So a file's
 * batches are stored on a thread of their own, while this one serves sockets.
 */
export function openWriter(ctx: Context): Writer {
  const here: Writer = sends => settleSends(ctx, sends);
  if (ctx.dialect !== 'sqlite' || ctx.config.standIn) return here;
  const thread = openWorkers<Task, Settled>('settle', 1, {
    workerData: ctx.config,
    minThreads: 1,
  });
  ctx.onClose(() => thread.destroy());
  // Holding our own connection meanwhile keeps the two from meeting at SQLite's lock.
  const apart: Writer = sends =>
    ctx.db.connection().execute(() => thread.run({ sends, now: ctx.now() }));
  return sends => (sends.length < THREAD_FROM ? here : apart)(sends);
}
