import fc from 'fast-check';
import { expect, test } from 'vitest';
import { retryItem } from '../../app/src/redux/features/outbox/outboxThunks';
import { readItem } from '../../app/src/redux/features/outbox/readItem';
import { selectStrandedSends } from '../../app/src/redux/features/outbox/outboxSelectors';
import { expectErrors } from '../../server/src/testing/logged';
import { eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { phoneOf, signIn, pair } = useWorld();

async function withUnsent(...texts: string[]) {
  const { ana, ben, chat } = await pair();
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.losesOutgoing = () => true;
  for (const text of texts) await phone.send(chat, text);
  phone.kill();
  phone.losesOutgoing = () => false;
  return { ana, ben, chat, phone, records: phone.disk.records };
}

test('damaged records stop no other message, and their text waits for its writer', async () => {
  const { chat, phone, records } = await withUnsent('bent', 'cut', 'whole');
  const [bent, cut] = phone.outbox;
  records.set(`outbox/${bent.id}`, JSON.stringify({ ...bent, attachments: 7 }));
  records.set(`outbox/${cut.id}`, '{"text":"cut","ment');
  records.set(`chats/${chat.id}`, '{"id":');
  records.set('meta/version', '?');

  await (await phone.start()).synced();
  await phone.open(chat);
  await phone.shows(chat, ['whole']);
  await eventually(() =>
    expect(phone.outbox.map(item => item.error?.code)).toEqual([
      'damaged',
      'damaged',
    ]),
  );
  expect(selectStrandedSends(phone.state)).toMatchObject([
    { text: expect.stringContaining('cut') },
  ]);

  phone.dispatch(retryItem(bent.id));
  await phone.shows(chat, ['whole', 'bent']);
});

test('whatever is read becomes an item that reads back as itself, with its text', () => {
  const field = fc.jsonValue({ maxDepth: 1 });
  const record = fc.record(
    { text: fc.string(), kind: field, chatId: field, createdAt: field },
    { requiredKeys: ['text'] },
  );
  fc.assert(
    fc.property(record, damaged => {
      const item = readItem('a', damaged);
      expect(item).toMatchObject({ id: 'a', text: damaged.text });
      expect(readItem('a', item)).toBe(item);
    }),
    { seed: 1 },
  );
});

test('after a start that could read nothing, the same user gets their outbox back', async () => {
  const { ana, chat, phone } = await withUnsent('kept');
  expectErrors(console, 'The disk is locked');
  phone.disk.locked = true;
  expect((await phone.start()).state.session.status).toBe('signedOut');
  phone.disk.locked = false;
  await signIn(phone, ana);
  await phone.open(chat);
  await phone.shows(chat, ['kept']);
});

test.each([true, false])(
  'and another user gets none of it (still unreadable: %s)',
  async stillLocked => {
    const { ben, phone } = await withUnsent('secret');
    expectErrors(console, 'The disk is locked');
    phone.disk.locked = true;
    await phone.start();
    phone.disk.locked = stillLocked;
    await signIn(phone, ben);
    expect(phone.disk.text).not.toContain('secret');
  },
);
