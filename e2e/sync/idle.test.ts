import { expect, onTestFinished, test, vi } from 'vitest';
import { Link } from '../../app/src/redux/features/connection/link';
import { pause } from '../../app/src/services/scheduling';
import { Switch } from './testing/hardware';

const MINUTE_MS = 60_000;

/** A link on a simulated clock, to a server that answers heartbeats until it is cut off. */
async function openLink() {
  vi.useFakeTimers();
  const ending = new AbortController();
  onTestFinished(() => (ending.abort(), void vi.useRealTimers()));
  const server = { answers: true, beats: 0, sockets: 0, handlers: null };
  function openSocket(_address, _token, handlers) {
    server.sockets++;
    server.handlers = handlers;
    queueMicrotask(handlers.opened);
    function emit(event) {
      if (event !== 'heartbeat') return;
      server.beats++;
      if (server.answers) handlers.received('heartbeat', {});
    }
    return { emit, close() {} };
  }
  const link = new Link(
    {
      platform: { foreground: new Switch(), online: new Switch(), openSocket },
      http: { authorized: work => work('token') },
      signal: ending.signal,
      wait: pause,
      dispatch() {},
      onEnd: end => ending.signal.addEventListener('abort', end),
    } as never,
    { renewIfOld: async () => {}, share() {} } as never,
  );
  link.start();
  async function beatsIn(ms: number) {
    const before = server.beats;
    await vi.advanceTimersByTimeAsync(ms);
    return server.beats - before;
  }
  return { link, server, beatsIn };
}

test('heartbeats slow down after five quiet minutes, and any event quickens them', async () => {
  const { server, beatsIn } = await openLink();
  expect(await beatsIn(5 * MINUTE_MS)).toBe(30);
  expect(await beatsIn(3 * MINUTE_MS)).toBe(4);
  server.handlers.received('typing', {});
  expect(await beatsIn(0)).toBe(1);
  expect(await beatsIn(MINUTE_MS)).toBe(6);
});

test('an idle link that has died is found as soon as it is used', async () => {
  const { link, server, beatsIn } = await openLink();
  await beatsIn(5 * MINUTE_MS + 1000);
  server.answers = false;
  link.emit('typing', { chatId: 'a' });
  await beatsIn(10_000);
  expect(server.sockets).toBe(2);
});
