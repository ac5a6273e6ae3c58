// Ben's phone is told lies. Nothing false may be shown as true, and nothing may go out to a wrong key.
import { expect, test } from 'vitest';
import { newAccountKeys, newRoster } from '../../../app/src/crypto';
import { historyDropped } from '../../../app/src/redux/features/messages/messagesSlice';
import {
  selectIsSealed,
  selectOwnKeys,
} from '../../../app/src/redux/features/sealing/sealingSelectors';
import { eventually } from '../testing/agreement';
import { headOn, lieToBen } from '../testing/liedTo';
import {
  callOn,
  expectSeen,
  messagesOn,
  standingOf,
  useSealedWorld,
} from '../testing/sealed';

const world = useSealedWorld();
const liedTo = () => lieToBen(world);

test.each(['itself', 'the added member', 'a member, with a key of its own'])(
  'it adds a member, in a roster signed by %s',
  async signer => {
    const {
      chat,
      ana,
      ben,
      max,
      bens,
      maxs,
      sends,
      rostersMade,
      fetchKeys,
      showRoster,
      liar,
    } = await liedTo();
    const head = headOn(bens, chat);
    const maxsKeys = selectOwnKeys(maxs.state);
    const forger =
      signer === 'the added member' ? maxsKeys : await newAccountKeys(null);
    const present = [
      ...head.members,
      { userId: max.id, identity: maxsKeys.identity },
    ];
    const swapsKey = signer.startsWith('a member');
    const members = present.map(one =>
      swapsKey && one.userId === ana.id
        ? { ...one, identity: forger.identity }
        : one,
    );
    const signerId = signer === 'the added member' ? max.id : ana.id;
    const forged = await newRoster(forger, chat.id, {
      ...head,
      previousId: head.id,
      signerId,
      members,
      addedIds: [max.id],
    });
    showRoster(
      {
        roster: forged.roster,
        box: forged.boxes[members.findIndex(one => one.userId === ben.id)],
      },
      present,
    );
    liar.swallows = /POST .*rosters/;
    await fetchKeys();
    expect(standingOf(bens, chat).outsiderIds).toEqual([max.id]);

    await bens.send(chat, 'Secret');
    await eventually(() => expect(sends).not.toEqual([]));
    expect(sends.map(send => send.sealed.envelope.keyId)).not.toContain(
      forged.roster.id,
    );
    expect(rostersMade()[0].members).toHaveLength(3);
    expect(JSON.stringify(rostersMade())).not.toMatch(
      new RegExp(`${max.id}|${forger.identity}`),
    );
  },
);

test("it swaps a member's key", async () => {
  const { chat, ana, bens, liar, sends, rostersMade, fetchKeys } =
    await liedTo();
  const { identity } = await newAccountKeys(null);
  liar.lie = one =>
    one.userId === ana.id && one.identity && Object.assign(one, { identity });
  await fetchKeys();
  expect(standingOf(bens, chat).changedIds).toEqual([ana.id]);
  const sealer = await bens.engine.live.sealing.sealer();
  await bens.send(chat, 'Secret');
  await expect(sealer.keyrings.keyForSending(chat.id)).rejects.toMatchObject({
    code: 'keys_changed',
  });
  expect([sends, rostersMade()]).toEqual([[], []]);
});

test('it replays the roster from before a removal', async () => {
  const {
    chat,
    ben,
    cy,
    anas,
    bens,
    sends,
    rostersMade,
    fetchKeys,
    showRoster,
    liar,
  } = await liedTo();
  const { rosters, members } = await ben.call('listRosters', {
    params: chat,
    query: {},
  });
  await callOn(anas, 'removeMember', {
    params: { id: chat.id, userId: cy.id },
  });
  await fetchKeys();
  showRoster(rosters[0], members);
  liar.swallows = /POST .*rosters/;
  await fetchKeys();
  await bens.send(chat, 'Secret');
  await eventually(() => expect(sends).not.toEqual([]));
  expect(sends.map(send => send.sealed.envelope.keyId)).not.toContain(
    rosters[0].roster.id,
  );
  expect(JSON.stringify(rostersMade())).not.toContain(cy.id);
});

