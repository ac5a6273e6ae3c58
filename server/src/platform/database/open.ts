import { Kysely } from 'kysely';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from '../config';
import {
  ImmediateDriver,
  KithPostgresDialect,
  KithSqliteDialect,
} from './dialects';
import { WatchedPostgresDriver } from './postgres';
import { ReaderDriver } from './readerDriver';
import { connectSqlite } from './sqlite';
import type { Db } from './tables';

export interface Database {
  dialect: 'sqlite' | 'postgres';
  db: Db;
  /** For reads that may take long, such as a search. */
  slowReads: Db;
  /** How many wait for a connection. */
  queriesWaiting(): number;
  close(): Promise<void>;
}

export const sqliteFile = (dataDir: string): string =>
  join(dataDir, 'kith.sqlite');

function openPostgres(url: string, log: Logger): Database {
  const driver = new WatchedPostgresDriver(url, log);
  const db: Db = new Kysely({ dialect: new KithPostgresDialect(driver) });
  return {
    dialect: 'postgres',
    db,
    slowReads: db,
    queriesWaiting: () => driver.pool.waitingCount,
    close: () => db.destroy(),
  };
}

export function openSqlite(file: string | null): Database {
  const config = { database: connectSqlite(file ?? ':memory:') };
  const driver = new ImmediateDriver(config);
  const db: Db = new Kysely({ dialect: new KithSqliteDialect(config, driver) });
  const slowReads: Db = file
    ? new Kysely({
        dialect: new KithSqliteDialect(config, new ReaderDriver(file)),
      })
    : db;
  return {
    dialect: 'sqlite',
    db,
    slowReads,
    queriesWaiting: () => driver.waiting,
    async close() {
      if (file) await slowReads.destroy();
      await db.destroy();
    },
  };
}

export function openDatabase(config: Config, log: Logger): Database {
  if (config.databaseUrl) return openPostgres(config.databaseUrl, log);
  return openSqlite(config.standIn ? null : sqliteFile(config.dataDir));
}
