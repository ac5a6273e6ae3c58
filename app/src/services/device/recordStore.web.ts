import { openDB, type IDBPDatabase } from 'idb';
import { decodeRecord, type RecordStore } from '../storage/records';

const STORE = 'records';

let opened: Promise<IDBPDatabase> | undefined;

const database = () =>
  (opened ??= openDB('kith-records', 1, {
    upgrade: db => void db.createObjectStore(STORE),
    terminated: () => (opened = undefined),
  }));

// Values are JSON text, which browsers read back faster than cloned objects.
export const recordStore: RecordStore = {
  async readAll() {
    const { store } = (await database()).transaction(STORE);
    const [keys, values] = await Promise.all([
      store.getAllKeys(),
      store.getAll(),
    ]);
    return Object.fromEntries(
      keys.map((key, index) => [key, decodeRecord(values[index])]),
    );
  },

  async write(changes) {
    const transaction = (await database()).transaction(STORE, 'readwrite');
    const { store } = transaction;
    const writes = Object.entries(changes).map(([key, value]) =>
      value === null
        ? store.delete(key)
        : store.put(JSON.stringify(value), key),
    );
    // Without this, a page that is closing would lose the write.
    transaction.commit();
    await Promise.all([...writes, transaction.done]);
  },

  clear: async () => (await database()).clear(STORE),
};
