import { routes } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { openEnvelope } from '../../../app/src/crypto';
import { forwardMessage } from '../../../app/src/redux/features/outbox/outboxThunks';
import { selectIsSealed } from '../../../app/src/redux/features/sealing/sealingSelectors';
import { sealNewChosen } from '../../../app/src/redux/features/sealing/sealingSlice';
import {
  letIn,
  sealChat,
} from '../../../app/src/redux/features/sealing/sealingThunks';
import { filesHolding } from '../../../server/src/lifecycle/testing/life';
import { eventually } from '../testing/agreement';
import {
  callOn,
  expectSeen,
  messagesOn,
  standingOf,
  useSealedWorld,
} from '../testing/sealed';

const { server, sealedGroup, keyedPhoneOf, pair } = useSealedWorld();

/** Whether any key on this phone decrypts the message. */
async function canDecrypt(phone, message) {
  const { chatId, senderId, sealed } = message;
  const address = {
    purpose: 'message',
    chatId,
    authorId: senderId,
    message,
  } as const;
  const tries = await Promise.allSettled(
    phone.keysSeen.map(key => openEnvelope(key, [], address, sealed.envelope)),
  );
  return tries.some(one => one.status === 'fulfilled');
}
const withKeys = (phone, chat) => ({
  keysSeen: Object.values(phone.state.sealing.keyrings[chat.id].keys).filter(
    Boolean,
  ),
});

test('texts, quotes, mentions, edits, reactions and polls work, and the server holds none of them', async () => {
  const { chat, ana, ben, cy, anas, bens, cys } = await sealedGroup();
  await anas.send(chat, 'zanzibar?');
  await expectSeen(bens, chat, ['zanzibar?']);
  const [first] = messagesOn(bens, chat);
  const mentions = [{ userId: cy.id, start: 0, length: 3 }];
  await bens.send(chat, {
    text: '@Cy zanzibar!',
    mentions,
    quotedMessageId: first.id,
  });
  await bens.send(chat, {
    poll: { question: 'When zanzibar', options: ['May', 'June'] },
  });
  await eventually(() => expect(messagesOn(cys, chat)).toHaveLength(3));
  const params = { id: messagesOn(cys, chat)[2].id };
  await callOn(anas, 'editMessage', {
    params: { id: first.id },
    body: { text: 'zanzibar, surely' },
  });
  await callOn(cys, 'react', {
    params: { id: first.id },
    body: { emoji: '🦒' },
  });
  await callOn(cys, 'vote', { params, body: { options: [0] } });
  await callOn(cys, 'vote', { params, body: { options: [1] } });
  await callOn(anas, 'endPoll', { params });

  for (const phone of [anas, bens, cys]) {
    await eventually(() =>
      expect(messagesOn(phone, chat)).toMatchObject([
        {
          text: 'zanzibar, surely',
          editedAt: expect.any(String),
          reactions: [{ userId: cy.id, emoji: '🦒' }],
        },
        {
          text: '@Cy zanzibar!',
          senderId: ben.id,
          mentions,
          quotedMessageId: first.id,
        },
        {
          poll: {
            closed: true,
            options: [{ voterIds: [] }, { text: 'June', voterIds: [cy.id] }],
          },
        },
      ]),
    );
  }
  expect(cys.chat(chat).mentionSeq).toBe(first.seq + 1);
  await expect(
    callOn(bens, 'vote', { params, body: { options: [0] } }),
  ).rejects.toMatchObject({ code: 'poll_closed' });
  expect(JSON.stringify(await ana.messages(chat))).not.toMatch(/zanzibar|🦒/);
  expect(filesHolding(server.config.dataDir, 'zanzibar', '🦒')).toEqual([]);
});

test('the server takes nothing in the clear there, and only an admin seals a group', async () => {
  const { chat, ana, ben, anas, bens } = await sealedGroup();
  await anas.send(chat, 'Sealed');
  await expectSeen(bens, chat, ['Sealed']);
  const [{ id, sealed }] = (await ana.messages(chat)).filter(one => one.sealed);
  const poll = { question: 'When', options: ['May', 'June'] };
  for (const content of [
    { text: 'Plain' },
    { poll },
    { text: 'Beside', sealed: { envelope: sealed.envelope } },
  ]) {
    expect(
      await ana.send(chat, { clientId: randomUUID(), ...content }),
    ).toMatchObject({ status: 'failed', error: { code: 'chat_sealed' } });
  }
  expect(
    (await ana.try('editMessage', { params: { id }, body: { text: 'Plain' } }))
      .code,
  ).toBe('chat_sealed');
  expect(
    (await ben.try('react', { params: { id }, body: { emoji: '👍' } })).code,
  ).toBe('chat_sealed');

  const other = await ana.group('Other', [ben]);
  await expect(bens.dispatch(sealChat(other.id))).rejects.toMatchObject({
    code: 'admins_only',
  });
  expect(selectIsSealed(bens.state, other.id)).toBe(false);
});

