import { sql } from 'kysely';
import { rmSync } from 'node:fs';
import type { Side } from './copy';
import { applyMigrations, formatOf, MIGRATIONS } from './format';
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
    await db.transaction().execute(async tx => {
      // Another server may be starting at the same moment.
      if (dialect === 'postgres') {
        await sql`select pg_advisory_xact_lock(0)`.execute(tx);
      }
      await applyMigrations(tx, migrations);
      if (dialect === 'postgres') await keepTextOutOfStatistics(tx);
    });
  } catch (error) {
    // Nothing has changed, and a service that keeps restarting must not fill the disk.
    if (folder) rmSync(folder, { recursive: true });
    throw error;
  }
}
