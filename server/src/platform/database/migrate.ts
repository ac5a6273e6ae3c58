import { sql } from 'kysely';
import { rmSync } from 'node:fs';
import type { Side } from './copy';
import { applyMigrations, formatOf, MIGRATIONS } from './format';
import { sqliteFile } from './open';
import { newSnapshotFolder, snapshot } from './snapshot';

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
    await db.transaction().execute(async work => {
      // Another server may be starting at the same moment.
      if (dialect === 'postgres') {
        await sql`select pg_advisory_xact_lock(0)`.execute(work);
      }
      await applyMigrations(work, migrations);
    });
  } catch (error) {
    // Nothing has changed, and a service that keeps restarting must not fill the disk.
    if (folder) rmSync(folder, { recursive: true });
    throw error;
  }
}
