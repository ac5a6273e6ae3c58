import { sql } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../config';
import type { Database } from './open';
import { createTables } from './tables';
import type { AnyDb } from './tables/define';

export type Migration = (db: AnyDb) => Promise<void>;

/** The data's format is the number of these that have run. Only ever append. */
export const MIGRATIONS: Migration[] = [createTables];

export const snapshotFolder = (dataDir: string): string =>
  join(dataDir, 'snapshots');

async function formatOf(db: AnyDb): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(table => table.name === 'format')) return 0;
  const row = await db.selectFrom('format').selectAll().executeTakeFirst();
  return (row as { version: number }).version;
}

/**
 * Brings the data up to date in one transaction. A SQLite file is copied first;
 * the purge clears the copy away. Kysely's own migrator uses no transaction there.
 */
export async function migrate(
  { db, dialect }: Pick<Database, 'db' | 'dialect'>,
  dataDir: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const format = await formatOf(db);
  if (format > migrations.length) {
    throw new SetupError(
      `This data has format ${format}, from a newer Kith; this one reads up to ${migrations.length}. Upgrade Kith, or restore a backup`,
    );
  }
  if (format === migrations.length) return;
  if (format > 0 && dialect === 'sqlite') {
    const folder = snapshotFolder(dataDir);
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    const file = join(folder, `format-${format}-${Date.now()}.sqlite`);
    await sql`vacuum into ${file}`.execute(db);
  }
  await db.transaction().execute(async (work: AnyDb) => {
    // Another server may be starting at the same moment.
    if (dialect === 'postgres') {
      await sql`select pg_advisory_xact_lock(0)`.execute(work);
    }
    for (const step of migrations.slice(await formatOf(work))) await step(work);
    await sql`create table if not exists format (version integer not null)`.execute(
      work,
    );
    await work.deleteFrom('format').execute();
    await work
      .insertInto('format')
      .values({ version: migrations.length })
      .execute();
  });
}
