import { sql } from 'kysely';
import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { copyTables, type Side } from './copy';
import { applyMigrations, formatOf, MIGRATIONS } from './format';
import { openSqlite } from './open';

/** Copies made before an upgrade or a restore hold what users delete later, so they expire. */
export const SNAPSHOT_DAYS = 7;

const snapshotsIn = (dataDir: string): string => join(dataDir, 'snapshots');

/** A new folder that the purge will clear away. */
export function newSnapshotFolder(dataDir: string, reason: string): string {
  const time = new Date().toISOString().replace(/[-:.]/g, '');
  const folder = join(snapshotsIn(dataDir), `${reason}-${time}`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export async function clearSnapshots(
  dataDir: string,
  olderThan: number,
): Promise<void> {
  const parent = snapshotsIn(dataDir);
  for (const name of existsSync(parent) ? readdirSync(parent) : []) {
    const path = join(parent, name);
    if (statSync(path).mtimeMs < olderThan) await rm(path, { recursive: true });
  }
}

/** Writes either database, as it is at one moment, to a new SQLite file. Writers go on. */
export async function snapshot(
  { db, dialect }: Side,
  file: string,
  migrations = MIGRATIONS,
): Promise<void> {
  if (dialect === 'sqlite') {
    await sql`vacuum into ${file}`.execute(db);
    return;
  }
  const copy = openSqlite(file);
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(source =>
      copy.db.transaction().execute(async tx => {
        const format = await formatOf(source, migrations);
        await applyMigrations(tx, migrations.slice(0, format));
        await copyTables({ db: source, dialect }, { ...copy, db: tx });
      }),
    )
    .finally(() => copy.close());
}
