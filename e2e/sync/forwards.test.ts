import { expect, test } from 'vitest';
import { selectQuoted } from '../../app/src/redux/features/messages/messageSelectors';
import {
  editMessage,
  forwardMessage,
  retryItem,
} from '../../app/src/redux/features/outbox/outboxThunks';
import { eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf } = useWorld();

/** Ana is offline, with a message of Ben's and one of her own on screen. */
async function offline() {
  const [ana, ben, cleo] = await server.family('Ana', 'Ben', 'Cleo');
  const [chat, target] = [await ana.direct(ben), await ana.direct(cleo)];
  const his = await ben.say(chat, 'door code 1234');
  const hers = await ana.say(chat, 'see you at 5');
  const phone = await phoneOf(ana);
  await phone.open(chat);
  phone.setAirplaneMode(true);
  const forward = ({ id }) =>
    phone.dispatch(forwardMessage(selectQuoted(phone.state, id), [target.id]));
  return { ben, cleo, target, his, hers, phone, forward };
}

test("a queued forward keeps the words that were on screen, with its sender's queued edit", async () => {
  const { ben, cleo, target, his, hers, phone, forward } = await offline();
  await forward(his);
  await phone.dispatch(editMessage(hers.id, 'see you at 6'));
  await forward(hers);
  await ben.call('editMessage', { params: his, body: { text: 'private' } });
  phone.setAirplaneMode(false);
  await phone.hasSentAll();
  expect(await cleo.texts(target)).toEqual(['door code 1234', 'see you at 6']);
});

test('a forward of what was deleted meanwhile fails', async () => {
  const { ben, cleo, target, his, phone, forward } = await offline();
  await forward(his);
  await ben.call('deleteMessage', { params: his, query: { for: 'everyone' } });
  phone.setAirplaneMode(false);
  await eventually(() =>
    expect(phone.outbox[0].error?.code).toBe('message_unavailable'),
  );
  expect(await cleo.texts(target)).toEqual([]);
});

test('a reply whose quote is out of reach goes without it at Retry', async () => {
  const { cleo, target, his, phone } = await offline();
  await phone.send(target, { text: 'Yes', quotedMessageId: his.id });
  phone.setAirplaneMode(false);
  await eventually(() => expect(phone.outbox[0].error).not.toBeNull());
  phone.dispatch(retryItem(phone.outbox[0].id));
  await phone.hasSentAll();
  expect(await cleo.texts(target)).toEqual(['Yes']);
});
