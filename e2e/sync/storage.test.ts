import { expect, test } from 'vitest';
import { openRecords } from '../../app/src/services/storage/migrations';
import { Disk } from './testing/hardware';

const MIGRATIONS = [
  records => ({ 'drafts/a': { text: records['old/a'] }, 'old/a': null }),
  records => ({ 'drafts/a': { ...records['drafts/a'], mentions: [] } }),
];

async function storeWith(records: object) {
  const store = new Disk().mount().records;
  await store.write(records);
  return store;
}

test('older records go through each later migration, once', async () => {
  const store = await storeWith({ 'meta/version': 1, 'old/a': 'hello' });
  const migrated = {
    'meta/version': 3,
    'drafts/a': { text: 'hello', mentions: [] },
  };
  expect(await openRecords(store, MIGRATIONS)).toEqual(migrated);
  expect(await openRecords(store, MIGRATIONS)).toEqual(migrated);
});

test("a newer app's caches are dropped, and the user's own work stays", async () => {
  const unsent = {
    'session/owner': {},
    'outbox/1': {},
    'drafts/a': {},
    'kept/ownBook': {},
    'sealing.keys/a': {},
    'sealing.pins/a': {},
    'sealing.chats/a': {},
  };
  const store = await storeWith({
    'meta/version': 9,
    'chats/a': {},
    'cache/a': {},
    'unknown/a': {},
    ...unsent,
  });
  expect(await openRecords(store, MIGRATIONS)).toEqual({
    'meta/version': 3,
    ...unsent,
  });
});

test("version 1's lists stay at hand, apart from what the user keeps", async () => {
  const choices = { 'kept/notifications': { previews: false } };
  const store = await storeWith({
    'meta/version': 1,
    'kept/query listCards(undefined)': { cards: [] },
    'kept/query getWish({"params":{"id":"a"}})': { title: 'A kite' },
    ...choices,
  });
  expect(await openRecords(store)).toEqual({
    'meta/version': 2,
    'cache/listCards(undefined)': expect.objectContaining({
      routeName: 'listCards',
      data: { cards: [] },
      missed: 1,
    }),
    ...choices,
  });
});