test('earlier messages stay, and what was written offline before the seal goes out sealed', async () => {
  const { ana, ben, chat } = await pair();
  await ana.say(chat, 'Before');
  const [anas, bens] = [await keyedPhoneOf(ana), await keyedPhoneOf(ben)];
  const sent = [];
  bens.losesOutgoing = (_, payload) => !sent.push(payload);
  bens.setAirplaneMode(true);
  await bens.send(chat, 'Offline');
  await anas.dispatch(sealChat(chat.id));
  bens.setAirplaneMode(false);
  await anas.open(chat);
  await expectSeen(anas, chat, ['Before', 'Offline']);
  expect(JSON.stringify(sent)).not.toContain('Offline');

  const [before, offline] = messagesOn(anas, chat);
  await expect(
    callOn(anas, 'editMessage', { params: before, body: { text: 'New' } }),
  ).rejects.toMatchObject({ code: 'cannot_change' });
  const notes = await callOn(anas, 'createChat', {
    body: { type: 'group', title: 'Notes', memberIds: [] },
  });
  await anas.dispatch(forwardMessage(offline, [notes.id]));
  await anas.hasSentAll();
  expect((await ana.messages(notes)).at(-1)).toMatchObject({
    text: 'Offline',
    forwarded: true,
  });
});

test('a newcomer opens nothing earlier, and a removed member nothing later, even when handed it', async () => {
  const { chat, ana, cy, max, anas, bens, cys, maxs } = await sealedGroup();
  await bens.send(chat, 'Early');
  await expectSeen(cys, chat, ['Early']);
  const cysKeys = withKeys(cys, chat);
  await callOn(anas, 'addMembers', {
    params: chat,
    body: { userIds: [max.id] },
  });
  await eventually(() =>
    expect(standingOf(cys, chat).readerIds).toHaveLength(4),
  );
  cysKeys.keysSeen.push(...withKeys(cys, chat).keysSeen);
  await cy.call('removeMember', { params: { id: chat.id, userId: cy.id } });
  await bens.send(chat, 'Late');
  await eventually(() => expect(maxs.chat(chat)).toBeDefined());
  await maxs.open(chat);
  await expectSeen(maxs, chat, ['Late']);
  await expectSeen(anas, chat, ['Early', 'Late']);

  const [early, late] = (await ana.messages(chat)).filter(one => one.sealed);
  const maxsKeys = withKeys(maxs, chat);
  expect([
    await canDecrypt(cysKeys, early),
    await canDecrypt(cysKeys, late),
  ]).toEqual([true, false]);
  expect([
    await canDecrypt(maxsKeys, early),
    await canDecrypt(maxsKeys, late),
  ]).toEqual([false, true]);
});

test('one who comes in by a way that no device signed waits until an admin lets them in', async () => {
  const { chat, ana, max, anas, bens, maxs } = await sealedGroup();
  await ana.call('addMembers', { params: chat, body: { userIds: [max.id] } });
  await bens.send(chat, 'Without Max');
  await bens.hasSentAll();
  await eventually(() =>
    expect(standingOf(anas, chat).outsiderIds).toEqual([max.id]),
  );
  await eventually(() => expect(standingOf(maxs, chat)?.isLetIn).toBe(false));
  await maxs.open(chat);
  await expectSeen(maxs, chat, ['no_key']);
  await maxs.send(chat, 'Hello');

  await anas.dispatch(letIn(chat.id, [max.id]));
  await expectSeen(bens, chat, ['Without Max', 'Hello']);
  await expectSeen(maxs, chat, ['Hello']);
});

test('who has no keys is named, and a chat that the setting sealed waits for them', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const anas = await keyedPhoneOf(ana);
  const missing = { failure: { code: 'keys_missing', userIds: [ben.id] } };
  await expect(
    anas.dispatch(sealChat((await ana.group('Old', [ben])).id)),
  ).rejects.toMatchObject(missing);
  anas.dispatch(sealNewChosen(true));
  const group = { type: 'group', title: 'New', memberIds: [ben.id] };
  await expect(
    anas.engine.call(routes.createChat, { body: group }, []),
  ).rejects.toMatchObject(missing);

  const chat = await callOn(anas, 'createChat', {
    body: { type: 'direct', userId: ben.id },
  });
  expect(standingOf(anas, chat).keylessIds).toEqual([ben.id]);
  await eventually(() => expect(anas.chat(chat)).toBeDefined());
  const { sealing } = anas.engine.live;
  const { keyrings } = await sealing.sealer();
  await sealing.resume();
  await keyrings.refresh(chat.id);
  // While nothing waits for them, a heartbeat does not ask for his keys.
  const asking = vi.spyOn(keyrings, 'keyForSending');
  await sealing.resume();
  expect(asking).not.toHaveBeenCalled();

  await anas.send(chat, 'When you are ready');
  await eventually(() => expect(asking).toHaveBeenCalled());
  expect(await ana.messages(chat)).toEqual([]);
  const bens = await keyedPhoneOf(ben);
  await eventually(() =>
    expect(bens.chat(chat)?.lastMessage).toMatchObject({
      text: 'When you are ready',
      seal: {},
    }),
  );
});
