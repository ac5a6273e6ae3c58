import { expect, test } from 'vitest';
import { upload } from '../media/testing/uploads';
import { Refusal } from '../platform/refusal';
import { arrive, makeHost } from '../testing/host';
import { expectErrors } from '../testing/logged';
import { freshPhone, useServer } from '../testing/server';

const server = useServer();

async function hostAndMember() {
  const sam = await makeHost(server, await server.person('Sam'));
  const ben = await server.person('Ben');
  return { sam, ben, params: { userId: ben.id } };
}

const newsOf = async person =>
  (await person.call('getNews')).news.map(({ kind, from }) => [kind, from]);

test('a host sees days and storage, and nothing that people wrote', async () => {
  const { sam, ben } = await hostAndMember();
  await upload(ben, 'file', Buffer.from('12345'), 'diary.txt');
  const day = expect.stringMatching(/^\d{4}-\d\d-\d\d$/);
  expect((await sam.call('listResidents')).people).toContainEqual({
    id: ben.id,
    phone: ben.phone,
    displayName: 'Ben',
    host: false,
    suspended: false,
    joinedOn: day,
    lastSeenOn: day,
    storedBytes: 5,
  });
});

test('a suspended person is told so, and of the lifting', async () => {
  const { sam, ben, params } = await hostAndMember();
  const body = { suspended: true };
  const own = await sam.try('setSuspension', {
    params: { userId: sam.id },
    body,
  });
  expect(own.code).toBe('not_on_yourself');
  const { token } = await sam.call('createSignInLink', { params });
  await sam.call('setSuspension', { params, body });
  const refused = await server
    .guest()
    .try('refresh', { body: { refreshToken: ben.refreshToken } });
  expect(refused.body.error.accountSuspended).toBe(true);
  await expect(arrive(server.url, { token })).rejects.toThrow('revoked');

  await sam.call('setSuspension', { params, body: { suspended: false } });
  expect(await newsOf(await server.person('', ben.phone))).toContainEqual([
    'suspensionLifted',
    'Sam',
  ]);
});

test("a sign-in link works once, replaces the last, and the account's devices are told", async () => {
  const { sam, ben, params } = await hostAndMember();
  const earlier = await sam.call('createSignInLink', { params });
  expect(await newsOf(ben)).toEqual([['signInLink', 'Sam']]);
  const { token } = await sam.call('createSignInLink', { params });
  await expect(arrive(server.url, earlier)).rejects.toThrow('revoked');
  const { user } = await arrive(server.url, { token, displayName: 'Other' });
  expect(user).toMatchObject({ id: ben.id, displayName: 'Ben' });
  await expect(arrive(server.url, { token })).rejects.toThrow('used');
});

test("a host changes someone's number, to one that is free", async () => {
  const { sam, ben, params } = await hostAndMember();
  const taken = await sam.try('setResidentNumber', {
    params,
    body: { phone: sam.phone },
  });
  expect(taken.status).toBe(409);
  const phone = freshPhone();
  await sam.call('setResidentNumber', { params, body: { phone } });
  expect((await ben.call('getMe')).phone).toBe(phone);
  expect(await newsOf(ben)).toEqual([['numberChanged', 'Sam']]);
});

test('the status follows the last SMS', async () => {
  const { sam } = await hostAndMember();
  const states = [(await sam.call('getHostStatus')).sms];
  const { courier } = server.ctx;
  courier.delivery = 'sms';
  states.push((await sam.call('getHostStatus')).sms);
  expectErrors(server.ctx.log, 'A call failed');
  const fail = () => Promise.reject(new Refusal('sms_unavailable'));
  for (const send of [fail, courier.send]) {
    courier.send = send;
    await server.guest().try('requestCode', { body: { phone: freshPhone() } });
    states.push((await sam.call('getHostStatus')).sms);
  }
  expect(states).toEqual(['off', 'untried', 'failing', 'working']);
});
