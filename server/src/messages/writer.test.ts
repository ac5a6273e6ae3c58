import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/serverForTest';
import { openWriter } from './writer';

async function writing(isCrowded: () => boolean) {
  const server = await serverForTest();
  const [ana, ben] = await server.family('Ana', 'Ben');
  const { id: chatId } = await ana.direct(ben);
  const writer = await openWriter(server.ctx, isCrowded);
  const told = [];
  let sent = 0;
  const write = (size: number) =>
    writer(
      Array.from({ length: size }, () => ({
        senderId: ana.id,
        socketId: 'socket',
        payload: { chatId, clientId: randomUUID(), text: String(++sent) },
      })),
      ({ result: acks }) =>
        told.push(...acks.map(ack => JSON.parse(ack).message)),
    );
  return { server, write, told };
}

test('batches are stored and told in order, whichever way each goes', async () => {
  let crowded = false;
  const { server, write, told } = await writing(() => crowded);
  const steps = fc.sample(
    fc.tuple(fc.constantFrom(1, 5, 30), fc.boolean(), fc.nat(3)),
    { numRuns: 120, seed: 1 },
  );
  const queries = [];
  for (const [size, crowd, dice] of steps) {
    crowded = crowd;
    if (dice === 0) {
      queries.push(server.ctx.db.updateTable('users').set('rev', 1).execute());
    }
    await write(size);
  }
  crowded = false;
  await Promise.all([write(1), ...queries]);
  const length = steps.reduce((sum, [size]) => sum + size, 1);
  expect(told.map(one => [one.seq, Number(one.text)])).toEqual(
    Array.from({ length }, (_, at) => [at + 1, at + 1]),
  );
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'in a crowd, a query waits only for the sends that came before it',
  async () => {
    const { server, write } = await writing(() => true);
    await write(10);
    const stored = server.ctx.db.selectFrom('messages').select('seq').execute();
    for (let batch = 0; batch < 5; batch++) await write(10);
    expect(await stored).toHaveLength(10);
  },
);

test('a shutdown waits for a batch that was handed over ahead', async () => {
  const { server, write, told } = await writing(() => true);
  await write(10);
  await write(10);
  await server.restart();
  expect(told.at(-1)).toMatchObject({ seq: 20 });
});
