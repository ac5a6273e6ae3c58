import type { Page } from '@playwright/test';

/** The keys of the files in the device's media cache. */
export const keptMedia = (page: Page) =>
  page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const all = await indexedDB.databases();
    if (!all.some(({ name }) => name === 'kith-media')) return [];
    const db = await done(indexedDB.open('kith-media'));
    const files = db.transaction('files').objectStore('files');
    return done(files.getAllKeys()).finally(() => db.close());
  }) as Promise<string[]>;
