import { decodeRecord, type RecordStore } from '../storage/records';
import { databaseOf } from './browser/database';

const STORE = 'records';
const using = databaseOf('kith-records', STORE);

// Values are JSON text, which browsers read back faster than cloned objects.
export const recordStore: RecordStore = {
  readAll: () =>
    using(async database => {
      const { store } = database.transaction(STORE);
      const [keys, values] = await Promise.all([
        store.getAllKeys(),
        store.getAll(),
      ]);
      return Object.fromEntries(
        keys.map((key, index) => [key, decodeRecord(values[index])]),
      );
    }),

  write: changes =>
    using(async database => {
      const transaction = database.transaction(STORE, 'readwrite');
      const { store } = transaction;
      const writes = Object.entries(changes).map(([key, value]) =>
        value === null
          ? store.delete(key)
          : store.put(JSON.stringify(value), key),
      );
      // Without this, a page that is closing would lose the write.
      transaction.commit();
      await Promise.all([...writes, transaction.done]);
    }),

  clear: () => using(database => database.clear(STORE)),
};
