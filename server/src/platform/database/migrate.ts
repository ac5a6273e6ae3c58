import { sql } from 'kysely';
import { rmSync } from 'node:fs';
import type { Side } from './copy';
import {
  applyMigrations,
  formatOf,
  type Migration,
  MIGRATIONS,
} from './format';
import { sqliteFile } from './open';
import { newSnapshotFolder, snapshot } from './snapshot';
import type { AnyDb } from './tables/define';

/** Text columns that queries are planned by, and that hold nothing a user wrote. */
const PLANNED_BY = '^(id|.*_id|departure|role|type|deleted)$';

/** PostgreSQL's planner keeps samples of values, where no purge could reach them. */
async function keepTextOutOfStatistics(tx: AnyDb): Promise<void> {
  const { rows } = await sql<{ table_name: string; column_name: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and data_type = 'text'
      and column_name !~ ${PLANNED_BY}`.execute(tx);
  for (const { table_name, column_name } of rows) {
    await sql`alter table ${sql.id(table_name)} alter ${sql.id(column_name)} set statistics 0`.execute(
      tx,
    );
  }
}

function upgradePostgres(db: AnyDb, migrations: Migration[]): Promise<void> {
  return db.transaction().execute(async tx => {
    // Another server may be starting at the same moment.
    await sql`select pg_advisory_xact_lock(0)`.execute(tx);
    await applyMigrations(tx, migrations);
    await keepTextOutOfStatistics(tx);
  });
}

/**
 * SQLite changes a column by rebuilding its table, and dropping the old one
 * would take its child rows along. So foreign keys are off, which can be said
 * only outside a transaction, and are checked at the end.
 */
async function upgradeSqlite(
  db: AnyDb,
  migrations: Migration[],
): Promise<void> {
  await sql`pragma foreign_keys = off`.execute(db);
  try {
    await db.transaction().execute(async tx => {
      await applyMigrations(tx, migrations);
      const check = sql<{ table: string }>`pragma foreign_key_check`;
      const [orphan] = (await check.execute(tx)).rows;
      if (orphan) {
        throw new Error(`The upgrade would orphan rows of ${orphan.table}`);
      }
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

/**
 * Brings the data up to date in one transaction, after a snapshot. Kysely's own
 * migrator uses no transaction on SQLite.
 */
export async function migrate(
  database: Side,
  dataDir: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const { db, dialect } = database;
  const format = await formatOf(db, migrations);
  if (format === migrations.length) return;
  const folder = format > 0 && newSnapshotFolder(dataDir, 'before-upgrade');
  try {
    if (folder) await snapshot(database, sqliteFile(folder), migrations);
    const upgrade = dialect === 'postgres' ? upgradePostgres : upgradeSqlite;
    await upgrade(db, migrations);
  } catch (error) {
    // Nothing has changed, and a service that keeps restarting must not fill the disk.
    if (folder) rmSync(folder, { recursive: true });
    throw error;
  }
}
