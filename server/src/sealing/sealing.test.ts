// The server's part alone. e2e/sync/sealed has it with real devices and real keys.
import { expect, test } from 'vitest';
import { purge } from '../lifecycle/purge';
import { useServer } from '../testing/server';
import {
  addKey,
  identityOf,
  nextRoster,
  registerKeys,
} from './testing/pretend';

const server = useServer();

async function sealedGroup() {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  await Promise.all([ana, ben, cy].map(registerKeys));
  const chat = await ana.group('Ours', [ben]);
  const seal = await addKey(ana, chat);
  return { ana, ben, cy, chat, params: { id: chat.id }, seal };
}

const refusal = async (person, chat, content) =>
  (await person.send(chat, content)).error?.code;
const change = (person, { id }, purpose, sealed) =>
  person.try('changeSealed', { params: { id }, body: { purpose, ...sealed } });
const rowsOf = (table, { id }) =>
  server.ctx.db
    .selectFrom(table)
    .selectAll()
    .where('chat_id', '=', id)
    .execute();

test('of two devices that publish or write at once, one wins and the other is told', async () => {
  const first = await server.person('Ana');
  const devices = [first, await server.person('Ana', first.phone)];
  const published = await Promise.all(
    devices.map((device, at) =>
      device.call('registerKeys', {
        body: { identity: identityOf(`${at}`), replaces: null },
      }),
    ),
  );
  const { identity } = published[0];
  expect(published[1].identity).toBe(identity);
  expect(published.map(keys => keys.held).sort()).toEqual([false, true]);

  const written = await Promise.all(
    devices.map((device, at) =>
      device.call('updateOwnKeys', {
        body: { identity, backup: 'backup', vault: { box: `${at}`, rev: 0 } },
      }),
    ),
  );
  const stored = { backup: 'backup', vault: written[0].vault, vaultRev: 1 };
  expect(written).toMatchObject([stored, stored]);
  const body = { identity: identityOf('other'), backup: 'late' };
  expect((await first.try('updateOwnKeys', { body })).code).toBe(
    'keys_replaced',
  );
});

test('keys are told only of people whom one knows', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const stranger = await server.person('Max');
  await Promise.all([ben, stranger].map(registerKeys));
  const body = { ids: [ben.id, cy.id, stranger.id] };
  const { people } = await ana.call('lookUpKeys', { body });
  expect(new Set(people)).toEqual(
    new Set([
      { userId: ben.id, identity: identityOf(ben.id) },
      { userId: cy.id, identity: null },
    ]),
  );
});

test('a sealed chat takes only envelopes under its present key', async () => {
  const { ana, ben, chat, seal } = await sealedGroup();
  const sealed = seal('hello');
  expect(await refusal(ana, await ana.direct(ben), { sealed })).toBe(
    'chat_not_sealed',
  );
  expect(await refusal(ana, chat, 'Plain')).toBe('chat_sealed');
  expect(await refusal(ana, chat, { sealed, text: 'Hi' })).toBe('chat_sealed');
  await ana.say(chat, { sealed });
  expect((await ben.messages(chat)).at(-1)).toMatchObject({
    text: '🔒 Sealed message',
    sealed: { ...sealed, marks: [] },
  });
  await addKey(ben, chat);
  expect(await refusal(ana, chat, { sealed })).toBe('stale_key');
});

test('of two rosters made at once, one is taken, and may be sent again', async () => {
  const { ana, ben, chat, params } = await sealedGroup();
  const offers = await Promise.all(
    [ana, ben].map(async signer => {
      const input = await nextRoster(signer, chat);
      return () => signer.try('addRoster', input);
    }),
  );
  const codes = () =>
    Promise.all(offers.map(async offer => (await offer()).code));
  const outcome = await codes();
  expect(outcome.toSorted()).toEqual(['stale_key', undefined]);
  expect(await codes()).toEqual(outcome);

  const { rosters } = await ben.call('listRosters', { params });
  expect(rosters.map(one => one.box)).toEqual([ben.id, ben.id]);
  const query = { after: rosters[0].roster.id };
  expect((await ben.call('listRosters', { params, query })).rosters).toEqual([
    rosters[1],
  ]);
});

