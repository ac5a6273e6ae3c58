import type { Redis } from 'ioredis';
import { mkdirSync } from 'node:fs';
import type { Logger } from 'pino';
import { type Blobs, openBlobs } from './blobs';
import type { Config } from './config';
import { migrate } from './database/migrate';
import { type Database, openDatabase } from './database/open';
import { readMeta } from './database/meta';
import { Effects } from './effects';
import { openLog } from './log';
import { Realtime } from './realtime';
import { joinCluster } from './redis';
import { openSecrets, type Secrets } from './secrets';
import { type CodeCourier, openCourier } from './sms';
import { Throttle } from './throttle';

/** Everything that a feature needs from outside itself. */
export interface Context extends Omit<Database, 'close'> {
  config: Config;
  /** Milliseconds since 1970. Tests move it. */
  now(): number;
  /** Changes with a restore, which tells devices to drop their caches. */
  epoch: string;
  log: Logger;
  secrets: Secrets;
  blobs: Blobs;
  courier: CodeCourier;
  redis: Redis | null;
  realtime: Realtime;
  effects: Effects;
  throttle: Throttle;
  /** Registers a step of the shutdown. The last one registered runs first. */
  onClose(step: () => unknown): void;
  close(): Promise<void>;
}

export async function openContext(
  config: Config,
  overrides: Partial<Pick<Context, 'now' | 'courier' | 'log'>> = {},
): Promise<Context> {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const log = overrides.log ?? openLog(config.logLevel);
  const { close, ...database } = openDatabase(config, log);
  await migrate(database, config.dataDir);
  const secrets = await openSecrets(config, database.db);
  const realtime = new Realtime();
  const cluster = await joinCluster(config, realtime, log);
  const redis = cluster?.redis ?? null;
  const blobs = openBlobs(config);
  const effects = new Effects(log);
  effects.on('emit', ({ userIds, event, payload, except }) =>
    realtime.emit(userIds, event, payload as never, except),
  );
  effects.on('sessionsEnded', ({ sessionIds }) =>
    realtime.disconnect(sessionIds),
  );
  effects.on('blobsDiscarded', async ({ keys }) => {
    for (const key of keys) await blobs.remove(key);
  });
  const steps: (() => unknown)[] = [close, blobs.close, () => cluster?.leave()];
  return {
    ...database,
    config,
    now: Date.now,
    epoch: await readMeta(database.db, 'epoch'),
    log,
    secrets,
    blobs,
    courier: openCourier(config, log),
    redis,
    realtime,
    effects,
    throttle: new Throttle(config.rates, redis),
    onClose: step => void steps.push(step),
    async close() {
      for (const step of steps.splice(0).reverse()) await step();
    },
    ...overrides,
  };
}

/** Opens the data for one job. */
export async function withContext<T>(
  config: Config,
  job: (ctx: Context) => Promise<T>,
): Promise<T> {
  const ctx = await openContext(config);
  return job(ctx).finally(() => ctx.close());
}
