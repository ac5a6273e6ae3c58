import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import { openWorkers } from '../platform/workers';
import { type Acked, commitSends, refuseAll } from './commit';
import type { Task } from './commit.worker';
import type { Send } from './store';

/** Stores batches, and tells of each, in the order given. Resolves when it can take the next. */
export type Writer = (
  sends: Send[],
  tell: (committed: Acked) => void,
) => Promise<void>;

/** Fewer sends than this mean that the sockets are quiet, and the trip to a thread only adds to the wait. */
const THREAD_FROM = 4;

/** Waits for SQLite's one connection, and answers how to let go of it. */
const holdConnection = (db: Db): Promise<() => void> =>
  new Promise((held, failed) => {
    db.connection()
      .execute(() => new Promise<void>(letGo => held(letGo)))
      .catch(failed);
  });

/**
 * SQLite blocks its thread while it writes and waits for the disk. So a file's
 * batches are stored on a thread of their own, while this one serves sockets.
 * While `isCrowded`, that thread is given its next batch ahead.
 */
export async function openWriter(
  ctx: Context,
  isCrowded: () => boolean,
): Promise<Writer> {
  const here: Writer = async (sends, tell) =>
    tell(await commitSends(ctx, sends));
  if (ctx.dialect !== 'sqlite' || ctx.config.standIn) return here;

  const thread = openWorkers<Task, Acked>('commit', 1, {
    workerData: ctx.config,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: 2,
    stricterFIFO: true,
  });
  // The server is not up until the thread has loaded and opened the data.
  await thread.run({ sends: [], now: ctx.now() });
  const commitOnThread = (sends: Send[]): Promise<Acked> =>
    thread.run({ sends, now: ctx.now() }).catch((err: unknown) => {
      ctx.log.error({ err }, 'The writing thread failed');
      return refuseAll(sends, new Refusal('unavailable'));
    });

  /** While the thread has work we hold our own connection, which keeps the two from meeting at SQLite's lock. */
  let busy: { told: Promise<void>; letGo: () => void } | undefined;
  ctx.onClose(async () => {
    await busy?.told;
    await thread.close();
  });

  return async (sends, tell) => {
    if (ctx.queriesWaiting() > 0) await busy?.told;
    const before = busy;
    if (!before && sends.length < THREAD_FROM) return here(sends, tell);
    const letGo = before?.letGo ?? (await holdConnection(ctx.db));
    const inOrder = Promise.all([commitOnThread(sends), before?.told]);
    const told = inOrder.then(([committed]) => {
      if (busy?.told === told) {
        busy = undefined;
        letGo();
      }
      tell(committed);
    });
    busy = { told, letGo };
    await before?.told;
    if (!isCrowded()) await told;
  };
}
