import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/time';
import { useServer } from '../testing/server';

const server = useServer();

async function trio() {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const group = await ana.group('Trip', [ben, cy]);
  return { ana, ben, cy, group, message: await ben.say(group, 'old words') };
}

const hits = async (person, q) =>
  (await person.call('search', { query: { q } })).results.length;

test('only the sender edits, for 24 hours, and the old text is gone', async () => {
  const { ana, ben, group, message } = await trio();
  const edit = (person, text) =>
    person.try('editMessage', { params: message, body: { text } });
  expect((await edit(ana, 'mine')).code).toBe('not_your_message');
  expect((await edit(ben, ' ')).code).toBe('empty_message');
  const heard = (await ana.line()).next('message.changed');
  const { body: edited } = await edit(ben, 'new words');
  expect(edited).toMatchObject({ rev: message.rev + 1, text: 'new words' });
  expect(edited.editedAt).toBeDefined();
  expect((await heard).messages).toEqual([edited]);
  expect([await hits(ana, 'old'), await hits(ana, 'new')]).toEqual([0, 1]);
  expect((await ana.chat(group)).lastMessage.text).toBe('new words');

  server.advance(DAY_MS + 1000);
  expect((await edit(ben, 'too late')).code).toBe('edit_too_late');
  expect((await edit(ben, 'new words')).status).toBe(200);
});

test('each person has one reaction, which adds nothing unread', async () => {
  const { ana, ben, cy, group, message } = await trio();
  const react = (person, emoji) =>
    person.call('react', { params: message, body: { emoji } });
  await react(ana, '👍');
  await react(cy, '👍');
  await react(ana, '❤️');
  expect((await react(cy, null)).reactions).toEqual([
    { userId: ana.id, emoji: '❤️' },
  ]);
  expect((await ben.chat(group)).unreadCount).toBe(0);
});

test('the sender or an admin deletes for everyone', async () => {
  const { ana, cy, group, message } = await trio();
  const forAll = { params: message, query: { for: 'everyone' } };
  await cy.call('react', { params: message, body: { emoji: '👍' } });
  expect((await cy.try('deleteMessage', forAll)).status).toBe(403);
  await ana.call('deleteMessage', forAll);
  await ana.call('deleteMessage', forAll);
  expect(await cy.chat(group)).toMatchObject({
    unreadCount: 0,
    lastMessage: { deleted: 'message', text: null, reactions: [] },
  });
  expect(await hits(cy, 'old')).toBe(0);
  const forward = await cy.send(group, { forwardedFromId: message.id });
  expect(forward.error.code).toBe('message_unavailable');
});

test('delete for me holds in previews, unread counts, search and later changes', async () => {
  const { ana, ben, cy, group, message } = await trio();
  await ana.call('deleteMessage', { params: message });
  await ana.call('deleteMessage', { params: message });
  const heard = (await ana.line()).next('message.changed');
  await ben.call('editMessage', { params: message, body: { text: 'old 2' } });
  expect((await heard).messages).toEqual([]);
  expect(await ana.chat(group)).toMatchObject({
    unreadCount: 0,
    lastMessage: { notice: { kind: 'created' } },
  });
  expect([await hits(ana, 'old'), await hits(cy, 'old')]).toEqual([0, 1]);
});
