import { Kysely } from 'kysely';
import { type FileHandle, open } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from '../config';
import {
  type Clock,
  ImmediateDriver,
  KithPostgresDialect,
  KithSqliteDialect,
} from './dialects';
import { WatchedPostgresDriver } from './postgres';
import { ReaderDriver } from './readerDriver';
import { connectSqlite } from './sqlite';
import type { Db } from './tables';

export interface SqliteFile {
  path: string;
  /** Never close it, or another: that drops all of this process's locks on the file. */
  handle(): Promise<FileHandle>;
}

export interface Database {
  dialect: 'sqlite' | 'postgres';
  db: Db;
  file?: SqliteFile;
  /** For reads that may take long, such as a search. */
  slowReads: Db;
  close(): Promise<void>;
}

export const sqliteFile = (dataDir: string): string =>
  join(dataDir, 'kith.sqlite');

function openPostgres(url: string, log: Logger, now: Clock): Database {
  const driver = new WatchedPostgresDriver(url, log);
  const db: Db = new Kysely({ dialect: new KithPostgresDialect(driver, now) });
  return {
    dialect: 'postgres',
    db,
    slowReads: db,
    close: () => db.destroy(),
  };
}

export function openSqlite(
  file: string | null,
  now: Clock = Date.now,
): Database {
  const config = { database: connectSqlite(file ?? ':memory:') };
  const driver = new ImmediateDriver(config);
  const db: Db = new Kysely({
    dialect: new KithSqliteDialect(config, driver, now),
  });
  const slowReads: Db = file
    ? new Kysely({
        dialect: new KithSqliteDialect(config, new ReaderDriver(file), now),
      })
    : db;
  let handle: FileHandle | undefined;
  let opening: Promise<FileHandle> | undefined;
  return {
    dialect: 'sqlite',
    db,
    file: file
      ? {
          path: file,
          handle: async () => (handle = await (opening ??= open(file, 'r+'))),
        }
      : undefined,
    slowReads,
    async close() {
      if (file) await slowReads.destroy();
      await db.destroy();
      await handle?.close();
    },
  };
}

export function openDatabase(
  config: Config,
  log: Logger,
  now: Clock = Date.now,
): Database {
  if (config.databaseUrl) return openPostgres(config.databaseUrl, log, now);
  return openSqlite(config.standIn ? null : sqliteFile(config.dataDir), now);
}
