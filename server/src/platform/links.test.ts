import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { Pace, SOCKETS_PER_USER } from './links';

const server = useServer();

const serverSideOf = line =>
  server.ctx.realtime.io.sockets.sockets.get(line.socket.id);

test('whoever waits as told takes no more than the burst and the rate allow', () => {
  const reads = fc.array(fc.tuple(fc.nat(65_536), fc.nat(500)), {
    size: 'large',
  });
  fc.assert(
    fc.property(reads, all => {
      const pace = new Pace(80);
      let [now, taken] = [0, 0];
      for (const [bytes, idleMs] of all) {
        taken += bytes;
        now += idleMs + pace.take(bytes, now + idleMs);
        expect(taken).toBeLessThanOrEqual(256 * 1024 + now * 80 + 1);
      }
    }),
    { seed: 1 },
  );
});

test('a socket that sends in a loop is refused and read slowly, and others go on', async () => {
  const [ana, ben, max] = await server.family('Ana', 'Ben', 'Max');
  const [chat, own] = [await ana.direct(ben), await max.group('Mine', [])];
  const line = await max.line();
  const refused = line.next('message.ack', ack => ack.status === 'retry');
  for (let n = 0; n < 30_000; n++) {
    const send = { clientId: randomUUID(), chatId: own.id, text: 'Again' };
    line.socket.emit('message.send', send);
  }
  expect((await refused).error.code).toBe('rate_limited');
  const { websocket } = serverSideOf(line).request as any;
  await expect.poll(() => websocket.isPaused).toBe(true);
  expect((await ana.send(chat, 'Hello')).status).toBe('sent');
  expect(line.heard('message.ack').length).toBeLessThan(30_000);
});

test('a socket that never reads is cut, and one that reads is not', async () => {
  const ana = await server.person('Ana');
  const [deaf, reading] = [await ana.connect(), await ana.connect()];
  const { conn } = serverSideOf(deaf);
  (deaf.socket.io.engine.transport as any).ws.pause();
  const payload = { chatId: 'x'.repeat(500_000) };
  for (let n = 0; n < 100 && conn.readyState === 'open'; n++) {
    server.ctx.realtime.emit([ana.id], 'member.changed', payload);
    await reading.heartbeat();
  }
  expect(conn.readyState).toBe('closed');
  expect(reading.socket.connected).toBe(true);
});

test("one socket too many closes the user's oldest", async () => {
  const ana = await server.person('Ana');
  const lines = [];
  while (lines.length <= SOCKETS_PER_USER) lines.push(await ana.connect());
  await expect.poll(() => lines[0].socket.connected).toBe(false);
  expect(lines.slice(1).every(line => line.socket.connected)).toBe(true);
});
