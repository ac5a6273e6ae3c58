import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/serverForTest';
import { openWriter } from './writer';

async function writing() {
  const server = await serverForTest();
  const [ana, ben] = await server.family('Ana', 'Ben');
  const { id: chatId } = await ana.direct(ben);
  const writer = await openWriter(server.ctx);
  let sent = 0;
  async function write(size: number) {
    const { result: acks } = await writer(
      Array.from({ length: size }, () => ({
        senderId: ana.id,
        socketId: 'socket',
        payload: { chatId, clientId: randomUUID(), text: String(++sent) },
      })),
    );
    return acks.map(ack => JSON.parse(ack).message);
  }
  return { server, write };
}

test('batches are stored in order, on either thread and among other writes', async () => {
  const { server, write } = await writing();
  const steps = fc.sample(fc.tuple(fc.constantFrom(1, 5, 30), fc.nat(3)), {
    numRuns: 120,
    seed: 1,
  });
  const [queries, stored] = [[], []];
  for (const [size, dice] of steps) {
    const writing = write(size);
    if (dice === 0) {
      queries.push(server.ctx.db.updateTable('users').set('rev', 1).execute());
    }
    stored.push(...(await writing));
  }
  await Promise.all(queries);
  const length = steps.reduce((sum, [size]) => sum + size, 0);
  expect(stored.map(one => [one.seq, Number(one.text)])).toEqual(
    Array.from({ length }, (_, at) => [at + 1, at + 1]),
  );
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a query waits only for the sends that came before it',
  async () => {
    const { server, write } = await writing();
    const first = write(10);
    const stored = server.ctx.db.selectFrom('messages').select('seq').execute();
    await first;
    for (let batch = 0; batch < 5; batch++) await write(10);
    expect(await stored).toHaveLength(10);
  },
);