test('an admin lets a newcomer in, who sees nothing from before', async () => {
  const { ana, ben, cy, chat, params, seal } = await sealedGroup();
  await ana.call('addMembers', { params, body: { userIds: [cy.id] } });
  await ana.say(chat, { sealed: seal('before') });
  const offered = async signer =>
    (await signer.try('addRoster', await nextRoster(signer, chat))).code;
  expect(await offered(cy)).toBe('not_let_in');
  expect(await offered(ben)).toBe('admins_only');
  expect((await cy.call('listRosters', { params })).rosters).toEqual([]);

  const next = await addKey(ana, chat);
  await ana.say(chat, { sealed: next('after') });
  expect(await cy.messages(chat)).toMatchObject([{ sealed: next('after') }]);
  expect((await cy.call('listRosters', { params })).rosters).toMatchObject([
    { box: cy.id },
  ]);
});

test.each([
  [
    'has new keys',
    ben =>
      ben.call('registerKeys', {
        body: { identity: identityOf('new'), replaces: identityOf(ben.id) },
      }),
  ],
  [
    'leaves',
    (ben, { id }) =>
      ben.call('removeMember', { params: { id, userId: ben.id } }),
  ],
])('when a member %s, the key is retired', async (_, act) => {
  const { ana, ben, chat, params, seal } = await sealedGroup();
  const outdated = await nextRoster(ana, chat);
  await act(ben, chat);
  expect((await ana.call('listRosters', { params })).headIsCurrent).toBe(false);
  expect(await refusal(ana, chat, { sealed: seal('old') })).toBe('stale_key');
  expect((await ana.try('addRoster', outdated)).code).toBe('stale_key');
  const next = await addKey(ana, chat);
  expect(await refusal(ana, chat, { sealed: next('new') })).toBeUndefined();
});

test("each change replaces its author's last, and a deletion takes them all", async () => {
  const { ana, ben, chat, seal } = await sealedGroup();
  const poll = await ana.say(chat, { sealed: seal('poll') });
  await change(ana, poll, 'message', seal('edited'));
  await change(ben, poll, 'reaction', seal('heart'));
  await change(ben, poll, 'vote', seal('one'));
  await change(ben, poll, 'vote', seal('two'));
  expect((await change(ben, poll, 'message', seal('x'))).status).toBe(403);
  expect((await change(ben, poll, 'close', seal('x'))).code).toBe(
    'cannot_close',
  );
  await change(ana, poll, 'close', seal('closed'));
  expect((await change(ben, poll, 'vote', seal('x'))).code).toBe('poll_closed');

  const { envelope, marks } = (await ben.messages(chat)).at(-1).sealed;
  expect(envelope.box).toBe('edited');
  expect(marks).toMatchObject([
    { userId: ben.id, purpose: 'reaction', ...seal('heart') },
    { userId: ben.id, purpose: 'vote', ...seal('two') },
    { userId: ana.id, purpose: 'close', ...seal('closed') },
  ]);

  const query = { for: 'everyone' };
  await ana.call('deleteMessage', { params: { id: poll.id }, query });
  expect((await ben.messages(chat)).at(-1).sealed).toBeUndefined();
  expect(await rowsOf('sealed_marks', chat)).toEqual([]);
});

test('a chat that everyone has left is erased with its rosters', async () => {
  const { ana, ben, chat } = await sealedGroup();
  for (const one of [ben, ana]) {
    await one.call('removeMember', { params: { id: chat.id, userId: one.id } });
  }
  await purge(server.ctx);
  expect(await rowsOf('rosters', chat)).toEqual([]);
  expect(await rowsOf('key_boxes', chat)).toEqual([]);
});
