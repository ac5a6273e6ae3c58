import { expect, onTestFinished, test, vi } from 'vitest';
import { selectFiltered } from '../../app/src/redux/features/chats/chatFilters';
import {
  fileChat,
  unsentFilings,
} from '../../app/src/redux/features/chats/filing';
import { answerCached } from '../../app/src/redux/features/cache/cacheSlice';
import { needQuoted } from '../../app/src/redux/features/messages/messageThunks';
import { historyDropped } from '../../app/src/redux/features/messages/messagesSlice';
import { selectPins } from '../../app/src/redux/features/messages/pins';
import { watchAlerts } from '../../app/src/redux/features/notifications/watchAlerts';
import { assertAgrees, eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf, pair } = useWorld();

test('offline, and with its clock a day ahead, a device drops a message on time', async () => {
  server.advance(-86_400_000);
  const { ana, ben, chat } = await pair();
  await ana.say(chat, 'stays');
  const [cached, uncached] = [await phoneOf(ben), await phoneOf(ben)];
  await cached.shows(chat, ['stays']);
  await uncached.shows(chat, ['stays']);
  uncached.dispatch(historyDropped({ chatId: chat.id }));
  const alerts = [];
  cached.dispatch(watchAlerts((_, alert) => alerts.push(alert)));
  await ana.call('updateGroup', { params: chat, body: { disappearAfter: 6 } });
  const secret = await ana.say(chat, 'secret');
  const answer = {
    data: { messages: [secret] },
    routeName: null,
    topics: [],
    missed: 0,
  };
  cached.dispatch(answerCached({ key: 'saved', answer }));
  for (const phone of [cached, uncached]) {
    await eventually(() =>
      expect(phone.chat(chat)).toMatchObject({
        unreadCount: 2,
        lastMessage: secret,
      }),
    );
    phone.setAirplaneMode(true);
  }
  expect(alerts.at(-1).preview.text).toBe('secret');

  for (const phone of [cached, uncached]) {
    await eventually(() => {
      expect(phone.chat(chat).unreadCount).toBe(1);
      expect(phone.disk.text).not.toContain('secret');
    });
  }
  expect(cached.texts(chat)).toEqual(['stays']);
  expect(cached.chat(chat).lastMessage.notice.kind).toBe('timerSet');
  expect(alerts.at(-1)).toBeNull();

  for (const phone of [cached, uncached]) {
    phone.setAirplaneMode(false);
    await eventually(() => assertAgrees(phone, ben));
  }
});

test('offline, a pin and hundreds of unread messages go when their time has come', async () => {
  const { ana, ben, chat } = await pair();
  await ana.say(chat, 'stays');
  await ana.call('updateGroup', {
    params: chat,
    body: { disappearAfter: 3600 },
  });
  await ana.call('pinMessage', { params: await ana.say(chat, 'pinned') });
  for (let left = 210; left > 0; left--) await ana.say(chat, 'more');
  const phone = await phoneOf(ben);
  await ana.say(chat, 'live');
  phone.dispatch(needQuoted(phone.chat(chat).pinnedIds[0]));
  const counts = () => [
    phone.chat(chat).unreadCount,
    selectPins(phone.state, chat.id).length,
  ];
  await eventually(() => expect(counts()).toEqual([213, 1]));
  expect(phone.chat(chat).unreadExpiries).toHaveLength(200);
  await eventually(() => assertAgrees(phone, ben));

  phone.setAirplaneMode(true);
  await phone.engine.persistence.flush();
  phone.kill();
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(Date.now() + 2 * 3_600_000);
  await phone.start();
  expect(counts()).toEqual([1, 0]);
});

test('archiving and marking unread wait offline through a restart, and reach the other device', async () => {
  const { ana, chat } = await pair();
  await ana.say(chat, 'Hello');
  const [phone, other] = [await phoneOf(ana), await phoneOf(ana)];
  phone.setAirplaneMode(true);
  phone.dispatch(fileChat(chat.id, { archived: true }));
  phone.dispatch(fileChat(chat.id, { markedUnread: true }));
  await phone.engine.persistence.flush();
  await phone.restart();
  const lists = ({ state }) =>
    ['all', 'unread', 'archived'].map(name => selectFiltered[name](state));
  expect(lists(phone)).toEqual([[], [chat.id], [chat.id]]);

  phone.setAirplaneMode(false);
  await eventually(() => expect(lists(other)).toEqual(lists(phone)));
  await other.open(chat);
  await eventually(() => expect(lists(phone)).toEqual([[], [], [chat.id]]));
  expect(unsentFilings.select(phone.state)).toEqual({});
});
