import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { resolve } from 'node:path';
import { loosenBlobs } from '../media/looseBlobs';
import { openBlobs } from '../platform/blobs';
import { type Config, defaultConfig, SetupError } from '../platform/config';
import {
  type Context,
  joinContext,
  openContext,
  withContext,
} from '../platform/context';
import { writeMeta } from '../platform/database/meta';
import { migrate } from '../platform/database/migrate';
import { sqliteFile } from '../platform/database/open';
import {
  newSnapshotFolder,
  snapshot,
  SNAPSHOT_DAYS,
} from '../platform/database/snapshot';
import type { Db } from '../platform/database/tables';
import { secretPath, writeSecret } from '../platform/secrets';
import { DAY_MS } from '../platform/time';
import { transact } from '../platform/transaction';
import { deleteAccount } from './deletion';
import { purge } from './purge';
import {
  blobKeysOf,
  copyMedia,
  hasAccounts,
  replaceTables,
  type Store,
  type Tally,
  withTarget,
} from './transfer';

export interface Restored extends Tally {
  /** Where the data that was replaced lies, if there was any. */
  replaced: string | null;
}

const secretIn = (dataDir: string): string =>
  secretPath({ dataDir, secretFile: null });

/** No one who deleted their account comes back with a backup. */
async function repeatDeletions(staged: Context, old: Db): Promise<void> {
  const deleted = await old
    .selectFrom('users')
    .select(['id', 'created_at'])
    .where('deletion_requested_at', 'is not', null)
    .execute();
  await transact(staged, async tx => {
    for (const user of deleted) {
      // One who joined after this backup is noted too, for a later restore of a newer one.
      await tx.db
        .insertInto('users')
        .values(user)
        .onConflict(conflict => conflict.doNothing())
        .execute();
      await deleteAccount(tx, user.id);
    }
  });
}

/** Makes the backup's copy fit to serve, before anything real is touched. */
async function prepare(staged: Context, old: Db): Promise<void> {
  const { db } = staged;
  const check = sql<{ quick_check: string }>`pragma quick_check`;
  if ((await check.execute(db)).rows[0]?.quick_check !== 'ok') {
    throw new SetupError('The backup is damaged. Try an earlier one');
  }
  await repeatDeletions(staged, old);
  await db.deleteFrom('sessions').execute();
  // What lets someone in once may have done so since the backup.
  await db.deleteFrom('codes').execute();
  await db.deleteFrom('connect_codes').execute();
  await db.deleteFrom('invitations').where('kind', '=', 'signIn').execute();
  await writeMeta(db, 'epoch', randomUUID());

  // Newer media stays for as long as the snapshot that refers to it.
  const newer = await blobKeysOf(old);
  const loose = await old.selectFrom('loose_blobs').selectAll().execute();
  for (const { blob_key } of loose) newer.add(blob_key);
  for (const key of await blobKeysOf(db)) newer.delete(key);
  await loosenBlobs(db, [...newer], staged.now() + SNAPSHOT_DAYS * DAY_MS);
}

async function setAside(old: Store, config: Config): Promise<string | null> {
  if (!(await hasAccounts(old))) return null;
  const folder = newSnapshotFolder(config.dataDir, 'before-restore');
  await snapshot(old, sqliteFile(folder));
  const secret = secretPath(config);
  if (existsSync(secret)) copyFileSync(secret, secretIn(folder));
  return folder;
}

/** SQLite copies pages only into a file with pages of the same size. */
async function sharePageSize(from: Store, to: Store): Promise<boolean> {
  if (to.dialect !== 'sqlite') return false;
  const sizeIn = async ({ db }: Store): Promise<number | undefined> =>
    (await sql<{ page_size: number }>`pragma page_size`.execute(db)).rows[0]
      ?.page_size;
  return (await sizeIn(from)) === (await sizeIn(to));
}

/** In one transaction, and many times faster than row by row. It leaves no page of the old data. */
async function replacePages(fromDir: string, toDir: string): Promise<void> {
  const source = new Sqlite(sqliteFile(fromDir), { readonly: true });
  await source.backup(sqliteFile(toDir)).finally(() => source.close());
}

async function overwrite(
  config: Config,
  backup: string,
  target: Store,
): Promise<Restored> {
  await migrate(target, config.dataDir);
  // A snapshot from before an upgrade has neither media nor secret of its own.
  const secretFile = existsSync(secretIn(backup))
    ? secretIn(backup)
    : secretPath(config);
  const dataDir = newSnapshotFolder(config.dataDir, 'restoring');
  try {
    copyFileSync(sqliteFile(backup), sqliteFile(dataDir));
    const staging = { ...defaultConfig, dataDir, secretFile };
    return await withContext(openContext(staging), async staged => {
      await prepare(staged, target.db);
      const blobs = openBlobs({ dataDir: backup, s3Url: null });
      const tally = await copyMedia({ ...staged, blobs }, target.blobs);
      const replaced = await setAside(target, config);
      writeSecret(secretPath(config), readFileSync(secretFile, 'utf8'));
      if (await sharePageSize(staged, target)) {
        await replacePages(dataDir, config.dataDir);
      } else {
        await replaceTables(staged, target);
      }
      return { ...tally, replaced };
    });
  } finally {
    rmSync(dataDir, { recursive: true });
  }
}

/** Replaces an installation's data with a backup. If it is cut short, run it again. */
export async function restoreBackup(
  config: Config,
  backup: string,
): Promise<Restored> {
  if (
    !existsSync(sqliteFile(backup)) ||
    resolve(backup) === resolve(config.dataDir)
  ) {
    throw new SetupError(`${backup} is not a finished backup`);
  }
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const restored = await withTarget(config, target =>
    overwrite(config, backup, target),
  );
  await withContext(joinContext(config), purge);
  return restored;
}
