// What one client can take of the server, and how the rest is refused.
import { AT_ONCE, LIMITS } from '@kith/protocol';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { purge } from './lifecycle/purge';
import { upload } from './media/testing/uploads';
import type { Client } from './testing/client';
import { expectErrors } from './testing/logged';
import { freshPhone, useServer } from './testing/server';

const server = useServer();
afterEach(() => void vi.useRealTimers());

/** A call on a link of its own, whose answer is left unread. With `length`, its body is held back. */
function open(client: Client, method: string, path: string, length?: number) {
  const outgoing = request(client.url + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${client.accessToken}`,
      'content-type': 'application/json',
      connection: 'keep-alive',
      ...(length && { 'content-length': length }),
    },
  }).on('error', () => {});
  outgoing.flushHeaders();
  onTestFinished(() => void outgoing.destroy());
  const answer = new Promise<any>(resolve => outgoing.on('response', resolve));
  return { outgoing, answer };
}

const times = <T>(count: number, make: () => T) =>
  Array.from({ length: count }, make);

/** Resolves once the server has let so many calls ask for a turn. */
async function asking(turns: any, count: number, start: () => void) {
  const take = vi.spyOn(turns, 'take');
  start();
  await vi.waitFor(() => expect(take).toHaveBeenCalledTimes(count), 20_000);
  take.mockRestore();
}

test('a large body from someone who is not signed in is refused at its headers', async () => {
  const guest = server.guest();
  for (const path of ['/auth/code', '/nowhere']) {
    const { answer } = open(guest, 'POST', path, LIMITS.publicJsonBytes + 1);
    expect([404, 413]).toContain((await answer).statusCode);
  }
});

test('a call whose body does not come in time is refused, and its link closed', async () => {
  const ana = await server.person('Ana');
  // Outlasts the start's own purge, whose queries would be timed out too.
  await purge(server.ctx);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const calls = [
    open(ana, 'PATCH', '/me', 100),
    open(server.guest(), 'POST', '/auth/code', 100),
    open(server.guest(), 'PATCH', '/me', 100),
  ];
  const closed = calls.map(({ outgoing }) =>
    once(outgoing, 'close').catch(() => {}),
  );
  await calls[2]!.answer;
  await ana.call('getMe');
  expectErrors(server.ctx.log, 'A call failed');
  vi.advanceTimersByTime(LIMITS.callMs);
  const answers = await Promise.all(calls.map(call => call.answer));
  expect(answers.map(answer => answer.statusCode)).toEqual([503, 503, 401]);
  for (const answer of answers) answer.resume();
  await Promise.all(closed);
});

test("calls beyond a user's share wait, then are refused, and hold up nobody else", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const { calls } = server.ctx.shares;
  let held: ReturnType<typeof open>[] = [];
  await asking(calls, AT_ONCE.calls, () => {
    held = times(AT_ONCE.calls, () => open(ana!, 'PATCH', '/me', 100));
  });
  let waiting: typeof held = [];
  await asking(calls, AT_ONCE.waiting, () => {
    waiting = times(AT_ONCE.waiting, () => open(ana!, 'GET', '/me'));
  });
  const refused = await ana!.try('getMe');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([
    429,
    '1',
  ]);
  await ben!.call('getMe');

  held[0]!.outgoing.destroy();
  for (const { answer } of waiting) expect((await answer).statusCode).toBe(200);
});

test("files and 404s beyond an address's share wait, then are refused, and hold up no call", async () => {
  const ana = await server.person('Ana');
  const { pages } = server.ctx.shares;
  const busy = await Promise.all(times(4, () => pages.take('127.0.0.1')));
  let waiting: ReturnType<typeof open>[] = [];
  await asking(pages, AT_ONCE.waiting, () => {
    waiting = times(AT_ONCE.waiting / 2, () => [
      open(ana, 'GET', '/nowhere'),
      open(ana, 'GET', '/app/assets/nothing.js'),
    ]).flat();
  });
  expect((await ana.fetch('/health')).status).toBe(429);
  await ana.call('getMe');

  for (const end of busy) end();
  for (const { answer } of waiting) expect((await answer).statusCode).toBe(404);
});

test('a gateway that hangs holds up only those who ask for a code', async () => {
  const guest = server.guest();
  let answer: () => void;
  const hanging = new Promise<void>(resolve => (answer = resolve));
  const send = vi.spyOn(server.ctx.courier, 'send').mockReturnValue(hanging);
  const asked = times(4, () =>
    guest.call('requestCode', { body: { phone: freshPhone() } }),
  );
  await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(4), 20_000);
  await guest.call('getSettings');
  answer!();
  await Promise.all(asked);
  send.mockRestore();
});

test('calls that were pipelined on a link that broke give their turns back', async () => {
  const ana = await server.person('Ana');
  const { calls, work } = server.ctx.shares;
  const busy = await Promise.all(times(4, () => work.take(ana.id)));
  const link = connect(Number(new URL(server.url).port), '127.0.0.1');
  const call = `GET /me HTTP/1.1\r\nhost: kith\r\nauthorization: Bearer ${ana.accessToken}\r\n\r\n`;
  await asking(calls, 40, () => link.write(call.repeat(40)));
  link.destroy();
  for (const end of busy) end();
  await ana.call('getMe');
});

test("stalled downloads hold up only that user's further downloads", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const file = await upload(ana!, 'file', randomBytes(12_000_000));
  await ana!.say(await ana!.direct(ben!), { attachmentIds: [file.id] });
  const stalled = times(AT_ONCE.transfers, () => open(ana!, 'GET', file.url));
  await Promise.all(stalled.map(one => one.answer));
  let begun = false;
  const next = open(ana!, 'GET', file.url).answer.finally(() => (begun = true));
  await ana!.call('getMe');
  expect((await open(ben!, 'GET', file.url).answer).statusCode).toBe(200);
  expect(begun).toBe(false);
  stalled[0]!.outgoing.destroy();
  expect((await next).statusCode).toBe(200);

  const first = open(ben!, 'GET', '/me/export');
  await first.answer;
  const more = times(AT_ONCE.exportsWaiting + 1, () =>
    open(ben!, 'GET', '/me/export'),
  );
  const refused = await Promise.race(more.map(one => one.answer));
  expect(await json(refused)).toMatchObject({
    error: { code: 'rate_limited' },
  });
});

test('a long list comes whole and in order, a page at a time', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const titles = times(130, () => randomBytes(4).toString('hex'));
  for (const title of titles) {
    await ana!.call('createWish', { body: { title, visibility: 'circle' } });
  }
  const { headers, body } = await ben!.try('listFriendsWishes');
  expect(headers.get('transfer-encoding')).toBe('chunked');
  expect(body.wishes.map(wish => wish.title)).toEqual(titles.toReversed());
});

test('a goal with many entries comes whole, also among the achievements', async () => {
  const ana = await server.person('Ana');
  const body = {
    title: 'Run',
    target: '1',
    unit: 'km',
    deadline: '2099-01-01',
    timeZone: 'UTC',
  };
  const params = { id: (await ana.call('createGoal', { body })).id };
  const notes = Array.from({ length: 520 }, (_, n) => `${n}`);
  await ana.call('addGoalEntry', { params, body: { amount: '1', note: '0' } });
  const entries = server.ctx.db.selectFrom('goal_entries').selectAll();
  const first = await entries.executeTakeFirstOrThrow();
  const rest = notes.slice(1).map(note => ({
    ...first,
    id: crypto.randomUUID(),
    note,
    sort_order: +note,
  }));
  await server.ctx.db.insertInto('goal_entries').values(rest).execute();
  const { goals } = await ana.call('listAchievements');
  for (const goal of [goals[0], await ana.call('getGoal', { params })]) {
    expect(goal.entries.map(entry => entry.note)).toEqual(notes);
  }
});
