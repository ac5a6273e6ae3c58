import { LRUCache } from 'lru-cache';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withScratch, writeTo } from '../platform/blobs/scratch';
import type { Context } from '../platform/context';
import type { AttachmentRow } from '../platform/database/tables/media';
import { found } from '../platform/refusal';
import type { Decoder } from './decoding/decoder';
import type { Scaling } from './decoding/task';

/** The caller checks that the user may see the photo. */
export type ScaledPhotos = (
  userId: string,
  photo: AttachmentRow,
  scaling: Scaling,
) => Promise<Buffer>;

const RECENT_BYTES = 16 * 1024 * 1024;

/** Made when asked for and never stored. The latest stay in memory, since a group looks at the same ones. */
export function scaledPhotos(
  { blobs }: Context,
  decode: Decoder,
): ScaledPhotos {
  const recent = new LRUCache<string, Buffer>({
    maxSize: RECENT_BYTES,
    sizeCalculation: bytes => bytes.length,
  });

  const make: ScaledPhotos = (userId, { id, mime }, scaling) =>
    withScratch(blobs, async folder => {
      const source = blobs.pathOf?.(id) ?? join(folder, 'source');
      if (!blobs.pathOf) await writeTo(source, found(await blobs.read(id)));
      const target = join(folder, 'target');
      await decode(userId, {
        kind: 'photo',
        mime,
        sources: [source],
        target,
        thumbnail: target,
        scaling,
      });
      return readFile(target);
    });

  return async (userId, photo, scaling) => {
    const key = `${photo.id} ${scaling.side} ${scaling.crop}`;
    const bytes = recent.get(key) ?? (await make(userId, photo, scaling));
    recent.set(key, bytes);
    return bytes;
  };
}
