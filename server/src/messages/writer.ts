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

export const BATCHES_AT_ONCE = 2;

/** Fewer sends than this mean that the sockets are quiet, and the trip to a thread only adds to the wait. */
const THREAD_FROM = 4;

/** Waits for SQLite's one connection, and answers how to let go of it. */
const holdConnection = (db: Db): Promise<() => void> =>
  new Promise((held, failed) => {
    db.connection()
      .execute(() => new Promise<void>(letGo => held(letGo)))
      .catch(failed);
  });

interface Thread {
  commit(sends: Send[]): Promise<Acked>;
  close(): Promise<void>;
}

async function startThread(ctx: Context): Promise<Thread> {
  const thread = openWorkers<Task, Acked>('commit', 1, {
    // It hands its effects back, so it needs no Redis.
    workerData: { ...ctx.config, redisUrl: null },
    idleTimeout: Infinity,
    concurrentTasksPerWorker: BATCHES_AT_ONCE,
    stricterFIFO: true,
    // A thread that sleeps between batches would not hear a link close.
    atomics: ctx.dialect === 'postgres' ? 'disabled' : 'sync',
  });
  // The server is not up until the thread has loaded and opened the data.
  await thread.run({ sends: [], now: ctx.now() });
  return {
    commit: sends =>
      thread.run({ sends, now: ctx.now() }).catch((err: unknown) => {
        ctx.log.error({ err }, 'The writing thread failed');
        return refuseAll(sends, new Refusal('unavailable'));
      }),
    close: thread.close,
  };
}

/** Each round trip of a batch would wait for its turn among busy sockets. */
function postgresWriter(ctx: Context, thread: Thread, here: Writer): Writer {
  ctx.onClose(thread.close);
  let underWay = 0;
  return async (sends, tell) => {
    const isQuiet = underWay++ === 0 && sends.length < THREAD_FROM;
    try {
      if (isQuiet) await here(sends, tell);
      else tell(await thread.commit(sends));
    } finally {
      underWay--;
    }
  };
}

/**
 * SQLite blocks its thread while it writes and waits for the disk.
 * While `isCrowded`, the thread is given its next batch ahead.
 */
function sqliteWriter(
  ctx: Context,
  thread: Thread,
  here: Writer,
  isCrowded: () => boolean,
): Writer {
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
    const inOrder = Promise.all([thread.commit(sends), before?.told]);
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

/** Batches are stored on a thread of their own, while this one serves sockets. */
export async function openWriter(
  ctx: Context,
  isCrowded: () => boolean,
): Promise<Writer> {
  const here: Writer = async (sends, tell) =>
    tell(await commitSends(ctx, sends));
  if (ctx.config.standIn) return here;
  const thread = await startThread(ctx);
  return ctx.dialect === 'postgres'
    ? postgresWriter(ctx, thread, here)
    : sqliteWriter(ctx, thread, here, isCrowded);
}
