import fc from 'fast-check';
import { setImmediate as nextLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Turns } from './turns';

test('a user who comes late waits for one turn of each other user', async () => {
  const turns = new Turns({ each: 1, total: 1, waiting: 9 });
  let order = '';
  await Promise.all(
    [...'aaaabbc'].map(user => turns.run(user, () => (order += user))),
  );
  expect(order).toBe('abcabaa');
});

test('no limit is passed, and every job runs, also after one that fails', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 5 }),
      fc.array(fc.tuple(fc.constantFrom(...'abc'), fc.nat(3), fc.boolean())),
      async (each, total, jobs) => {
        const turns = new Turns({ each, total, waiting: 99 });
        const running: string[] = [];
        const results = await Promise.allSettled(
          jobs.map(([user, loops, fails]) =>
            turns.run(user, async () => {
              running.push(user);
              const within =
                running.length <= total &&
                running.filter(one => one === user).length <= each;
              for (let n = 0; n < loops; n++) await nextLoop();
              running.splice(running.indexOf(user), 1);
              if (fails) throw within;
              return within;
            }),
          ),
        );
        for (const result of results as any[]) {
          expect(result.value ?? result.reason).toBe(true);
        }
      },
    ),
    { seed: 1 },
  ));

test('a user with too many waiting is refused, and nobody else', async () => {
  const turns = new Turns({ each: 1, waiting: 1 });
  const end = await turns.take('a');
  const second = turns.take('a');
  await expect(turns.take('a')).rejects.toMatchObject({ status: 429 });
  expect(await turns.run('b', () => 'done')).toBe('done');
  end();
  await second;
});

test('a caller who gives up leaves their place', async () => {
  const turns = new Turns({ each: 1, waiting: 1 });
  const end = await turns.take('a');
  const caller = new AbortController();
  const waiting = turns.take('a', caller.signal);
  caller.abort();
  await expect(waiting).rejects.toMatchObject({ status: 503 });
  const next = turns.run('a', () => 'done');
  end();
  expect(await next).toBe('done');
});

test('a user who has spent their time rests, while others go on', async () => {
  const time = { points: 1, seconds: 1 };
  const turns = new Turns({ each: 1, waiting: 9, time });
  await turns.run('a', () => {
    for (const end = performance.now() + 10; performance.now() < end;);
  });
  const caller = new AbortController();
  const resting = turns.run('a', () => 'a', caller.signal);
  expect(await Promise.race([resting, turns.run('b', () => 'b')])).toBe('b');
  caller.abort();
});
