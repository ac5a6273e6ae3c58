import { FailureError } from '../failure';
import { downloadRefusal, type MediaFile } from '../media/mediaFile';
import { mediaDatabase } from './browser/mediaDatabase';
import { Spool } from './browser/spool';
import type * as Phone from './mediaStore';
import { serverAccess } from './serverAccess';

const PIECE_BYTES = 1024 * 1024;
/** A blob: address has the page's origin, so it gets no type in which a browser would run script. */
const HARMLESS = /^(image\/(jpeg|png|gif|webp|avif)|(video|audio)\/[\w.-]+)$/;

const lostLink = () => Promise.reject(new FailureError('offline'));

async function request({ path }: MediaFile, signal: AbortSignal) {
  const { uri, headers } = serverAccess.source(path);
  const response = await fetch(uri, { headers, signal }).catch(lostLink);
  if (!response.ok) throw downloadRefusal(response.status);
  return response;
}

/** Hands on the body in pieces of one size. The last is shorter, and may be empty. */
async function readPieces(
  { body, headers }: Response,
  pieceBytes: number,
  take: (piece: Uint8Array) => Promise<void>,
  onProgress: (fraction: number) => void,
) {
  const total = Number(headers.get('content-length')) || Infinity;
  const reader = body!.getReader();
  const piece = new Uint8Array(pieceBytes);
  let [filled, loaded] = [0, 0];
  try {
    for (;;) {
      let { value: rest } = await reader.read().catch(lostLink);
      if (!rest) return await take(piece.subarray(0, filled));
      onProgress(Math.floor((100 * (loaded += rest.length)) / total) / 100);
      while (rest.length > 0) {
        const count = Math.min(rest.length, piece.length - filled);
        piece.set(rest.subarray(0, count), filled);
        rest = rest.subarray(count);
        filled = (filled + count) % piece.length;
        if (filled === 0) await take(piece);
      }
    }
  } finally {
    reader.cancel().catch(() => {});
  }
}

/** Answers the stored copy, which takes no memory. */
async function keep(key: string, blob: Blob): Promise<Blob> {
  const db = await mediaDatabase();
  const tx = db.transaction(['files', 'entries'], 'readwrite');
  await Promise.all([
    tx.objectStore('files').put(blob, key),
    tx
      .objectStore('entries')
      .put({ key, bytes: blob.size, usedAt: Date.now() }),
    tx.done,
  ]);
  return (await db.get('files', key)) ?? blob;
}

export const mediaStore: typeof Phone.mediaStore = {
  keys: async () => (await mediaDatabase()).getAllKeys('entries'),

  entries: async () => (await mediaDatabase()).getAll('entries'),

  async find(key) {
    const db = await mediaDatabase();
    const blob = await db.get('files', key);
    if (!blob) return undefined;
    const entry = { key, bytes: blob.size, usedAt: Date.now() };
    // On a full disk it only seems less used than it is.
    db.put('entries', entry).catch(console.warn);
    return URL.createObjectURL(blob);
  },

  isReadable: async () => true,

  async save(key, file, { signal, onProgress }) {
    const response = await request(file, signal);
    const type = file.mime ?? response.headers.get('content-type') ?? '';
    const spool = new Spool();
    try {
      await readPieces(
        response,
        PIECE_BYTES,
        one => spool.add(one),
        onProgress,
      );
      const whole = spool.whole(
        HARMLESS.test(type) ? type : 'application/octet-stream',
      );
      // With no room on the disk, or in a private window, it is still shown.
      const blob = await keep(key, whole).catch(() => whole);
      return { uri: URL.createObjectURL(blob), bytes: blob.size };
    } finally {
      await spool.drop();
    }
  },

  release: uri => URL.revokeObjectURL(uri),

  async remove(keys) {
    const db = await mediaDatabase();
    const tx = db.transaction(['files', 'entries'], 'readwrite');
    await Promise.all([
      ...keys.map(key => tx.objectStore('files').delete(key)),
      ...keys.map(key => tx.objectStore('entries').delete(key)),
      tx.done,
    ]);
  },
};
