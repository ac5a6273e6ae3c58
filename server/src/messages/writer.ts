import type { Context } from '../platform/context';
import { openWorkers } from '../platform/workers';
import { settleSends } from './settle';
import type { Settled, Task } from './settle.worker';
import type { Send } from './store';

export type Writer = (sends: Send[]) => Promise<Settled>;

/**
 * SQLite blocks its thread while it writes and waits for the disk. So a file's
 * batches are stored on a thread of their own, while this one serves sockets.
 */
export function openWriter(ctx: Context): Writer {
  if (ctx.dialect !== 'sqlite' || ctx.config.standIn) {
    return async sends => ({ acks: await settleSends(ctx, sends), events: [] });
  }
  const thread = openWorkers<Task, Settled>('settle', 1, {
    workerData: ctx.config,
    minThreads: 1,
  });
  ctx.onClose(() => thread.destroy());
  // Holding our own connection meanwhile keeps the two from meeting at SQLite's lock.
  return sends =>
    ctx.db.connection().execute(() => thread.run({ sends, now: ctx.now() }));
}
