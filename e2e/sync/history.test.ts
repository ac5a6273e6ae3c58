import { expect, test } from 'vitest';
import { messagesArrived } from '../../app/src/redux/events';
import { VIEW_SIZE } from '../../app/src/redux/features/messages/history';
import { selectQuoted } from '../../app/src/redux/features/messages/messageSelectors';
import {
  loadAround,
  loadLatest,
  loadNewer,
  loadOlder,
  needQuoted,
} from '../../app/src/redux/features/messages/messageThunks';
import { selectRefusals } from '../../app/src/redux/features/outbox/outboxSelectors';
import {
  deleteMessage,
  editMessage,
  queueReaction,
} from '../../app/src/redux/features/outbox/outboxThunks';
import { addAppListener } from '../../app/src/redux/listeners';
import { assertAgrees, eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf, pair } = useWorld();

async function longChat(count: number, overrides?: object) {
  const { ana, ben, chat } = await pair();
  await ben.line();
  const messages = await Promise.all(
    Array.from({ length: count }, (_, at) => ben.say(chat, `${at + 1}`)),
  );
  const phone = await phoneOf(ana, overrides);
  await phone.open(chat);
  return { ana, ben, chat, phone, messages };
}

const seqsOf = ({ messages }) => messages.map(message => message.seq);

test('a jump loads nothing in between, and paging rejoins the live end', async () => {
  const { ana, ben, chat, phone } = await longChat(300);
  await phone.dispatch(loadAround(chat.id, 40));
  expect(phone.thread(chat)).toMatchObject({ hasNewer: true, endSeq: null });
  expect(seqsOf(phone.thread(chat))).toContain(40);
  expect(phone.thread(chat).messages).toHaveLength(60);

  await ben.say(chat, 'meanwhile');
  while (phone.thread(chat).hasNewer) await phone.dispatch(loadNewer(chat.id));
  await ben.say(chat, 'live');
  await eventually(() => expect(phone.texts(chat).at(-1)).toBe('live'));
  await eventually(() => assertAgrees(phone, ana));
});

test('a long scroll holds a bounded window, and the way back needs no network', async () => {
  const { chat, phone } = await longChat(VIEW_SIZE + 200);
  while (phone.thread(chat).hasOlder) await phone.dispatch(loadOlder(chat.id));
  expect(phone.thread(chat).messages).toHaveLength(VIEW_SIZE);
  expect(seqsOf(phone.thread(chat))[0]).toBe(1);

  phone.setAirplaneMode(true);
  await phone.dispatch(loadLatest(chat.id));
  expect(seqsOf(phone.thread(chat)).at(-1)).toBe(VIEW_SIZE + 200);
});

test('an arrival and a reaction leave every other message the same object, and cost no request', async () => {
  // A heartbeat that overtook an event would ask.
  const { ben, chat, phone, messages } = await longChat(5, { timeScale: 10 });
  const before = phone.thread(chat).messages;
  await ben.say(chat, 'new');
  await ben.call('react', { params: messages[0], body: { emoji: '👍' } });
  await eventually(() =>
    expect(phone.thread(chat).messages[0].reactions).toHaveLength(1),
  );
  const kept = phone.thread(chat).messages.filter(one => before.includes(one));
  expect(seqsOf({ messages: kept })).toEqual([2, 3, 4, 5]);
  expect(phone.wire.requests.join()).not.toContain('/changes');
});

test('a quote from beyond the cache follows edits, and turns unavailable when hidden', async () => {
  const { ana, ben, phone, messages } = await longChat(100);
  const { id } = messages[0];
  const quoted = () => selectQuoted(phone.state, id);
  expect(quoted()).toBeUndefined();
  phone.dispatch(needQuoted(id));
  await eventually(() => expect(quoted().text).toBe('1'));
  await ben.call('editMessage', { params: { id }, body: { text: 'first' } });
  await eventually(() => expect(quoted().text).toBe('first'));
  await ana.call('deleteMessage', { params: { id } });
  await eventually(() => expect(quoted()).toBeNull());
});

test('text deleted while a device is offline leaves its disk, with the chat closed', async () => {
  const { ana, ben, chat } = await pair();
  const { id } = await ben.say(chat, 'regretted');
  await ben.say(chat, 'later');
  const phone = await phoneOf(ana);
  await eventually(() => expect(phone.disk.text).toContain('regretted'));
  phone.kill();
  await ben.call('deleteMessage', {
    params: { id },
    query: { for: 'everyone' },
  });
  await phone.start();
  await eventually(() => expect(phone.disk.text).not.toContain('regretted'));
});

test('changes show at once offline, and a refused one is undone with its reason', async () => {
  const { ana, ben, chat } = await pair();
  const [old, other] = [await ana.say(chat, 'old'), await ben.say(chat, 'bye')];
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.setAirplaneMode(true);
  await phone.dispatch(editMessage(old.id, 'new'));
  await phone.dispatch(queueReaction(old.id, '👍'));
  await phone.dispatch(deleteMessage(other.id, 'me'));
  const reactions = [{ userId: ana.id, emoji: '👍' }];
  expect(phone.thread(chat).messages).toMatchObject([
    { text: 'new', reactions },
  ]);
  expect(phone.chat(chat).lastMessage.text).toBe('new');

  server.advance(25 * 3_600_000);
  phone.setAirplaneMode(false);
  await eventually(() => assertAgrees(phone, ana));
  expect(phone.thread(chat).messages).toMatchObject([
    { text: 'old', reactions },
  ]);
  expect(selectRefusals(phone.state, chat.id)).toMatchObject([
    { text: 'new', error: { code: 'edit_too_late' } },
  ]);
});

test('arrivals are announced once, live or caught up, and the sender sees them delivered', async () => {
  const { ben, chat, phone } = await longChat(1);
  const heard = [];
  phone.dispatch(
    addAppListener({
      actionCreator: messagesArrived,
      effect: ({ payload }) => void heard.push(...payload.messages),
    }),
  );
  await ben.say(chat, 'live');
  await phone.send(chat, 'own');
  await phone.hasSentAll();
  phone.losesIncoming = event => event === 'message.new';
  await ben.say(chat, 'missed 1');
  const last = await ben.say(chat, 'missed 2');
  await eventually(async () =>
    expect((await ben.chat(chat)).deliveredSeq).toBe(last.seq),
  );
  await eventually(() =>
    expect(heard.map(one => one.text)).toEqual([
      'live',
      'missed 1',
      'missed 2',
    ]),
  );
});

test('a new epoch drops the cache and keeps the outbox', async () => {
  const { ana, chat, phone } = await longChat(3);
  phone.setAirplaneMode(true);
  await phone.send(chat, 'unsent');
  await phone.engine.persistence.flush();
  phone.kill();
  // As if the device were ahead of a restored backup.
  for (const [key, json] of phone.disk.records) {
    const ahead = json.replace(server.ctx.epoch, 'earlier');
    phone.disk.records.set(
      key,
      ahead.replaceAll('"text":"3"', '"text":"lost"'),
    );
  }
  await phone.start();
  expect(phone.texts(chat)).toContain('lost');

  phone.setAirplaneMode(false);
  await phone.shows(chat, ['1', '2', '3', 'unsent']);
  await eventually(() => assertAgrees(phone, ana));
});
