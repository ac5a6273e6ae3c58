import { statfs } from 'node:fs/promises';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';

const DISK_CHECK_BYTES = 8 * 1024 * 1024;

/** What is left of a user's quota. An unfinished resumable upload counts in full. */
export async function quotaLeft(ctx: Context, userId: string): Promise<number> {
  const { stored, promised } = await ctx.db
    .selectNoFrom(eb => [
      eb
        .selectFrom('attachments')
        .select(({ fn }) => fn.sum<number>('size_bytes').as('bytes'))
        .where('owner_id', '=', userId)
        .as('stored'),
      eb
        .selectFrom('resumables')
        .select(({ fn }) => fn.sum<number>('size_bytes').as('bytes'))
        .where('owner_id', '=', userId)
        .where('attachment_id', 'is', null)
        .as('promised'),
    ])
    .executeTakeFirstOrThrow();
  return ctx.config.quotaBytes - (stored ?? 0) - (promised ?? 0);
}

/** Call it in the transaction that stores the bytes' row, so that two uploads cannot share the last room. */
export async function takeFromQuota(
  tx: Transaction,
  userId: string,
  bytes: number,
): Promise<void> {
  await lockKey(tx, `quota:${userId}`);
  if (bytes > (await quotaLeft(tx, userId))) {
    throw new Refusal('quota_exceeded');
  }
}

export async function freeBytes({ blobs, config }: Context): Promise<number> {
  const { bavail, bsize } = await statfs(blobs.scratchDir).catch(() =>
    statfs(config.dataDir),
  );
  return bavail * bsize;
}

/** Uploads leave the host's reserve free, so that messages can still be stored. */
export async function requireDiskRoom(ctx: Context, bytes = 0): Promise<void> {
  if ((await freeBytes(ctx)) - bytes < ctx.config.reserveBytes) {
    throw new Refusal('storage_full');
  }
}

/** Passes bytes on until there are too many, for the upload, the quota or the disk. */
export async function* metered(
  ctx: Context,
  source: AsyncIterable<Uint8Array>,
  limit: number,
  quota = Infinity,
): AsyncGenerator<Uint8Array> {
  let total = 0;
  let nextCheck = 0;
  for await (const chunk of source) {
    total += chunk.length;
    if (total > limit) throw new Refusal('upload_too_large');
    if (total > quota) throw new Refusal('quota_exceeded');
    if (total > nextCheck) {
      nextCheck = total + DISK_CHECK_BYTES;
      await requireDiskRoom(ctx, chunk.length);
    }
    yield chunk;
  }
}
