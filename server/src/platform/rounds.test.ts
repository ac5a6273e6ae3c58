import { expect, test, vi } from 'vitest';
import { useServer } from '../testing/server';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = useServer();

async function pass(seconds: number) {
  for (let n = 0; n < seconds; n++) await vi.advanceTimersByTimeAsync(1000);
}

test('a socket that asks once goes on getting true heartbeats, and no other does', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const chat = await ana!.direct(ben!);
  const [anasLine, bensLine] = [await ana!.line(), await ben!.line()];
  const first = await anasLine.heartbeat({ everySeconds: 10 });
  await ben!.say(chat, 'Hello');

  const second = anasLine.next('heartbeat');
  await pass(10);
  expect((await second).stamp).toBeGreaterThan(first.stamp);
  await pass(60);
  await anasLine.send({ chatId: chat.id, text: 'All have come by its ack' });
  expect(anasLine.heard('heartbeat')).toHaveLength(8);
  expect(bensLine.heard('heartbeat')).toEqual([]);
});

test('a socket that asks for nothing is never silent for a minute, and hears no event', async () => {
  const line = await (await server.person('Ana')).line();
  let pongs = 0;
  line.socket.io.engine.transport.ws.on('pong', () => pongs++);
  for (const expected of [1, 2, 3]) {
    await pass(45);
    await line.heartbeat();
    expect(pongs).toBe(expected);
  }
  expect(line.events).toHaveLength(3);
});
