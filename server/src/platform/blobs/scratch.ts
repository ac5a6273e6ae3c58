import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Blobs } from './blobs';
import { withPacedFile } from './pacing';

/** Enough that a socket is still read while the last write is under way. */
const WRITE_BUFFER_BYTES = 2 * 1024 * 1024;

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
  const target = createWriteStream(file, { highWaterMark: WRITE_BUFFER_BYTES });
  await pipeline(source, target);
  return target.bytesWritten;
}

/** For a file that will be stored as it is, whose sync then has little left to do. */
export const writePaced = (
  file: string,
  source: AsyncIterable<Uint8Array>,
): Promise<number> =>
  withPacedFile(file, ({ wrote }) =>
    writeTo(
      file,
      (async function* () {
        for await (const chunk of source) {
          yield chunk;
          await wrote(chunk.length);
        }
      })(),
    ),
  );

export async function sizeOf(files: string[]): Promise<number> {
  const all = await Promise.all(files.map(file => stat(file)));
  return all.reduce((sum, { size }) => sum + size, 0);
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
