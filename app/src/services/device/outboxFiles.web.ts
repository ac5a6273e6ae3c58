import { openDB, type IDBPDatabase } from 'idb';
import {
  heldBlob,
  holdBlob,
  releaseAllBlobs,
  releaseBlob,
} from './browser/heldBlobs';
import type * as Phone from './outboxFiles';
import { uuid } from './random';

const STORE = 'files';
let opening: Promise<IDBPDatabase> | undefined;
const previews = new Map<string, string>();

const database = () =>
  (opening ??= openDB('kith-outbox-files', 1, {
    upgrade: db => void db.createObjectStore(STORE),
  }));

async function stored(key: string): Promise<Blob> {
  const blob: Blob | undefined = await (await database()).get(STORE, key);
  if (!blob) throw new Error('The file is no longer in the outbox');
  return blob;
}

export const outboxFiles: typeof Phone.outboxFiles = {
  async keep(file) {
    const key = uuid();
    // Through a stream, so that the copy outlives a change to the original.
    const copy = await new Response(heldBlob(file.uri).stream(), {
      headers: { 'Content-Type': file.mime },
    }).blob();
    await (await database()).put(STORE, copy, key);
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
    await (await database()).delete(STORE, key);
    const uri = previews.get(key);
    if (uri) releaseBlob(uri);
    previews.delete(key);
  },

  async wipe() {
    await (await database()).clear(STORE);
    previews.clear();
    releaseAllBlobs();
  },
};
