import { UPLOAD_BYTES } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { sizeOf, withScratch, writeTo } from '../platform/blobs/scratch';
import type { Context } from '../platform/context';
import type { ResumableRow } from '../platform/database/tables/media';
import { found, Refusal } from '../platform/refusal';
import { DAY_MS } from '../platform/time';
import { transact, type Transaction } from '../platform/transaction';
import type { Sources } from './decoding/task';
import { discardBlobs, loosenBlobs } from './looseBlobs';
import type { Offer } from './offer';
import type { Arrival } from './pipeline';
import { metered, requireDiskRoom, takeFromQuota } from './room';

// Each request's bytes become one blob, and the database says which belong
// together, so that any server can take up an upload where another left it.

/** A phone sends the largest video in about 100. */
const MAX_OPEN_PARTS = 200;

export async function createResumable(
  ctx: Context,
  id: string,
  { ownerId, kind, fileName }: Offer,
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes > UPLOAD_BYTES[kind]) throw new Refusal('upload_too_large');
  await requireDiskRoom(ctx, sizeBytes);
  await transact(ctx, async tx => {
    await takeFromQuota(tx, ownerId, sizeBytes);
    await tx.db
      .insertInto('resumables')
      .values({
        id,
        owner_id: ownerId,
        kind,
        file_name: fileName,
        size_bytes: sizeBytes,
        received_bytes: 0,
        attachment_id: null,
        expires_at: tx.now() + DAY_MS,
      })
      .execute();
  });
}

export async function requireResumable(
  ctx: Context,
  id: string,
  ownerId?: string,
): Promise<ResumableRow> {
  let query = ctx.db
    .selectFrom('resumables')
    .selectAll()
    .where('id', '=', id)
    .where('expires_at', '>', ctx.now());
  if (ownerId) query = query.where('owner_id', '=', ownerId);
  return found(await query.executeTakeFirst());
}

/** Answers the new offset. Of two requests for one offset, the first to end counts. */
export function appendPart(
  ctx: Context,
  upload: ResumableRow,
  start: number,
  bytes: AsyncIterable<Uint8Array>,
): Promise<number> {
  return withScratch(ctx.blobs, async folder => {
    const file = join(folder, 'part');
    const rest = upload.size_bytes - start;
    const size = await writeTo(file, metered(ctx, bytes, rest));
    if (size === 0) return start;
    // Keys that start alike share a folder.
    const key = `${upload.id}.${randomUUID()}.part`;
    await loosenBlobs(ctx.db, [key], upload.expires_at);
    // The sender still has it, and a part that is lost only starts the upload afresh.
    await ctx.blobs.put(key, file, { expendable: true });
    const counted = await transact(ctx, async ({ db }) => {
      const { numUpdatedRows } = await db
        .updateTable('resumables')
        .set({ received_bytes: start + size })
        .where('id', '=', upload.id)
        .where('received_bytes', '=', start)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) return false;
      const part = { resumable_id: upload.id, start, blob_key: key };
      await db.insertInto('resumable_parts').values(part).execute();
      return true;
    });
    if (counted) return start + size;
    await ctx.blobs.remove(key);
    throw new Refusal('upload_conflict');
  });
}

async function* bytesOfParts(
  { blobs }: Context,
  keys: string[],
  size: number,
): AsyncGenerator<Uint8Array> {
  let total = 0;
  for (const key of keys) {
    const bytes = found(await blobs.read(key));
    for await (const chunk of bytes as AsyncIterable<Uint8Array>) {
      total += chunk.length;
      yield chunk;
    }
  }
  if (total !== size) throw new Refusal('not_found');
}

async function filesOfParts(
  { blobs: { pathOf } }: Context,
  keys: string[],
  size: number,
): Promise<Sources | undefined> {
  if (!pathOf || keys.length > MAX_OPEN_PARTS) return undefined;
  const [first, ...rest] = keys.map(pathOf);
  if (!first) return undefined;
  const files: Sources = [first, ...rest];
  return (await sizeOf(files).catch(() => 0)) === size ? files : undefined;
}

/** Its bytes fail if parts are missing, as after a power cut or when the upload is cancelled meanwhile. */
export async function arrivalOf(
  ctx: Context,
  { id, size_bytes }: ResumableRow,
): Promise<Arrival> {
  const parts = await ctx.db
    .selectFrom('resumable_parts')
    .select('blob_key')
    .where('resumable_id', '=', id)
    .orderBy('start')
    .execute();
  const keys = parts.map(part => part.blob_key);
  return {
    bytes: bytesOfParts(ctx, keys, size_bytes),
    files: await filesOfParts(ctx, keys, size_bytes),
  };
}

export async function dropParts(tx: Transaction, id: string): Promise<void> {
  const parts = await tx.db
    .deleteFrom('resumable_parts')
    .where('resumable_id', '=', id)
    .returning('blob_key')
    .execute();
  const keys = parts.map(part => part.blob_key);
  await discardBlobs(tx, keys);
}

export const dropResumable = (ctx: Context, id: string): Promise<void> =>
  transact(ctx, async tx => {
    await dropParts(tx, id);
    await tx.db.deleteFrom('resumables').where('id', '=', id).execute();
  });
