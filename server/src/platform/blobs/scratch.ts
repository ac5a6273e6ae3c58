import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Blobs } from './blobs';
import { unlessMissing } from './folder';
import { type NewFileOptions, withNewFile } from './newFile';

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
export const writeTo = (
  file: string,
  source: AsyncIterable<Uint8Array>,
  options: NewFileOptions = {},
): Promise<number> =>
  withNewFile(file, options, async write => {
    let size = 0;
    for await (const chunk of source) {
      await write(chunk, size);
      size += chunk.length;
    }
    return size;
  });

export async function sizeOf(files: string[]): Promise<number> {
  const all = await Promise.all(files.map(file => stat(file)));
  return all.reduce((sum, { size }) => sum + size, 0);
}

/** Clears what a crash left behind. */
export async function clearScratch(
  { scratchDir }: Blobs,
  untouchedSince: number,
): Promise<void> {
  for (const name of (await readdir(scratchDir).catch(unlessMissing)) ?? []) {
    const folder = join(scratchDir, name);
    const stats = await stat(folder).catch(unlessMissing);
    if (stats && stats.mtimeMs < untouchedSince) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
