import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import type { CacheEntry } from '../../media/cacheLimits';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
  /** Apart from the files, so that a use does not write one again. */
  entries: { key: string; value: CacheEntry };
  /** Of files that are being written, by when that began. */
  pieces: { key: [number, string, number]; value: Blob };
}

/** No file takes this long, so its page was closed. */
const ABANDONED_MS = 3_600_000;

let opened: Promise<IDBPDatabase<Schema>> | undefined;

async function open() {
  const db = await openDB<Schema>('kith-media', 1, {
    upgrade(fresh) {
      fresh.createObjectStore('files');
      fresh.createObjectStore('entries', { keyPath: 'key' });
      fresh.createObjectStore('pieces');
    },
    terminated: () => (opened = undefined),
  });
  const abandoned = IDBKeyRange.upperBound([Date.now() - ABANDONED_MS]);
  await db.delete('pieces', abandoned);
  return db;
}

export const mediaDatabase = (): Promise<IDBPDatabase<Schema>> =>
  (opened ??= open());
