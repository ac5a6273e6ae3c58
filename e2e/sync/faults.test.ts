import { routes } from '@kith/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  fileChat,
  unsentFilings,
} from '../../app/src/redux/features/chats/filing';
import {
  queueReaction,
  retryItem,
} from '../../app/src/redux/features/outbox/outboxThunks';
import { FailureError, toFailure } from '../../app/src/services/failure';
import { inBackground } from '../../app/src/services/scheduling';
import { eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf, pair } = useWorld();

test("the app's own fault is logged, and is not blamed on the server", async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => logged.mockRestore());
  const [unseen, shown] = [new TypeError('One'), new TypeError('Two')];
  inBackground(Promise.reject(new FailureError('offline')));
  inBackground(Promise.reject(unseen));
  await eventually(() => expect(logged.mock.calls).toEqual([[unseen]]));
  expect(toFailure(shown).code).toBe('app_fault');
  expect(logged).toHaveBeenLastCalledWith(shown);
});

test('a reaction that the server keeps failing on gives way, and Retry sends it', async () => {
  const { ana, ben, chat } = await pair();
  const message = await ben.say(chat, 'Picnic?');
  const phone = await phoneOf(ana);
  await phone.open(chat);
  const rename = (from: string, to: string) =>
    server.ctx.db.schema.alterTable(from).renameTo(to).execute();
  server.ctx.log.level = 'silent';
  await rename('reactions', 'elsewhere');

  await phone.dispatch(queueReaction(message.id, '👍'));
  await phone.send(chat, 'Yes');
  await phone.shows(chat, ['Picnic?', 'Yes']);
  expect(phone.outbox).toMatchObject([{ error: { code: 'internal' } }]);

  await rename('elsewhere', 'reactions');
  phone.dispatch(retryItem(phone.outbox[0].id));
  await phone.hasSentAll();
  expect(phone.thread(chat).messages[0].reactions).toHaveLength(1);
});

test('an archiving that the server keeps failing on is taken back, and holds up no other', async () => {
  const [ana, ben, cleo] = await server.family('Ana', 'Ben', 'Cleo');
  const [broken, sound] = [await ana.direct(ben), await ana.direct(cleo)];
  for (const chat of [broken, sound]) await ana.say(chat, 'Hello');
  const phone = await phoneOf(ana);
  const { http } = phone.engine.live.context;
  const call = http.call;
  vi.spyOn(http, 'call').mockImplementation((route, input) =>
    route === routes.updateChatSettings && input.params.id === broken.id
      ? Promise.reject(new FailureError('internal'))
      : call(route, input),
  );

  for (const { id } of [broken, sound]) {
    phone.dispatch(fileChat(id, { archived: true }));
  }
  await eventually(() => expect(unsentFilings.select(phone.state)).toEqual({}));
  expect(phone.chat(broken).archived).toBeFalsy();
  expect((await ana.chat(sound)).archived).toBe(true);
});
