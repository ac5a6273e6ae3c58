import { FailureError } from '../failure';
import { downloadRefusal, type MediaFile } from '../media/mediaFile';
import { databaseOf } from './browser/database';
import { clearSpools, withSpool } from './browser/spool';
import type * as Phone from './mediaStore';
import { UNKNOWN_MIME } from './pickedFile';
import { serverAccess } from './serverAccess';

const FILES = 'files';
/** Apart from the files, so that a use does not write one again. */
const ENTRIES = 'entries';
const PIECE_BYTES = 1024 * 1024;
/** A blob: address has the page's origin, so it gets no type in which a browser would run script. */
const HARMLESS = /^(image\/(jpeg|png|gif|webp|avif)|(video|audio)\/[\w.-]+)$/;

const using = databaseOf('kith-media', FILES, ENTRIES);

const lostLink = () => Promise.reject(new FailureError('offline'));

async function request({ path }: MediaFile, signal: AbortSignal) {
  const { uri, headers } = serverAccess.source(path);
  const response = await fetch(uri, { headers, signal }).catch(lostLink);
  if (!response.ok) throw downloadRefusal(response.status);
  return response;
}

/** Hands on the body in pieces of one size, but for the last. */
async function readPieces(
  { body, headers }: Response,
  pieceBytes: number,
  take: (piece: Uint8Array) => Promise<void>,
  onProgress: (fraction: number) => void,
) {
  const total = Number(headers.get('content-length')) || Infinity;
  const reader = body!.getReader();
  // A whole piece for each thumbnail would keep the garbage collector busy.
  let piece = new Uint8Array(0);
  let [filled, loaded] = [0, 0];
  try {
    for (;;) {
      let { value: rest } = await reader.read().catch(lostLink);
      if (!rest) break;
      loaded += rest.length;
      onProgress(Math.min(1, Math.floor((100 * loaded) / total) / 100));
      while (rest.length > 0) {
        const count = Math.min(rest.length, pieceBytes - filled);
        if (filled + count > piece.length) {
          const larger = new Uint8Array(
            Math.min(pieceBytes, 2 * (filled + count)),
          );
          larger.set(piece);
          piece = larger;
        }
        piece.set(rest.subarray(0, count), filled);
        rest = rest.subarray(count);
        filled = (filled + count) % pieceBytes;
        if (filled === 0) await take(piece);
      }
    }
    if (filled > 0) await take(piece.subarray(0, filled));
  } finally {
    reader.cancel().catch(() => {});
  }
}

const entryOf = (key: string, { size }: Blob) => ({
  key,
  bytes: size,
  usedAt: Date.now(),
});

/** Answers the stored copy, which takes no memory. */
const keep = (key: string, blob: Blob): Promise<Blob> =>
  using(async db => {
    const tx = db.transaction([FILES, ENTRIES], 'readwrite');
    await Promise.all([
      tx.objectStore(FILES).put(blob, key),
      tx.objectStore(ENTRIES).put(entryOf(key, blob), key),
      tx.done,
    ]);
    return (await db.get(FILES, key)) ?? blob;
  });

export const mediaStore: typeof Phone.mediaStore = {
  keys: () => using(db => db.getAllKeys(ENTRIES)) as Promise<string[]>,

  entries: () => using(db => db.getAll(ENTRIES)),

  async find(key) {
    const blob: Blob | undefined = await using(db => db.get(FILES, key));
    if (!blob) return undefined;
    // On a full disk it only seems less used than it is.
    using(db => db.put(ENTRIES, entryOf(key, blob), key)).catch(console.warn);
    return URL.createObjectURL(blob);
  },

  isReadable: async () => true,

  async save(key, file, { signal, onProgress, opener }) {
    const response = await request(file, signal);
    const said = file.mime ?? response.headers.get('content-type') ?? '';
    const type = HARMLESS.test(said) ? said : UNKNOWN_MIME;
    return withSpool(
      async append => {
        await readPieces(
          response,
          opener?.pieceBytes ?? PIECE_BYTES,
          async piece => append(opener ? await opener.open(piece) : piece),
          onProgress,
        );
        opener?.end();
      },
      async whole => {
        // With no room on the disk, or in a private window, it is still shown.
        const blob = await keep(key, whole).catch(() => whole);
        return { uri: URL.createObjectURL(blob), bytes: blob.size };
      },
      type,
    );
  },

  release: uri => URL.revokeObjectURL(uri),

  async remove(keys) {
    await using(db => {
      const tx = db.transaction([FILES, ENTRIES], 'readwrite');
      return Promise.all([
        ...keys.map(key => tx.objectStore(FILES).delete(key)),
        ...keys.map(key => tx.objectStore(ENTRIES).delete(key)),
        tx.done,
      ]);
    });
    await clearSpools();
  },
};
