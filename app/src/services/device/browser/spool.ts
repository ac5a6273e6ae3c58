import { uuid } from '../random';
import { databaseOf } from './database';

const STORE = 'pieces';
const IN_MEMORY_BYTES = 4 * 1024 * 1024;
/** No file is in the making for this long, so its page was closed. */
const ABANDONED_MS = 6 * 3_600_000;

const using = databaseOf('kith-pieces', STORE);

/** A Blob that is read back from IndexedDB lies on disk. */
const onDisk = (piece: Blob, key: IDBValidKey): Promise<Blob> =>
  using(async db => db.get(STORE, await db.put(STORE, piece, key))).catch(
    // WebKit's private mode stores no Blob, and a full disk takes none.
    () => piece,
  );

/** Lends a Blob of what `fill` appends. Memory does not grow with it. */
export async function withSpool<T>(
  fill: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  work: (whole: Blob) => Promise<T>,
  type?: string,
): Promise<T> {
  const name = [Date.now(), uuid()];
  const pieces: BlobPart[] = [];
  let size = 0;
  try {
    await fill(async bytes => {
      const fits = (size += bytes.length) <= IN_MEMORY_BYTES;
      const key = [...name, pieces.length];
      // Each Blob costs the page a call to another process.
      pieces.push(
        fits
          ? bytes.slice()
          : await onDisk(new Blob([bytes as Uint8Array<ArrayBuffer>]), key),
      );
    });
    return await work(new Blob(pieces, { type }));
  } finally {
    if (size > IN_MEMORY_BYTES) {
      const own = IDBKeyRange.bound(name, [...name, Infinity]);
      await using(db => db.delete(STORE, own));
    }
  }
}

/** Removes what closed pages left, or with no age, all. */
export const clearSpools = (olderThanMs = ABANDONED_MS): Promise<void> =>
  using(db =>
    db.delete(STORE, IDBKeyRange.upperBound([Date.now() - olderThanMs + 1])),
  );
