import { type FileHandle, open } from 'node:fs/promises';

/** Few large writes cost far less than one for each piece. */
const BATCH_BYTES = 512 * 1024;
/** Tiny pieces take far more memory than their bytes. */
const BATCH_PIECES = 64;
const SYNC_BYTES = 2 * 1024 * 1024;

/** Await each call, and leave its bytes unchanged: they are written later. */
export type Write = (bytes: Uint8Array, position: number) => Promise<void>;

export interface NewFileOptions {
  /**
   * Syncs a step at a time, for a file that will be stored. One sync of all of
   * it would hold up every commit to that disk, and so every message.
   */
  paced?: boolean;
}

/** Runs one step at a time behind the caller, who waits only for the step before. */
class Behind {
  last: Promise<void> = Promise.resolve();

  async start(step: () => Promise<void>): Promise<void> {
    await this.last;
    this.last = step();
    // Its failure is met by the next wait.
    this.last.catch(() => {});
  }
}

/** A disk that fills up takes a part, and fails only the next write. */
async function writeAll(
  handle: FileHandle,
  pieces: Uint8Array[],
  start: number,
  end: number,
): Promise<void> {
  const { bytesWritten } = await handle.writev(pieces, start);
  if (start + bytesWritten === end) return;
  const rest = Buffer.concat(pieces).subarray(bytesWritten);
  await writeAll(handle, [rest], start + bytesWritten, end);
}

/** Makes a file of what a job writes. The job goes on while the disk works. */
export async function withNewFile<T>(
  path: string,
  { paced }: NewFileOptions,
  job: (write: Write) => Promise<T>,
): Promise<T> {
  const handle = await open(path, 'w');
  const writes = new Behind();
  const syncs = new Behind();
  let batch = { pieces: [] as Uint8Array[], start: 0, end: 0 };
  let unsynced = 0;

  function flush(next: number): Promise<void> {
    const { pieces, start, end } = batch;
    batch = { pieces: [], start: next, end: next };
    return writes.start(async () => {
      await writeAll(handle, pieces, start, end);
      unsynced += end - start;
      if (!paced || unsynced < SYNC_BYTES) return;
      unsynced = 0;
      await syncs.start(() => handle.datasync());
    });
  }

  try {
    const result = await job(async (bytes, position) => {
      if (position !== batch.end) await flush(position);
      batch.pieces.push(bytes);
      batch.end += bytes.length;
      const { pieces, start, end } = batch;
      if (end - start >= BATCH_BYTES || pieces.length === BATCH_PIECES) {
        await flush(end);
      }
    });
    await flush(0);
    await writes.last;
    await syncs.last;
    return result;
  } finally {
    await handle.close();
  }
}
