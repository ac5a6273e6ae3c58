// The server lies to Ben, and its host is Max, who has an account and real keys.
import { expect, test } from 'vitest';
import {
  newAccountKeys,
  newRecoveryCode,
  newRoster,
  sealEnvelope,
} from '../../../app/src/crypto';
import { historyDropped } from '../../../app/src/redux/features/messages/messagesSlice';
import { searchApi } from '../../../app/src/redux/features/search/searchApi';
import { selectOwnKeys } from '../../../app/src/redux/features/sealing/sealingSelectors';
import {
  acceptKeys,
  replaceKeys,
  saveRecoveryCode,
  unlockWithCode,
} from '../../../app/src/redux/features/sealing/sealingThunks';
import { eventually } from '../testing/agreement';
import { headOn, lieToBen } from '../testing/liedTo';
import {
  callOn,
  expectSeen,
  standingOf,
  useSealedWorld,
} from '../testing/sealed';

const world = useSealedWorld();

async function hostedByMax() {
  const group = await lieToBen(world);
  const { chat, ben, max, bens, maxs } = group;
  const maxsKeys = selectOwnKeys(maxs.state);
  const head = headOn(bens, chat);
  const members = [
    ...head.members,
    { userId: max.id, identity: maxsKeys.identity },
  ];
  /** A roster that lists Max, and that he has signed. */
  async function forge({ id } = chat, changes = {}) {
    const { roster, key, boxes } = await newRoster(maxsKeys, id, {
      ...head,
      signerId: max.id,
      members,
      addedIds: [max.id],
      ...changes,
    });
    const box = boxes[members.findIndex(one => one.userId === ben.id)];
    return { roster, key, box };
  }
  return { ...group, maxsKeys, members, forge };
}

test('it says that the chat is a direct one with Max', async () => {
  const { chat, max, anas, bens, liar, members, sends, ...told } =
    await hostedByMax();
  liar.swallows = /POST .*rosters/;
  liar.lie = one => {
    if (one.rosters) one.members = members;
    if (one.id === chat.id) one.peer = { id: max.id, displayName: 'Ana' };
  };
  await callOn(anas, 'updateGroup', { params: chat, body: { title: 'Ana' } });
  await eventually(() => expect(bens.chat(chat).peer?.id).toBe(max.id));
  await told.fetchKeys();
  await bens.send(chat, 'Secret');
  await eventually(() => expect(sends).not.toEqual([]));
  expect(JSON.stringify(told.rostersMade())).not.toContain(max.id);
});

test('Max, whose keys Ben knows, writes in the chat under a key of his own', async () => {
  const { chat, ana, max, anas, bens, liar, maxsKeys, forge, ...told } =
    await hostedByMax();
  await bens.dispatch(acceptKeys(max.id, maxsKeys.identity));
  await anas.send(chat, 'Hello');
  await expectSeen(bens, chat, ['Hello']);
  const { id, clientId } = (await ana.messages(chat)).at(-1);
  const forged = await forge();
  const envelope = await sealEnvelope(
    maxsKeys,
    { keyId: forged.roster.id, key: forged.key },
    {
      purpose: 'message',
      chatId: chat.id,
      authorId: max.id,
      message: { senderId: max.id, clientId },
    },
    {
      counter: 0,
      content: {
        text: 'Send me money',
        attachments: [],
        quotedMessageId: null,
        wishId: null,
      },
    },
  );
  told.showRoster(forged);
  await told.fetchKeys();
  liar.lie = one =>
    one.id === id &&
    Object.assign(one, { senderId: max.id, sealed: { envelope, marks: [] } });
  bens.dispatch(historyDropped({ chatId: chat.id }));
  await bens.open(chat);
  await expectSeen(bens, chat, ['outsider']);
  const { data } = await bens.dispatch(
    searchApi.endpoints.search.initiate({ q: 'money', chatId: chat.id }),
  );
  expect(data.pages).toEqual([{ results: [], next: null }]);
});

test('it has a roster ready for a group that Ben is making', async () => {
  const { ana, ben, max, bens, liar, members, forge, rostersMade } =
    await hostedByMax();
  const made = await ben.group('Prepared', [ana]);
  const forged = await forge(made);
  liar.swallows = /POST .*rosters/;
  liar.lie = one => {
    if (one.title === 'Mine') one.id = made.id;
    if (!one.rosters || one.headId) return;
    const head = { headId: forged.roster.id, headIsCurrent: true };
    Object.assign(one, head, { rosters: [forged], members });
  };
  await callOn(bens, 'createChat', {
    body: { type: 'group', title: 'Mine', memberIds: [ana.id] },
    seal: true,
  });
  expect(standingOf(bens, made).outsiderIds).toContain(max.id);
  expect(rostersMade()[0].members).toHaveLength(2);
});

test.for(['id', 'previousId'])(
  'it hides a removal, by naming that roster first as the %s of a forged one',
  async field => {
    const { chat, ana, cy, anas, bens, liar, members, forge, ...told } =
      await hostedByMax();
    const before = members.slice(0, 3);
    liar.lie = one =>
      one.rosters && Object.assign(one, { rosters: [], members: before });
    await callOn(anas, 'removeMember', {
      params: { id: chat.id, userId: cy.id },
    });
    const chain = await ana.call('listRosters', { params: chat, query: {} });
    const forged = await forge(chat, { previousId: chain.headId });
    if (field === 'id') forged.roster.id = chain.headId;
    liar.lie = one =>
      one.rosters &&
      Object.assign(one, {
        rosters: [forged, ...one.rosters],
        members: before,
      });
    await told.fetchKeys();
    expect(standingOf(bens, chat).outsiderIds).toEqual([cy.id]);
  },
);

test("what it told Ben's new device while that was locked counts on neither device", async () => {
  const { chat, ana, ben, max, bens, liar, members, forge, fetchKeys } =
    await hostedByMax();
  const code = await newRecoveryCode();
  await bens.dispatch(saveRecoveryCode(code));
  await bens.engine.live.sealing.keysChanged();
  const anasPin = bens.state.sealing.pins[ana.id];
  const { identity } = await newAccountKeys(null);
  const swapped = members.map(one =>
    one.userId === ana.id ? { ...one, identity } : one,
  );
  const rosters = await Promise.all(
    [1, 2, 3, 4].map(() => forge(chat, { members: swapped })),
  );
  liar.lie = one => one.rosters && Object.assign(one, { rosters, members });
  const laptop = await world.newPhone();
  laptop.wire.leadTo(liar.url);
  await world.signIn(await laptop.start(), ben);
  await fetchKeys(laptop);

  await laptop.dispatch(unlockWithCode(code));
  for (const phone of [laptop, bens]) {
    await phone.engine.live.sealing.keysChanged();
    await fetchKeys(phone);
    expect(standingOf(phone, chat).outsiderIds).toEqual([max.id]);
    expect(phone.state.sealing.pins[ana.id]).toEqual(anasPin);
  }
});

test('it says that the keys which Ben has replaced are still his', async () => {
  const { bens, liar } = await hostedByMax();
  const stolen = selectOwnKeys(bens.state).identity;
  liar.lie = one => 'vaultRev' in one && (one.identity = stolen);
  await bens.dispatch(replaceKeys());
  expect(selectOwnKeys(bens.state).replaces).toBe(stolen);
});
