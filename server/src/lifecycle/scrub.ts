import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { tableNames } from '../platform/database/copy';
import { readMeta } from '../platform/database/meta';

/** A rewrite locks its table, which up to this size takes a few seconds. */
const REWRITE_BYTES = 256 * 1024 ** 2;

async function scrubSqlite({ db }: Context): Promise<void> {
  // secure_delete misses the copies that a page split leaves behind.
  await sql`vacuum`.execute(db);
  const { rows } = await sql<{
    busy: number;
  }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy) throw new Error('A reader kept the WAL from emptying');
}

const scrubPostgres = (ctx: Context): Promise<void> =>
  ctx.db.connection().execute(async db => {
    // Behind a long reader, such as a backup, all other queries would queue too.
    await sql`set lock_timeout = '2s'`.execute(db);
    try {
      for (const table of await tableNames({ ...ctx, db })) {
        const { rows } = await sql<{ small: boolean }>`
          select pg_total_relation_size(${table}) < ${REWRITE_BYTES} as small
        `.execute(db);
        const full = sql.lit(Boolean(rows[0]?.small));
        await sql`vacuum (full ${full}) ${sql.table(table)}`.execute(db);
      }
    } finally {
      await sql`reset lock_timeout`.execute(db);
    }
  });

/** Removes erased rows from the database's files, if an erasure has asked for it. */
export async function scrubFiles(ctx: Context): Promise<void> {
  const request = await readMeta(ctx.db, 'scrub');
  if (!request) return;
  await (ctx.dialect === 'sqlite' ? scrubSqlite : scrubPostgres)(ctx);
  // A request that came meanwhile has another value, and stays.
  await ctx.db
    .deleteFrom('meta')
    .where('name', '=', 'scrub')
    .where('value', '=', request)
    .execute();
}
