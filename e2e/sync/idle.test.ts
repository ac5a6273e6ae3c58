import { expect, onTestFinished, test, vi } from 'vitest';
import { Link } from '../../app/src/redux/features/connection/link';
import { pause } from '../../app/src/services/scheduling';
import { Switch } from './testing/hardware';

const MINUTE_MS = 60_000;

/** A link on a simulated clock, to a server that sends heartbeats until it is cut off. */
async function openLink({ repeats } = { repeats: true }) {
  vi.useFakeTimers();
  const ending = new AbortController();
  onTestFinished(() => (ending.abort(), void vi.useRealTimers()));
  const server = { answers: true, asks: [], sockets: 0, handlers: null };
  function openSocket(_address, _token, handlers) {
    server.sockets++;
    server.handlers = handlers;
    queueMicrotask(handlers.opened);
    let rounds;
    const beat = () => server.answers && handlers.received('heartbeat', {});
    function emit(event, { everySeconds }) {
      if (event !== 'heartbeat') return;
      server.asks.push(everySeconds);
      clearInterval(rounds);
      if (repeats) rounds = setInterval(beat, everySeconds * 1000);
      queueMicrotask(beat);
    }
    return { emit, close: () => clearInterval(rounds) };
  }
  const foreground = new Switch();
  const link = new Link(
    {
      platform: { foreground, online: new Switch(), openSocket },
      http: { authorized: work => work('token') },
      signal: ending.signal,
      wait: pause,
      dispatch() {},
      onEnd: end => ending.signal.addEventListener('abort', end),
    } as never,
    { renewIfOld: async () => {}, share() {} } as never,
  );
  link.start();
  /** The paces that the link asks for in this time. */
  async function asksIn(ms: number) {
    await vi.advanceTimersByTimeAsync(ms);
    return server.asks.splice(0);
  }
  return { link, server, foreground, asksIn };
}

test('heartbeats are asked for once, slow down after five quiet minutes, and any event quickens them', async () => {
  const { server, asksIn } = await openLink();
  expect(await asksIn(4 * MINUTE_MS)).toEqual([10]);
  expect(await asksIn(60 * MINUTE_MS)).toEqual([45]);
  server.handlers.received('typing', {});
  expect(await asksIn(MINUTE_MS)).toEqual([10]);
  expect(server.sockets).toBe(1);
});

test('heartbeats are slow in the background', async () => {
  const { foreground, asksIn } = await openLink();
  await asksIn(MINUTE_MS);
  foreground.set(false);
  expect(await asksIn(MINUTE_MS)).toEqual([45]);
  foreground.set(true);
  expect(await asksIn(0)).toEqual([10]);
});

test('a return after a long while in the background asks once', async () => {
  const { foreground, asksIn } = await openLink();
  foreground.set(false);
  await asksIn(60 * MINUTE_MS);
  foreground.set(true);
  expect(await asksIn(0)).toEqual([10]);
});

test('a server that sends none by itself is asked for each', async () => {
  const { server, asksIn } = await openLink({ repeats: false });
  expect(await asksIn(MINUTE_MS)).toEqual([10, 10, 10, 10, 10]);
  expect(server.sockets).toBe(1);
});

test('a link whose heartbeats stop is opened anew', async () => {
  const { server, asksIn } = await openLink();
  await asksIn(MINUTE_MS);
  server.answers = false;
  await asksIn(22_000);
  expect(server.sockets).toBe(2);
});

test('an idle link that has died is found as soon as it is used', async () => {
  const { link, server, asksIn } = await openLink();
  await asksIn(6 * MINUTE_MS);
  server.answers = false;
  link.emit('typing', { chatId: 'a' });
  await asksIn(10_000);
  expect(server.sockets).toBe(2);
});
