import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type Blobs, IO_BYTES } from './blobs';

/** Lends a folder of its own to a job, and clears it away however the job ends. */
export async function withScratch<T>(
  { scratchDir }: Blobs,
  job: (folder: string) => Promise<T>,
): Promise<T> {
  const folder = join(scratchDir, randomUUID());
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    return await job(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Answers how many bytes it wrote. */
export async function writeTo(
  file: string,
  source: AsyncIterable<Uint8Array>,
): Promise<number> {
  const target = createWriteStream(file, { highWaterMark: IO_BYTES });
  await pipeline(source, target);
  return target.bytesWritten;
}

/** Clears what a crash left behind. */
export async function clearScratch(
  { scratchDir }: Blobs,
  untouchedSince: number,
): Promise<void> {
  for (const name of await readdir(scratchDir).catch(() => [])) {
    const folder = join(scratchDir, name);
    const stats = await stat(folder).catch(() => null);
    if (stats && stats.mtimeMs < untouchedSince) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
