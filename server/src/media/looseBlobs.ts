import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import type { Transaction } from '../platform/transaction';

const BATCH = 500;

/** Has these blobs removed after a time, unless `keepBlobs` comes first. */
export async function loosenBlobs(
  db: Db,
  keys: string[],
  expiresAt: number,
): Promise<void> {
  for (let from = 0; from < keys.length; from += BATCH) {
    const batch = keys.slice(from, from + BATCH);
    await db
      .insertInto('loose_blobs')
      .values(batch.map(key => ({ blob_key: key, expires_at: expiresAt })))
      .onConflict(conflict =>
        conflict.column('blob_key').doUpdateSet({ expires_at: expiresAt }),
      )
      .execute();
  }
}

/** Call it in the transaction that stores their owner. */
export async function keepBlobs(db: Db, keys: string[]): Promise<void> {
  await db.deleteFrom('loose_blobs').where('blob_key', 'in', keys).execute();
}

/** Removes blobs once their owner's deletion is stored. What that misses is left to the sweep. */
export async function discardBlobs(
  tx: Transaction,
  keys: string[],
): Promise<void> {
  await loosenBlobs(tx.db, keys, 0);
  tx.afterCommit({ kind: 'blobsDiscarded', keys });
}

export async function removeLooseBlobs(ctx: Context): Promise<void> {
  for (;;) {
    const due = await ctx.db
      .selectFrom('loose_blobs')
      .select('blob_key')
      .where('expires_at', '<=', ctx.now())
      .limit(BATCH)
      .execute();
    if (due.length === 0) return;
    const keys = due.map(row => row.blob_key);
    for (const key of keys) await ctx.blobs.remove(key);
    await keepBlobs(ctx.db, keys);
  }
}
