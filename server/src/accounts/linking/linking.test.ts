import { expect, test } from 'vitest';
import { useServer } from '../../testing/server';

const server = useServer();

async function newDevice(rest = {}) {
  const device = server.guest();
  const { code, secret } = await device.call('startLink', {
    body: { deviceName: 'Laptop', ...rest },
  });
  return {
    code,
    poll: (more = {}) => device.try('pollLink', { body: { secret, ...more } }),
    finish: () => device.try('finishLink', { body: { secret } }),
  };
}

const claim = (person, code, rest = {}) =>
  person.try('claimLink', { body: { code, ...rest } });

test('a device is let in once its owner confirms, and a lost answer makes no second sign-in', async () => {
  const ana = await server.person('Ana');
  const laptop = await newDevice();
  expect((await laptop.poll()).body.state).toBe('waiting');
  const typed = laptop.code.toLowerCase().replace(/..../, '$&-');
  const { body: params } = await claim(ana, typed);
  expect(params).toMatchObject({ deviceName: 'Laptop', sameNetwork: true });
  expect((await laptop.poll()).body.displayName).toBe('Ana');
  expect((await laptop.finish()).code).toBe('link_unconfirmed');

  await ana.call('confirmLink', { params });
  await ana.call('confirmLink', { params });
  await laptop.finish();
  const { user, refreshToken } = (await laptop.finish()).body;
  expect(user.id).toBe(ana.id);
  const { sessions } = await ana.call('listSessions');
  expect(sessions.filter(one => !one.current)).toMatchObject([
    { id: params.id },
  ]);
  await server.guest().call('refresh', { body: { refreshToken } });
  expect((await laptop.finish()).code).toBe('spent_code');
});

test('values pass between the devices in order, and none can be replaced', async () => {
  const ana = await server.person('Ana');
  const laptop = await newDevice({ commitment: 'hash' });
  await laptop.poll({ reveal: 'early' });
  const { body: params } = await claim(ana, laptop.code);
  expect(params).toMatchObject({ commitment: 'hash', reveal: null });
  await claim(ana, laptop.code, { challenge: 'one' });
  const second = await claim(ana, laptop.code, { challenge: 'two' });
  expect(second.code).toBe('spent_code');
  await laptop.poll({ reveal: 'key' });
  await laptop.poll({ reveal: 'other' });
  expect((await ana.call('getLink', { params })).reveal).toBe('key');
  await ana.call('confirmLink', { params, body: { box: 'keys' } });
  await ana.call('confirmLink', { params, body: { box: 'other' } });
  expect((await laptop.poll()).body).toMatchObject({
    state: 'confirmed',
    challenge: 'one',
    box: 'keys',
  });
});

test('a link ends when it is declined, runs out, or its approver signs out', async () => {
  const ana = await server.person('Ana');
  const [declined, orphan, late] = [
    await newDevice(),
    await newDevice(),
    await newDevice(),
  ];
  const { body: params } = await claim(ana, declined.code);
  await ana.call('declineLink', { params });
  expect((await ana.try('confirmLink', { params })).code).toBe('spent_code');
  expect((await declined.finish()).code).toBe('link_declined');

  const stolen = await server.person('Ana', ana.phone);
  const taken = await claim(stolen, orphan.code);
  await stolen.call('confirmLink', { params: taken.body });
  await stolen.call('signOut');
  expect((await orphan.finish()).code).toBe('lapsed_code');

  server.advance(11 * 60_000);
  expect((await claim(ana, late.code)).code).toBe('lapsed_code');
  expect((await late.poll()).code).toBe('lapsed_code');
});

test('used and guessed codes are refused, and then every code is', async () => {
  const [ana, eve] = await server.family('Ana', 'Eve');
  const laptop = await newDevice();
  await claim(ana, laptop.code);
  expect((await claim(eve, laptop.code)).code).toBe('spent_code');
  for (let guess = 1; guess < 15; guess++) {
    expect((await claim(eve, 'AAAA-AAAA')).code).toBe('unknown_code');
  }
  expect((await claim(eve, (await newDevice()).code)).code).toBe(
    'rate_limited',
  );

  const refusals = new Set();
  for (let guess = 0; guess <= 60; guess++) {
    refusals.add((await laptop.poll({ secret: `guess.${guess}` })).code);
  }
  expect([...refusals]).toEqual(['unknown_code', 'rate_limited']);
});
