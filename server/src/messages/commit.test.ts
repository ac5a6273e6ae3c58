import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/serverForTest';
import { commitSends } from './commit';

test('a batch of texts takes five statements whatever its size, and hands back its events unsent', async () => {
  const server = await serverForTest();
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const chats = [await ana.direct(ben), await ana.group('Ours', [ben, cy])];
  for (const chat of chats) await ana.say(chat, 'Hello');
  const line = await ben.connect();

  for (const size of [2, 200]) {
    let statements = 0;
    const db = server.ctx.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (statements++, result),
    });
    const sends = Array.from({ length: size }, (_, at) => ({
      senderId: ana.id,
      socketId: 'socket',
      payload: { chatId: chats[at % 2].id, clientId: randomUUID(), text: 'Hi' },
    }));
    const { result, effects } = await commitSends({ ...server.ctx, db }, sends);
    expect(result.map(ack => JSON.parse(ack).status)).toEqual(
      Array(size).fill('sent'),
    );
    expect(statements).toBe(5);
    expect(structuredClone(effects)).toMatchObject([
      ...chats.map(({ id }) => ({
        event: 'message.new',
        payload: expect.stringContaining(`{"chatId":"${id}"`),
      })),
      { kind: 'posted', chatIds: chats.map(({ id }) => id) },
    ]);
  }
  await line.heartbeat();
  expect(line.heard('message.new')).toEqual([]);
});
