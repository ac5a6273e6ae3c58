import type { Context } from '../../platform/context';
import { scrubPostgres } from './postgres';
import { scrubSqlite } from './sqlite';

/** Removes what is left of erased rows from the database's files. `stop` ends it early. */
export async function scrubFiles(
  ctx: Context,
  stop?: AbortSignal,
): Promise<void> {
  if (ctx.dialect === 'postgres') await scrubPostgres(ctx, stop);
  else if (ctx.file) await scrubSqlite(ctx.db, ctx.file, stop);
}
