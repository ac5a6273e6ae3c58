import { CustomSource, StreamTarget, type StreamTargetChunk } from 'mediabunny';
import { fstatSync, readSync, writeSync } from 'node:fs';

// A recording is copied a packet at a time. On a thread of its own, blocking
// calls do that several times faster than the library's file classes, and they
// leave Node's shared I/O threads to the rest of the server.

export const sourceOf = (fd: number): CustomSource =>
  new CustomSource({
    maxCacheSize: 256 * 1024,
    getSize: () => fstatSync(fd).size,
    read(start, end) {
      const bytes = Buffer.allocUnsafeSlow(end - start);
      return bytes.subarray(0, readSync(fd, bytes, 0, bytes.length, start));
    },
  });

export const targetOf = (fd: number): StreamTarget =>
  new StreamTarget(
    new WritableStream<StreamTargetChunk>({
      write({ data, position }) {
        for (let done = 0; done < data.length;) {
          done += writeSync(
            fd,
            data,
            done,
            data.length - done,
            position + done,
          );
        }
      },
    }),
  );
