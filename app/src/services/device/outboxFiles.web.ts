import { databaseOf } from './browser/database';
import {
  heldBlob,
  holdBlob,
  releaseAllBlobs,
  releaseBlob,
} from './browser/heldBlobs';
import { withSpool } from './browser/spool';
import type * as Phone from './outboxFiles';
import { uuid } from './random';

const STORE = 'files';
const PIECE_BYTES = 4 * 1024 * 1024;
const using = databaseOf('kith-outbox-files', STORE);
const previews = new Map<string, string>();

/** A Blob takes no memory, but WebKit's private mode stores none. */
type Kept = { bytes: ArrayBuffer; type: string } | Blob;

async function stored(key: string): Promise<Blob> {
  const kept: Kept | undefined = await using(db => db.get(STORE, key));
  if (!kept) throw new Error('The file is no longer in the outbox');
  return kept instanceof Blob
    ? kept
    : new Blob([kept.bytes], { type: kept.type });
}

export const outboxFiles: typeof Phone.outboxFiles = {
  async keep({ uri, mime }) {
    const key = uuid();
    const picked = heldBlob(uri);
    const put = (kept: Kept) => using(db => db.put(STORE, kept, key));
    // A copy outlives a change to the original.
    await withSpool(
      async append => {
        for (let at = 0; at < picked.size; at += PIECE_BYTES) {
          const piece = picked.slice(at, at + PIECE_BYTES);
          await append(new Uint8Array(await piece.arrayBuffer()));
        }
      },
      copy =>
        put(copy.slice(0, copy.size, mime)).catch(async () =>
          put({ bytes: await copy.arrayBuffer(), type: mime }),
        ),
    );
    return key;
  },

  async previewUri(key) {
    const blob = await stored(key);
    const uri = previews.get(key) ?? holdBlob(blob, key).uri;
    previews.set(key, uri);
    return uri;
  },

  formPart: async (key, { name, mime }) =>
    new File([await stored(key)], name, { type: mime }),

  tusSource: async key => ({ file: await stored(key), options: {} }),

  async remove(key) {
    await using(db => db.delete(STORE, key));
    const uri = previews.get(key);
    if (uri) releaseBlob(uri);
    previews.delete(key);
  },

  async wipe() {
    await using(db => db.clear(STORE));
    previews.clear();
    releaseAllBlobs();
  },
};
