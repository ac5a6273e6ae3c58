import { openDB, type IDBPDatabase } from 'idb';

type Using = <T>(work: (database: IDBPDatabase) => Promise<T>) => Promise<T>;

/** How a connection fails once it has closed, and once Safari's storage process has gone. */
const CONNECTION_LOST = ['InvalidStateError', 'UnknownError'];

/**
 * An IndexedDB database of these stores. Safari drops connections while a page
 * sleeps, often with no event, so work that meets that runs again on a new one.
 */
export function databaseOf(name: string, ...stores: string[]): Using {
  let opened: Promise<IDBPDatabase> | undefined;

  const attempt: Using = async work => {
    const opening = (opened ??= openDB(name, 1, {
      upgrade: database =>
        stores.forEach(one => database.createObjectStore(one)),
    }));
    let database: IDBPDatabase | undefined;
    try {
      database = await opening;
      return await work(database);
    } catch (error) {
      if (opened === opening) opened = undefined;
      database?.close();
      throw error;
    }
  };

  return work =>
    attempt(work).catch((error: Error) => {
      if (!CONNECTION_LOST.includes(error.name)) throw error;
      return attempt(work);
    });
}
