// Seeded, generated bad input to every route and event.
import { RATES, routes } from '@kith/protocol';
import fc from 'fast-check';
import { onTestFinished, expect, test } from 'vitest';
import { startKith } from './testing/command';
import { Person } from './testing/client';
import { everyEvent } from './testing/calls/events';
import { everyRoute } from './testing/everyCall';
import { furnish } from './testing/world';
import { useServer } from './testing/server';

const ROOMY = { points: 1e6, seconds: 1 };
const server = useServer({
  rates: Object.fromEntries(Object.keys(RATES).map(name => [name, ROOMY])),
});

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      '\ud800',
      "' or 1=1 --",
      '%',
      '../..',
      '__proto__',
      'x'.repeat(5000),
    ],
    ...[
      -1,
      0.5,
      2 ** 31 - 1,
      2 ** 31,
      1e308,
      '1e400',
      '9'.repeat(30),
      '0000-00-00',
    ],
    ...['ffffffff-ffff-4fff-8fff-ffffffffffff', [null], [[]], null, undefined],
  ),
);

/** The paths to a value and to everything in it. */
const pathsIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) =>
        pathsIn(inner, [...path, key]),
      )
    : []),
];

const replaced = (value, [key, ...rest], by) =>
  key === undefined
    ? by
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, by),
      });

/** A good input, with one part of it spoilt. */
const spoilt = (input, paths = pathsIn(input)) =>
  fc
    .tuple(fc.constantFrom(...paths), junk)
    .map(([path, by]) => replaced(input, path, by));

const canBeSent = ({ params = {}, headers = {} }) =>
  Object.values(params).every(
    value => typeof value !== 'object' && `${value}`.isWellFormed(),
  ) &&
  Object.values(headers).every(
    value => typeof value === 'string' && /^[ -~]*$/.test(value),
  );

test('no route answers bad input with a 5xx', async () => {
  const world = await furnish(server);
  for (const [name, { input }] of Object.entries(everyRoute(world))) {
    if (name === 'signOut' || name === 'deleteMe' || name === 'endSession') {
      continue;
    }
    const base =
      routes[name].method === 'GET'
        ? input
        : { ...input, body: input.body ?? null };
    const paths = pathsIn(base).filter(
      path => path[0] === 'body' || path.length > 1,
    );
    const usable = paths.filter(
      path => routes[name].method !== 'GET' || path[0] !== 'body',
    );
    if (usable.length === 0) continue;
    await fc.assert(
      fc.asyncProperty(spoilt(base, usable).filter(canBeSent), async bad => {
        const { status, body } = await world.ana.try(name, bad).catch(error => {
          // A spoilt path can name another route, whose answer has another shape.
          if (error.name !== 'ValiError' || !bad.params) throw error;
          return { status: 200, body: null };
        });
        expect(status, `${name}: ${JSON.stringify(body)}`).toBeLessThan(500);
        if (status >= 400) expect(body.error.message, name).toBeTruthy();
      }),
      { seed: 1, numRuns: 40 },
    );
  }
  await world.ana.call('setRegistration', { body: { open: true } });
});

test('a bad event gets an answer, and the socket lives on', async () => {
  const world = await furnish(server);
  const line = await world.ana.line();
  for (const [event, payloads] of Object.entries(
    everyEvent(world, world.group.id),
  )) {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(...payloads.map(one => spoilt(one))),
        async bad => {
          const answer = event === 'message.send' && line.next('message.ack');
          line.socket.emit(event, bad);
          if (answer) expect((await answer).status).not.toBe('retry');
          await line.heartbeat();
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  }
  const codes = new Set(line.heard('event.error').map(one => one.error.code));
  expect(codes).toContain('invalid');
  expect(codes).not.toContain('internal');
});

test('huge and deeply nested input is refused by a server with a 96 MB heap', async () => {
  process.env.NODE_OPTIONS = '--max-old-space-size=96';
  const capped = await startKith(['--stand-in']).finally(
    () => delete process.env.NODE_OPTIONS,
  );
  onTestFinished(() => capped.stop());
  const ana = await Person.signIn(capped.url, 'Ana', '+12025550143', '123456');
  onTestFinished(() => ana.close());
  const nested = depth => `{"text":${'['.repeat(depth)}${']'.repeat(depth)}}`;

  for (const { method, path, auth, body: takesBody } of Object.values(routes)) {
    if (!takesBody) continue;
    const send = body =>
      ana.fetch(path.replace(/:index/, '0').replace(/:\w+/g, ana.id), {
        method,
        body,
        headers: { 'content-type': 'application/json' },
      });
    const depth = auth === 'public' ? 5000 : 100_000;
    expect((await send(nested(depth))).status, path).toBe(400);
    expect((await send('{"a":')).status, path).toBe(400);
    // The server may hang up before the client has written it all.
    const huge = await send(`"${'x'.repeat(2e6)}"`).catch(() => ({
      status: 413,
    }));
    expect(huge.status, path).toBe(413);
  }

  const line = await ana.line();
  const ack = line.next('message.ack');
  line.socket.io.engine.write(`2["message.send",${nested(50_000)}]`);
  expect((await ack).error.message).toBe('The request nests too deeply');
  const closed = line.next('disconnect');
  line.socket.emit('message.send', { text: 'x'.repeat(20e6) });
  await closed;
  expect((await ana.fetch('/health')).status).toBe(200);
});