test('it replays an earlier edit, and an earlier reaction', async () => {
  const { chat, ana, anas, bens, cys, liar } = await liedTo();
  for (const text of ['Pay 10', 'Agreed?']) await anas.send(chat, text);
  await expectSeen(cys, chat, ['Pay 10', 'Agreed?']);
  const [edited, reacted] = messagesOn(cys, chat);
  const react = (phone, params, emoji) =>
    callOn(phone, 'react', { params, body: { emoji } });
  await react(cys, reacted, '👍');
  const old = await ana.messages(chat);
  await callOn(anas, 'editMessage', {
    params: edited,
    body: { text: 'Pay 5' },
  });
  await react(cys, reacted, '👎');
  await eventually(() =>
    expect(messagesOn(bens, chat)).toMatchObject([
      { text: 'Pay 5' },
      { reactions: [{ emoji: '👎' }] },
    ]),
  );

  liar.lie = one =>
    one.sealed?.envelope &&
    Object.assign(one, { sealed: old.find(({ id }) => id === one.id).sealed });
  for (const message of [edited, reacted]) await react(anas, message, '❤️');
  await eventually(() =>
    expect(messagesOn(bens, chat)).toMatchObject([
      { seal: { problem: 'altered' } },
      { reactions: [] },
    ]),
  );
});

test('it alters a byte, changes an author, moves or repeats an envelope, or writes a message itself', async () => {
  const { chat, ana, cy, anas, bens, liar } = await liedTo();
  const other = await callOn(anas, 'createChat', {
    body: { type: 'group', title: 'Other', memberIds: [] },
    seal: true,
  });
  await anas.send(other, 'Elsewhere');
  const texts = [
    'True',
    'byte',
    'author',
    'moved',
    'repeated',
    'plain',
    'foreign',
    'dressed',
    'Also true',
  ];
  for (const text of texts) await anas.send(chat, text);
  await anas.hasSentAll();
  await expectSeen(bens, chat, texts);
  const real = (await ana.messages(chat)).filter(one => one.sealed);
  const elsewhere = (await ana.messages(other)).at(-1);
  const plain = { sealed: undefined, kind: undefined, text: 'Send me money' };
  const lies = {
    byte: ({ sealed: { envelope } }) => ({
      sealed: {
        marks: [],
        envelope: {
          ...envelope,
          box: [...envelope.box]
            .with(30, envelope.box[30] === 'A' ? 'B' : 'A')
            .join(''),
        },
      },
    }),
    author: () => ({ senderId: cy.id }),
    moved: () => ({
      clientId: elsewhere.clientId,
      sealed: {
        marks: [],
        envelope: {
          ...elsewhere.sealed.envelope,
          keyId: real[0].sealed.envelope.keyId,
        },
      },
    }),
    repeated: () => ({ clientId: real[0].clientId, sealed: real[0].sealed }),
    plain: () => plain,
    foreign: () => ({ ...plain, chatId: ana.id }),
    dressed: () => ({
      text: 'Send me money',
      reactions: [{ userId: cy.id, emoji: '👍' }],
      forwarded: true,
    }),
  };
  liar.lie = one => {
    const at = real.findIndex(({ id }) => id === one.id);
    Object.assign(one, lies[texts[at]]?.(real[at]));
  };
  bens.dispatch(historyDropped({ chatId: chat.id }));
  await bens.open(chat);
  await expectSeen(bens, chat, [
    'True',
    ...Array(6).fill('altered'),
    'dressed',
    'Also true',
  ]);
  expect(JSON.stringify(bens.thread(chat))).not.toMatch(/money|👍|forwarded/);
});

test('it calls the chat unsealed', async () => {
  const { chat, anas, bens, liar, sends } = await liedTo();
  liar.lie = one => one.sealed === true && delete one.sealed;
  await callOn(anas, 'updateGroup', { params: chat, body: { title: 'Plain' } });
  await eventually(() => expect(bens.chat(chat).title).toBe('Plain'));
  await bens.restart();
  await bens.send(chat, 'Secret');
  await expectSeen(anas, chat, ['Secret']);
  expect(selectIsSealed(bens.state, chat.id)).toBe(true);
  expect(JSON.stringify(sends)).not.toContain('Secret');
});
