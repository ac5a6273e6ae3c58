import { join } from 'node:path';
import type { Config } from '../config';
import type { Blobs } from './blobs';
import { folderBlobs } from './folder';
import { s3Blobs } from './s3';
import { withScratch, writeTo } from './scratch';

export type { Blobs };

export function openBlobs({
  dataDir,
  s3Url,
}: Pick<Config, 'dataDir' | 's3Url'>): Blobs {
  return s3Url
    ? s3Blobs(s3Url, join(dataDir, 'incoming'))
    : folderBlobs(join(dataDir, 'media'));
}

/** Copies every blob, and answers how many. One that is removed meanwhile is left out. */
export async function copyBlobs(from: Blobs, to: Blobs): Promise<number> {
  let copied = 0;
  await withScratch(to, async folder => {
    const file = join(folder, 'copy');
    for await (const key of from.keys()) {
      const bytes = await from.read(key);
      if (!bytes) continue;
      await writeTo(file, bytes, { paced: true });
      await to.put(key, file);
      copied++;
    }
  });
  return copied;
}
