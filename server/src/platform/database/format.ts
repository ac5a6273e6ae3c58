import { sql } from 'kysely';
import { SetupError } from '../config';
import { toFormat1 } from './format1';
import { toFormat2 } from './format2';
import type { AnyDb } from './tables/define';

export type Migration = (db: AnyDb) => Promise<void>;

/** The data's format is the number of these that have run. Only ever append. */
export const MIGRATIONS: Migration[] = [toFormat1, toFormat2];

/** 0 for an empty database. Refuses data that a newer Kith has written. */
export async function formatOf(
  db: AnyDb,
  migrations = MIGRATIONS,
): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(table => table.name === 'format')) return 0;
  const row = await db.selectFrom('format').selectAll().executeTakeFirst();
  const { version } = row as { version: number };
  if (version > migrations.length) {
    throw new SetupError(
      `This data has format ${version}, from a newer Kith; this one reads up to ${migrations.length}. Upgrade Kith, or restore a backup`,
    );
  }
  return version;
}

/** Like `formatOf`, but it refuses an empty database too. */
export async function requireData(db: AnyDb): Promise<number> {
  const format = await formatOf(db);
  if (format > 0) return format;
  throw new SetupError(
    'There is no Kith data in this database. Run "kith serve" first',
  );
}

export async function requireCurrentFormat(db: AnyDb): Promise<void> {
  const format = await requireData(db);
  if (format === MIGRATIONS.length) return;
  throw new SetupError(
    `This data has format ${format}, from an older Kith. Restart the server with this version, which upgrades it, or use the older command`,
  );
}

/** Runs those of the migrations that the data has not had. Call it in a transaction. */
export async function applyMigrations(
  tx: AnyDb,
  migrations: Migration[],
): Promise<void> {
  const format = await formatOf(tx, migrations);
  for (const step of migrations.slice(format)) await step(tx);
  await sql`create table if not exists format (version integer not null)`.execute(
    tx,
  );
  await tx.deleteFrom('format').execute();
  await tx
    .insertInto('format')
    .values({ version: migrations.length })
    .execute();
}
