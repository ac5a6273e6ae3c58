import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { purge } from '../lifecycle/purge';
import { useServer } from '../testing/server';

const server = useServer();

async function trio() {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const group = await ana.group('Birthday', [ben, cy]);
  const notes = [];
  for (const text of 'abcdef') notes.push(await ben.say(group, text));
  return { ana, ben, cy, group, notes };
}

const texts = ({ messages }) => messages.map(one => one.text).join('');
const pins = async (person, params) =>
  texts(await person.call('listPins', { params }));
const saved = async person => texts(await person.call('listSavedMessages'));
const pin = (person, params) => person.try('pinMessage', { params });
const remove = (person, params, scope) =>
  person.call('deleteMessage', { params, query: { for: scope } });

test('a chat has up to five pins, which follow deletion and blocks', async () => {
  const { ana, ben, cy, group, notes } = await trio();
  for (const at of [4, 0, 1, 2, 3, 3]) await pin(cy, notes[at]);
  expect(await pins(ana, group)).toBe('dcbae');
  expect((await pin(ana, notes[5])).code).toBe('too_many_pins');
  const before = await ana.chat(group);
  await remove(ben, notes[0], 'everyone');
  expect((await ana.chat(group)).memberRev).toBeGreaterThan(before.memberRev);
  await ana.call('unpinMessage', { params: notes[1] });
  await remove(ana, notes[2], 'me');
  expect([await pins(ana, group), await pins(cy, group)]).toEqual([
    'de',
    'dce',
  ]);
  expect((await ana.chat(group)).pinnedIds).toEqual([notes[3].id, notes[4].id]);
  expect((await pin(cy, notes[0])).code).toBe('cannot_change');
  await cy.call('block', { params: { userId: ben.id } });
  expect(await pins(cy, group)).toBe('');
});

test('a newcomer sees the description but no earlier pin, and can still pin', async () => {
  const { ana, group, notes } = await trio();
  for (const note of notes.slice(0, 5)) await pin(ana, note);
  await ana.call('updateGroup', {
    params: group,
    body: { description: ' 14 Linden Street\nAt six ' },
  });
  const dee = await server.person('Dee');
  await ana.save(dee);
  await ana.call('addMembers', { params: group, body: { userIds: [dee.id] } });
  const { description, pinnedIds } = await dee.chat(group);
  expect([description, pinnedIds]).toEqual([
    '14 Linden Street\nAt six',
    undefined,
  ]);
  await pin(dee, await ana.say(group, 'g'));
  expect([await pins(dee, group), await pins(ana, group)]).toEqual([
    'g',
    'gedcb',
  ]);
});

test('admins can keep posting, or pinning, to admins', async () => {
  const { ana, ben, group, notes } = await trio();
  const set = (person, body) =>
    person.try('updateGroup', { params: group, body });
  expect((await set(ben, { onlyAdminsPost: true })).code).toBe('admins_only');
  await set(ana, { onlyAdminsPost: true });
  expect((await ben.send(group, 'Hi')).error.code).toBe('only_admins_post');
  const edit = await ben.try('editMessage', {
    params: notes[0],
    body: { text: 'Hi' },
  });
  expect(edit.code).toBe('only_admins_post');
  const poll = await ana.say(group, {
    poll: { question: 'Cake?', options: ['Yes', 'No'] },
  });
  await ben.call('vote', { params: poll, body: { options: [0] } });
  expect((await pin(ben, poll)).status).toBe(200);

  await set(ana, { onlyAdminsPost: false, onlyAdminsPin: true });
  await ben.say(group, 'Hi');
  expect((await ben.try('unpinMessage', { params: poll })).code).toBe(
    'only_admins_pin',
  );
  expect((await pin(ana, notes[0])).status).toBe(200);
});

test('saved messages are private, and last only while they can be seen', async () => {
  const { ana, ben, cy, group, notes } = await trio();
  const direct = await ana.say(await ana.direct(cy), 'z');
  const { rev } = await ben.chat(group);
  for (const params of [...notes.slice(0, 4), notes[0], direct]) {
    server.advance(1000);
    await cy.call('addToSaved', { params });
  }
  expect([await saved(cy), await saved(ben)]).toEqual(['zdcba', '']);
  expect((await ben.chat(group)).rev).toBe(rev);
  await remove(ben, notes[0], 'everyone');
  await remove(cy, notes[1], 'me');
  await cy.call('removeFromSaved', { params: notes[2] });
  expect(await saved(cy)).toBe('zd');
  await cy.call('block', { params: { userId: ben.id } });
  expect(await saved(cy)).toBe('z');
  await cy.call('unblock', { params: { userId: ben.id } });
  await cy.call('removeMember', { params: { id: group.id, userId: cy.id } });
  expect(await saved(cy)).toBe('z');
});

test('the export holds all of it, and the purge takes what was a deleted account’s', async () => {
  const { ana, ben, group, notes } = await trio();
  const poll = { question: 'Cake?', options: ['<b>Yes', 'No'] };
  const [hers, his] = [
    await ana.say(group, { poll }),
    await ben.say(group, { poll }),
  ];
  for (const person of [ana, ben]) {
    for (const params of [hers, his]) {
      await person.call('vote', { params, body: { options: [0] } });
    }
    await person.call('addToSaved', { params: notes[0] });
  }
  await ben.call('addToSaved', { params: hers });
  await pin(ana, notes[0]);
  await ana.call('updateGroup', {
    params: group,
    body: { description: 'At six' },
  });

  const files = unzipSync(new Uint8Array(await ana.call('exportMe')));
  const read = name => Buffer.from(files[name]).toString();
  expect(texts(JSON.parse(read('saved.json')))).toBe('a');
  expect(read('index.html')).toContain(`Birthday.html#${notes[0].id}`);
  expect(read('chats/1-Birthday.html')).toMatch(
    /At six.*pinned.*&lt;b&gt;Yes: 2 · (Ana, Ben|Ben, Ana)/s,
  );

  await ben.call('deleteMe');
  await purge(server.ctx);
  const rows = table =>
    server.ctx.db
      .selectFrom(table)
      .select(['seq', 'user_id'])
      .where('chat_id', '=', group.id)
      .execute();
  expect(await rows('votes')).toEqual([{ seq: hers.seq, user_id: ana.id }]);
  expect(await rows('saved_messages')).toEqual([]);
  expect(await pins(ana, group)).toBe('');
});
