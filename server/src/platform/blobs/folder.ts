import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Blobs } from './blobs';

const SCRATCH = 'incoming';
/** Few large reads cost far less than many of Node's small default. */
const READ_BYTES = 512 * 1024;

async function sync(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function unlessMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Blobs as files, spread over subfolders by the start of their keys. */
export function folderBlobs(root: string): Blobs {
  const pathOf = (key: string): string => join(root, key.slice(0, 2), key);
  return {
    // On the same disk, so that storing a file is a rename.
    scratchDir: join(root, SCRATCH),
    async put(key, file, options) {
      const path = pathOf(key);
      const shelf = dirname(path);
      const durable = !options?.expendable;
      if (durable) await sync(file);
      if (await mkdir(shelf, { recursive: true, mode: 0o700 })) {
        await sync(root);
      }
      await rename(file, path);
      if (durable) await sync(shelf);
    },
    async read(key, range) {
      const handle = await open(pathOf(key)).catch(unlessMissing);
      return (
        handle?.createReadStream({ ...range, highWaterMark: READ_BYTES }) ??
        null
      );
    },
    pathOf,
    remove: key => rm(pathOf(key), { force: true }),
    async *keys() {
      for (const shelf of (await readdir(root).catch(unlessMissing)) ?? []) {
        if (shelf.length === 2) yield* await readdir(join(root, shelf));
      }
    },
    async close() {},
  };
}
