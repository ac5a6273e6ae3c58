import { chatStamp } from '@kith/protocol';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

test('a sync says so when a device knows what the data does not', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const { id: chatId } = await ana.direct(ben);
  const { seq, rev, createdAt } = await ben.say({ id: chatId }, 'One');
  await ben.say({ id: chatId }, 'Two');
  const head = { chatId, rev, lastSeq: seq, lastMessage: { seq, createdAt } };
  const stamp = chatStamp(await ana.chat({ id: chatId }));
  const sync = (person, known: object) =>
    person.call('sync', {
      body: { epoch: server.ctx.epoch, stamps: { [chatId]: stamp }, ...known },
    });

  const { userRev, ...agreed } = await sync(ana, { heads: [head] });
  expect(agreed.chats).toEqual([]);
  expect(agreed).not.toHaveProperty('rolledBack');

  const another = { seq, createdAt: '2020-01-01T00:00:00.000Z' };
  for (const known of [
    { userRev: userRev + 1 },
    { stamps: { [chatId]: stamp + 1 } },
    { heads: [{ ...head, lastMessage: another }] },
    { heads: [{ ...head, rev: rev + 1 }] },
    { heads: [{ ...head, lastMessage: { seq: 9, createdAt } }] },
    { heads: [{ chatId, rev: rev + 5, lastSeq: 9, lastMessage: null }] },
  ]) {
    expect(await sync(ana, known)).toMatchObject({
      rolledBack: true,
      chats: [{ id: chatId }],
    });
  }
  const outsider = await sync(cy, {
    heads: [{ ...head, lastMessage: another }],
  });
  expect(outsider).not.toHaveProperty('rolledBack');
});
