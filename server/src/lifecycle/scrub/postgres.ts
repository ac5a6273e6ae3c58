import { sql } from 'kysely';
import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../platform/context';
import { tableNames } from '../../platform/database/copy';
import type { Db } from '../../platform/database/tables';

/** A rewrite locks its table, so only those up to this size get one. */
const REWRITE_BYTES = 16 * 1024 ** 2;
const TRIES = 20;
const RETRY_MS = 25;

async function storageOf(
  db: Db,
  table: string,
): Promise<{ file: number; bytes: number; empty: boolean }> {
  const { rows } = await sql<never>`
    select pg_relation_filenode(${table}) as file,
      pg_total_relation_size(${table}) as bytes,
      pg_relation_size(${table}) = 0 as empty
  `.execute(db);
  return rows[0] as never;
}

/** It never waits for the lock, as all other queries would queue behind it. */
async function rewrite(db: Db, table: string, file: number): Promise<boolean> {
  for (let tries = 0; tries < TRIES; tries++) {
    await sql`vacuum (full, skip_locked) ${sql.table(table)}`.execute(db);
    if ((await storageOf(db, table)).file !== file) return true;
    await pause(RETRY_MS);
  }
  return false;
}

export async function scrubPostgres(
  ctx: Context,
  stop?: AbortSignal,
): Promise<void> {
  const { db } = ctx;
  for (const table of await tableNames(ctx)) {
    if (stop?.aborted) return;
    const { file, bytes, empty } = await storageOf(db, table);
    if (empty) continue;
    if (bytes <= REWRITE_BYTES && (await rewrite(db, table, file))) continue;
    await sql`vacuum (skip_locked) ${sql.table(table)}`.execute(db);
  }
}
