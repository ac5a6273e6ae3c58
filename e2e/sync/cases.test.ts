import { afterEach, expect, test, vi } from 'vitest';
import { selectUnreadTotal } from '../../app/src/redux/features/chats/chatSelectors';
import {
  loadOlder,
  markSeen,
} from '../../app/src/redux/features/messages/messageThunks';
import { selectStrandedSends } from '../../app/src/redux/features/outbox/outboxSelectors';
import { assertAgrees, eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf, pair } = useWorld();
afterEach(() => void vi.useRealTimers());

test('a message queued offline comes after those sent meanwhile, whatever the clock says', async () => {
  const { ana, ben, chat } = await pair();
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.setAirplaneMode(true);
  await ben.say(chat, 'b1');
  await ben.say(chat, 'b2');
  vi.setSystemTime(Date.now() - 3_600_000);
  await phone.send(chat, 'a1');
  vi.useRealTimers();

  phone.setAirplaneMode(false);
  await phone.shows(chat, ['b1', 'b2', 'a1']);
  expect(await ben.texts(chat)).toEqual(['b1', 'b2', 'a1']);
});

test('a lost ack and a server restart give one message and one bubble', async () => {
  const { ana, ben, chat } = await pair();
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.losesIncoming = () => true;
  await phone.send(chat, 'once');
  await eventually(async () => expect(await ben.texts(chat)).toEqual(['once']));

  await server.restart();
  phone.losesIncoming = () => false;
  await phone.hasSentAll();
  await phone.shows(chat, ['once']);
  expect(await ben.texts(chat)).toEqual(['once']);
});

test('three quick taps are one message, and the same text typed again is another', async () => {
  const { ana, ben, chat } = await pair();
  const phone = await phoneOf(ana);
  await Promise.all([1, 2, 3].map(() => phone.send(chat, 'yes')));
  await phone.send(chat, 'yes');
  await phone.hasSentAll();
  expect(await ben.texts(chat)).toEqual(['yes', 'yes']);
});

test('a message stuck on a silent link is sent once after a restart, with no tap', async () => {
  const { ana, ben, chat } = await pair();
  const phone = await phoneOf(ana);
  phone.wire.set('stalled');
  await phone.send(chat, 'stuck');
  await phone.restart();
  expect(phone.outbox).toMatchObject([{ text: 'stuck', error: null }]);

  phone.wire.set('up');
  await phone.hasSentAll();
  expect(await ben.texts(chat)).toEqual(['stuck']);
});

test('a device that misses 250 messages and gets the next live ends with each once, in order', async () => {
  const { ana, ben, chat } = await pair();
  const texts = Array.from({ length: 261 }, (_, index) => `${index + 1}`);
  const say = (some: string[]) =>
    Promise.all(some.map(text => ben.say(chat, text)));
  await ben.line();
  await say(texts.slice(0, 10));
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.losesIncoming = event => event !== 'heartbeat';
  phone.setAirplaneMode(true);
  await say(texts.slice(10, 260));

  phone.losesIncoming = () => false;
  phone.setAirplaneMode(false);
  await phone.synced();
  await say(texts.slice(260));
  await phone.shows(chat, texts);
  await phone.dispatch(loadOlder(chat.id));
  expect(phone.texts(chat)).toEqual(texts);
});

test('leaving a group takes its unread messages off the badge', async () => {
  const { ana, ben, chat } = await pair();
  const group = await ben.group('Picnic', [ana]);
  const phone = await phoneOf(ana);
  for (const text of ['1', '2', '3', '4']) await ben.say(group, text);
  await ben.say(chat, 'elsewhere');
  await eventually(() => expect(selectUnreadTotal(phone.state)).toBe(5));

  await ana.call('removeMember', { params: { id: group.id, userId: ana.id } });
  await eventually(() => expect(selectUnreadTotal(phone.state)).toBe(1));
});

test('a hidden newest message leaves nothing unread, also after a restart', async () => {
  const { ana, ben, chat } = await pair();
  const seen = await ben.say(chat, 'seen');
  const hidden = await ben.say(chat, 'hidden');
  await ana.call('deleteMessage', { params: { id: hidden.id } });
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.losesOutgoing = event => event === 'read';
  phone.dispatch(markSeen(chat.id, { seq: seen.seq, atBottom: true }));
  expect(phone.chat(chat).unreadCount).toBe(0);

  await phone.engine.persistence.flush();
  await phone.restart();
  expect(phone.chat(chat).unreadCount).toBe(0);
  phone.losesOutgoing = () => false;
  await eventually(async () =>
    expect((await ben.chat(chat)).readSeq).toBe(hidden.seq),
  );
});

test("a removed member's queued message fails with the reason, and other chats still send", async () => {
  const { ana, ben: cy, chat } = await pair();
  const group = await ana.group('Picnic', [cy]);
  await ana.say(chat, 'hello');
  const phone = await phoneOf(cy);
  phone.setAirplaneMode(true);
  await phone.send(group, 'too late');
  await phone.send(chat, 'still here');
  await ana.call('removeMember', { params: { id: group.id, userId: cy.id } });

  phone.setAirplaneMode(false);
  await eventually(() => assertAgrees(phone, cy));
  await phone.engine.persistence.flush();
  await phone.restart();
  expect(selectStrandedSends(phone.state)).toMatchObject([
    { text: 'too late', chatTitle: 'Picnic', error: { code: 'not_a_member' } },
  ]);
  expect(await ana.texts(chat)).toEqual(['hello', 'still here']);
});
