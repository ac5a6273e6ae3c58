import { CustomSource, StreamTarget, type StreamTargetChunk } from 'mediabunny';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import type { Write } from '../../platform/blobs/newFile';
import type { Content } from './task';

// A recording is read a packet at a time. On a thread of its own, blocking
// calls do that several times faster than the library's file source.

/** Open files, read as if they were joined. */
function contentOf(fds: number[]): Content {
  let size = 0;
  const pieces = fds.map(fd => ({
    fd,
    from: size,
    to: (size += fstatSync(fd).size),
  }));
  return {
    size,
    read(start, end) {
      const bytes = Buffer.allocUnsafeSlow(end - start);
      let filled = 0;
      for (const { fd, from, to } of pieces) {
        const at = start + filled;
        const length = Math.min(to, end) - at;
        if (length <= 0) continue;
        if (readSync(fd, bytes, filled, length, at - from) < length) {
          throw new Error('A file became shorter');
        }
        filled += length;
      }
      return bytes.subarray(0, filled);
    },
  };
}

export async function withContent<T>(
  files: string[],
  job: (content: Content) => Promise<T>,
): Promise<T> {
  const fds: number[] = [];
  try {
    for (const file of files) fds.push(openSync(file, 'r'));
    return await job(contentOf(fds));
  } finally {
    for (const fd of fds) closeSync(fd);
  }
}

/** The library's cache joins reads that overlap, by copying both, so it is slow unless it reads ahead. */
const EXACT = { maxCacheSize: 0 };
const AHEAD = { maxCacheSize: 2 ** 20, prefetchProfile: 'fileSystem' } as const;

/** Read `ahead` only where packets cannot be scattered: each keeps all that was read with it in memory. */
export const sourceOf = (
  { size, read }: Content,
  { ahead }: { ahead: boolean },
): CustomSource =>
  new CustomSource({ ...(ahead ? AHEAD : EXACT), getSize: () => size, read });

export const targetOf = (write: Write): StreamTarget =>
  new StreamTarget(
    new WritableStream<StreamTargetChunk>({
      write: ({ data, position }) => write(data, position),
    }),
  );
