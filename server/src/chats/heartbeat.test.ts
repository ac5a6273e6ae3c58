import { chatStamp } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { touchUsers } from '../platform/announce';
import { joinContext, withContext } from '../platform/context';
import { transact } from '../platform/transaction';
import type { Person } from '../testing/client';
import { useServer } from '../testing/server';

const server = useServer();

async function expectTrueHeartbeat(person: Person) {
  const { stamp } = await (await person.line()).heartbeat();
  const stamps = (await person.chats()).map(chatStamp);
  expect(stamp).toBe(stamps.reduce((sum, one) => sum + one, 0));
}

test('heartbeats that find nothing cost one look-up between them', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  await ana!.say(await ana!.direct(ben!), 'Hello');
  const line = await ana!.line();
  const selectFrom = vi.spyOn(server.ctx.db, 'selectFrom');
  for (let n = 0; n < 300; n++) line.socket.emit('heartbeat', {});
  await vi.waitFor(
    () => expect(line.heard('heartbeat')).toHaveLength(300),
    10_000,
  );
  await line.heartbeat();
  expect(
    selectFrom.mock.calls.filter(([table]) => table === 'users'),
  ).toHaveLength(1);
  selectFrom.mockRestore();
});

test('a heartbeat shows each change, also those that send no event', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const chat = await ana!.direct(ben!);
  for (const change of [
    () => ana!.say(chat, 'Only an ack tells Ana of this'),
    async () => ana!.read(await ben!.say(chat, 'Hello')),
    () =>
      ana!.call('updateChatSettings', { params: chat, body: { pinned: true } }),
    () => ana!.call('block', { params: { userId: ben!.id } }),
    () => ben!.say(chat, 'Ana is not told of this'),
  ]) {
    await change();
    await expectTrueHeartbeat(ana!);
    await expectTrueHeartbeat(ben!);
  }
});

test('a heartbeat shows what a command beside the server changed', async () => {
  const ana = await server.person('Ana');
  const line = await ana.line();
  const { userRev } = await line.heartbeat();
  await withContext(joinContext(server.config), ctx =>
    transact(ctx, tx => touchUsers(tx, [ana.id], ['me'])),
  );
  await vi.waitFor(
    async () => expect((await line.heartbeat()).userRev).toBe(userRev + 1),
    { timeout: 10_000, interval: 200 },
  );
});

test('a heartbeat says that a device is current only if it holds just what the server does', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  await ben!.say(await ana!.direct(ben!), 'Hello');
  await cy!.say(await ana!.direct(cy!), 'Hello');
  const line = await ana!.line();
  const { epoch, userRev } = await line.heartbeat();
  const [one, other] = await ana!.chats();
  const stamps = { [one.id]: chatStamp(one), [other.id]: chatStamp(other) };
  const head = { ...one, chatId: one.id };
  const held = { epoch, userRev, stamps, heads: [head] };
  expect(await line.heartbeat({ held })).toHaveProperty('current', true);
  expect(await line.heartbeat()).not.toHaveProperty('current');

  const elsewhen = { seq: one.lastSeq, createdAt: '2020-01-01T00:00:00Z' };
  for (const change of [
    { epoch: 'another' },
    { userRev: userRev - 1 },
    { stamps: { [one.id]: stamps[one.id] } },
    { stamps: { ...stamps, [randomUUID()]: 0 } },
    // The same sum.
    {
      stamps: {
        [one.id]: stamps[one.id] + 1,
        [other.id]: stamps[other.id] - 1,
      },
    },
    { heads: [{ ...head, lastMessage: elsewhen }] },
    { heads: [{ ...head, rev: one.rev + 1 }] },
    { heads: [{ ...head, lastSeq: 0, lastMessage: null }] },
  ]) {
    const answer = await line.heartbeat({ held: { ...held, ...change } });
    expect(answer, JSON.stringify(change)).not.toHaveProperty('current');
  }
});
