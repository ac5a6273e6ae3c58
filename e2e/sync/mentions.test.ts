import { expect, test } from 'vitest';
import { watchAlerts } from '../../app/src/redux/features/notifications/watchAlerts';
import { historyDropped } from '../../app/src/redux/features/messages/messagesSlice';
import { eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf } = useWorld();

test('a mention in a muted group alerts from within a gap, and from an edit', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const group = await ben.group('Trip', [ana]);
  const muting = { params: group, body: { mute: 'always' } };
  await ana.call('updateChatSettings', muting);
  const phone = await phoneOf(ana);
  await eventually(() =>
    expect(phone.state.messages.byChat).toHaveProperty(group.id),
  );
  const alerted = new Set();
  phone.dispatch(
    watchAlerts((_, alert) => alert && alerted.add(alert.latestSeq)),
  );

  phone.setAirplaneMode(true);
  phone.dispatch(historyDropped({ chatId: group.id }));
  const typed = await ben.say(group, '@Ana, the tickets?');
  const last = await ben.say(group, 'Anyway');
  phone.setAirplaneMode(false);
  await eventually(() => expect([...alerted]).toEqual([typed.seq]));

  await ben.call('editMessage', {
    params: last,
    body: { text: 'Anyway, @Ana' },
  });
  await eventually(() => expect([...alerted]).toEqual([typed.seq, last.seq]));
});
