import { stretchesOf, type Write } from '../../../utils/media/overwrites';
import type { PickedFile } from '../pickedFile';
import { holdBlob } from './heldBlobs';
import { withSpool } from './spool';

type WriteAt = (bytes: Uint8Array, position: number) => Promise<void>;

/** A new file of what the job writes, in any order, with memory that does not grow with it. */
export function writeBlob(
  { name, mime }: Pick<PickedFile, 'name' | 'mime'>,
  job: (write: WriteAt) => Promise<void>,
): Promise<PickedFile> {
  const writes: Write[] = [];
  return new Promise((resolve, reject) => {
    withSpool(
      append =>
        job((bytes, position) => {
          writes.push({ position, length: bytes.length });
          return append(bytes);
        }),
      // The spool lasts until the file is released.
      log =>
        new Promise<void>(released => {
          const parts = stretchesOf(writes).map(({ from, length }) =>
            from === null
              ? new Uint8Array(length)
              : log.slice(from, from + length),
          );
          resolve(holdBlob(new Blob(parts, { type: mime }), name, released));
        }),
    ).catch(reject);
  });
}
