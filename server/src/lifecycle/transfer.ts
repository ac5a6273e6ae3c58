// What backing up, restoring and moving have in common.
import { sql } from 'kysely';
import { thumbnailKey } from '../media/attachments';
import { type Blobs, copyBlobs, openBlobs } from '../platform/blobs';
import { type Config, SetupError } from '../platform/config';
import { copyTables } from '../platform/database/copy';
import { type Database, openDatabase } from '../platform/database/open';
import type { Db } from '../platform/database/tables';
import {
  IN_USE,
  lockDataFolder,
  requireIdleSqlite,
} from '../platform/folderLock';
import { openLog } from '../platform/log';

export type Store = Pick<Database, 'db' | 'dialect'> & { blobs: Blobs };

export interface Tally {
  users: number;
  messages: number;
  files: number;
  /** Files that the database names and that were not there to copy. */
  missing: number;
}

/** The keys of all blobs that a database refers to. */
export async function blobKeysOf(db: Db): Promise<Set<string>> {
  const parts = await db.selectFrom('resumable_parts').selectAll().execute();
  const keys = new Set(parts.map(part => part.blob_key));
  const attachments = await db
    .selectFrom('attachments')
    .select(eb => ['id', eb('placeholder', 'is not', null).as('has_thumbnail')])
    .execute();
  for (const { id, has_thumbnail } of attachments) {
    keys.add(id);
    if (has_thumbnail) keys.add(thumbnailKey(id));
  }
  return keys;
}

/** Copies the blobs that `from`'s database refers to and `to` lacks. */
export async function copyMedia(from: Store, to: Blobs): Promise<Tally> {
  const wanted = await blobKeysOf(from.db);
  const total = wanted.size;
  for await (const key of to.keys()) wanted.delete(key);
  async function* keys(): AsyncGenerator<string> {
    yield* wanted;
  }
  const missing = wanted.size - (await copyBlobs({ ...from.blobs, keys }, to));
  const { rows } = await sql<Pick<Tally, 'users' | 'messages'>>`select
    (select count(*) from users where deletion_requested_at is null) as users,
    (select count(*) from messages) as messages`.execute(from.db);
  return { users: 0, messages: 0, ...rows[0], files: total - missing, missing };
}

export const hasAccounts = async ({ db }: Store): Promise<boolean> =>
  (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;

/** All of it or none. */
export const replaceTables = (from: Store, to: Store): Promise<void> =>
  to.db.transaction().execute(db => copyTables(from, { ...to, db }));

/** A server asks its database every few seconds, so it always holds a link. */
async function requireIdlePostgres(db: Db): Promise<void> {
  const { rows } = await sql`select pid from pg_stat_activity
    where datname = current_database() and usename = current_user
      and backend_type = 'client backend' and pid != pg_backend_pid()`.execute(
    db,
  );
  if (rows.length > 0) throw new SetupError(IN_USE);
}

/** Lends the data as it is: of any format, or empty. It needs no secret. */
export async function withStore<T>(
  config: Config,
  job: (store: Store) => Promise<T>,
): Promise<T> {
  const database = openDatabase(config, openLog(config.logLevel));
  const blobs = openBlobs(config);
  try {
    return await job({ ...database, blobs });
  } finally {
    await blobs.close();
    await database.close();
  }
}

/** Lends the data that is to be overwritten, while no server has it. */
export async function withTarget<T>(
  config: Config,
  job: (target: Store) => Promise<T>,
): Promise<T> {
  if (!config.databaseUrl) requireIdleSqlite(config.dataDir);
  const unlock = lockDataFolder(config.dataDir);
  return withStore(config, async target => {
    if (config.databaseUrl) await requireIdlePostgres(target.db);
    return job(target);
  }).finally(unlock);
}
