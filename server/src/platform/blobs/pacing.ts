import { type FileHandle, open } from 'node:fs/promises';

const STEP_BYTES = 2 * 1024 * 1024;

export interface PacedFile {
  handle: FileHandle;
  /** Await it after each write. */
  wrote(bytes: number): Promise<void>;
}

/**
 * Lends a new file that is synced a step at a time while it is written. One
 * sync of all of it would hold up every commit to that disk, and so every message.
 */
export async function withPacedFile<T>(
  path: string,
  job: (file: PacedFile) => Promise<T>,
): Promise<T> {
  const handle = await open(path, 'w+');
  let unsynced = 0;
  let step = Promise.resolve();
  async function wrote(bytes: number): Promise<void> {
    unsynced += bytes;
    if (unsynced < STEP_BYTES) return;
    unsynced = 0;
    await step;
    step = handle.datasync();
    // Its failure is met by the next wait.
    step.catch(() => {});
  }
  try {
    const result = await job({ handle, wrote });
    await step;
    return result;
  } finally {
    await handle.close();
  }
}
