// What the app does out of sight, for the tests that must not run ahead of it.
import { expect, type Page } from '@playwright/test';

const connections = new WeakMap<Page, { open: boolean; synced: boolean }>();

export function watchConnection(page: Page) {
  page.on('domcontentloaded', () =>
    connections.set(page, { open: false, synced: false }),
  );
  page.on('websocket', socket => {
    const connection = connections.get(page)!;
    socket.on('framereceived', ({ payload }) => {
      // Socket.IO's word that the sign-in is accepted.
      connection.open ||= `${payload}`.startsWith('40');
      connection.synced ||= /^42\["heartbeat".*"current"/.test(`${payload}`);
    });
  });
  page.on('request', async request => {
    const connection = connections.get(page);
    if (!connection?.open || !request.url().endsWith('/sync')) return;
    const answer = await request.response().catch(() => null);
    connection.synced ||= answer?.ok() ?? false;
  });
}

/** Since the page loaded, its socket has opened and it has caught up, so it hears events. */
export const expectOnline = (page: Page) =>
  expect.poll(() => connections.get(page)?.synced).toBe(true);

/** All that scripts can read of what the page has stored. */
export const storedText = (page: Page) =>
  page.evaluate(async () => {
    const result = request =>
      new Promise<any>(
        done => (request.onsuccess = () => done(request.result)),
      );
    const db = await result(indexedDB.open('kith-records'));
    const store = db.transaction('records').objectStore('records');
    const records = await Promise.all(
      [store.getAllKeys(), store.getAll()].map(result),
    );
    db.close();
    return JSON.stringify([records, { ...localStorage }, document.cookie]);
  });

/** It would outlast a reload. */
export const expectStored = (page: Page, text: string) =>
  expect.poll(() => storedText(page)).toContain(text);
