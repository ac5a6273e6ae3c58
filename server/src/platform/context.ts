import type { Redis } from 'ioredis';
import { mkdirSync } from 'node:fs';
import type { Logger } from 'pino';
import { type Blobs, openBlobs } from './blobs';
import type { Config } from './config';
import { formatOf, MIGRATIONS, requireCurrentFormat } from './database/format';
import { migrate } from './database/migrate';
import {
  type Database,
  openDatabase,
  openSqlite,
  sqliteFile,
} from './database/open';
import { readMeta } from './database/meta';
import { Effects } from './effects';
import { lockDataFolder, requireIdleSqlite } from './folderLock';
import { openLog } from './log';
import { Realtime } from './realtime';
import { joinCluster } from './redis';
import { openSecrets, type Secrets } from './secrets';
import { openShares, type Shares } from './shares';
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
  shares: Shares;
  /** Registers a step of the shutdown. The last one registered runs first. */
  onClose(step: () => unknown): void;
  close(): Promise<void>;
}

type Overrides = Partial<Pick<Context, 'now' | 'courier' | 'log'>>;

async function assemble(
  config: Config,
  { close, ...database }: Database,
  log: Logger,
): Promise<Context> {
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
    shares: openShares(config.rates.workMs),
    onClose: step => void steps.push(step),
    async close() {
      for (const step of steps.splice(0).reverse()) await step();
    },
  };
}

/** A server of release 0.1 takes no lock, and must not be upgraded while it runs. */
async function requireIdleIfOutdated(dataDir: string): Promise<void> {
  const { db, close } = openSqlite(sqliteFile(dataDir));
  const format = await formatOf(db).finally(close);
  if (format < MIGRATIONS.length) requireIdleSqlite(dataDir);
}

/** As the one who serves the data: alone in its folder, and upgrading it if need be. */
export async function openContext(
  config: Config,
  overrides: Overrides = {},
): Promise<Context> {
  const { dataDir, databaseUrl, redisUrl } = config;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Servers that Redis joins keep nothing in the folder that they could spoil.
  const unlock = databaseUrl && redisUrl ? null : lockDataFolder(dataDir);
  const log = overrides.log ?? openLog(config.logLevel);
  if (!databaseUrl && !config.standIn) await requireIdleIfOutdated(dataDir);
  const database = openDatabase(config, log, overrides.now);
  await migrate(database, dataDir);
  const close = () => database.close().finally(() => unlock?.());
  const ctx = await assemble(config, { ...database, close }, log);
  return { ...ctx, ...overrides };
}

/** Beside whichever server may be running, so the format is left as it is. */
export async function joinContext(config: Config): Promise<Context> {
  const log = openLog(config.logLevel);
  const database = openDatabase(config, log);
  await requireCurrentFormat(database.db);
  const ctx = await assemble(config, database, log);
  // The server's sockets do not hear this process.
  const { gaps } = ctx.realtime;
  ctx.effects.on('emit', () => gaps.noteUnsent());
  ctx.onClose(() => gaps.report(ctx.db));
  return ctx;
}

export async function withContext<T>(
  opening: Promise<Context>,
  job: (ctx: Context) => Promise<T>,
): Promise<T> {
  const ctx = await opening;
  return job(ctx).finally(() => ctx.close());
}
