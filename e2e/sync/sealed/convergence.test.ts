// WebCrypto runs on real threads, so here a seed repeats the steps, and not each packet.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openChat } from '../../../app/src/redux/features/messages/messageThunks';
import { letIn } from '../../../app/src/redux/features/sealing/sealingThunks';
import { allMessages, eventually } from '../testing/agreement';
import {
  callOn,
  messagesOn,
  standingOf,
  useSealedWorld,
} from '../testing/sealed';

const RUNS = Number(process.env.SYNC_RUNS ?? 3);
const SEED = Number(process.env.SYNC_SEED ?? 20_270_110);

const world = useSealedWorld();

const NAMES = [
  'send',
  'send',
  'allSend',
  'offline',
  'online',
  'online',
  'restart',
  'add',
  'add',
  'remove',
  'leave',
];
const steps = fc.array(
  fc.record({ name: fc.constantFrom(...NAMES), who: fc.nat(3) }),
  { minLength: 8, maxLength: 10 },
);
/** Before the snapshot, between it and the restore, and after that. */
const stories = fc.sample(fc.tuple(steps, steps, steps), {
  seed: SEED,
  numRuns: RUNS,
  unbiased: true,
});

test.for(stories)(
  'through changes of members, restarts and a restore, every message opens for all who may read it (%#)',
  async ([first, lost, last]) => {
    const { chat, ana, ben, cy, max, anas, bens, cys, maxs } =
      await world.sealedGroup();
    const [people, phones] = [
      [ana, ben, cy, max],
      [anas, bens, cys, maxs],
    ];
    const written = new Map<string, string>();
    async function send(phone) {
      if (!phone.chat(chat)) return;
      const text = `Number ${written.size}`;
      const queueing = phone.send(chat, text);
      written.set(phone.outbox.at(-1).id, text);
      await queueing;
    }
    /** Ana is the admin. A call may be refused, or meet no link. */
    const asAdmin = (name, input) =>
      Promise.allSettled([callOn(anas, name, input)]);
    const STEPS = {
      send: who => send(phones[who]),
      allSend: () => Promise.all(phones.map(send)),
      offline: who => phones[who].setAirplaneMode(true),
      online: () => phones.forEach(phone => phone.setAirplaneMode(false)),
      restart: who => phones[who].restart(),
      add: () =>
        asAdmin('addMembers', {
          params: chat,
          body: { userIds: [cy.id, max.id] },
        }),
      remove: who =>
        asAdmin('removeMember', {
          params: { id: chat.id, userId: people[2 + (who % 2)].id },
        }),
      // The key is then stale for all, so several make the next at once.
      async leave(who) {
        const leaver = people[2 + (who % 2)];
        await leaver.try('removeMember', {
          params: { id: chat.id, userId: leaver.id },
        });
        await STEPS.allSend();
      },
    };
    async function play(part) {
      for (const { name, who } of part) {
        await STEPS[name](who);
        await ana.call('getMe');
      }
    }

    await play(first);
    const putBack = await world.snapshotData();
    await play(lost);
    await putBack();
    await play(last);
    STEPS.online();

    const memberIds = (
      await ana.call('listMembers', { params: chat })
    ).members.map(one => one.id);
    const present = [...people.keys()].filter(at =>
      memberIds.includes(people[at].id),
    );
    await eventually(async () => {
      const { outsiderIds, readerIds } = standingOf(anas, chat);
      if (outsiderIds.length > 0) {
        await anas.dispatch(letIn(chat.id, outsiderIds));
      }
      expect(readerIds).toHaveLength(present.length);
    });
    await send(anas);
    for (const at of present) phones[at].dispatch(openChat(chat.id));
    await eventually(async () => {
      for (const at of present) {
        expect(phones[at].outbox.filter(item => !item.error)).toEqual([]);
        const stored = (await allMessages(people[at], chat)).filter(
          one => one.clientId,
        );
        expect(stored).not.toEqual([]);
        expect(
          messagesOn(phones[at], chat).map(one => one.seal.problem ?? one.text),
        ).toEqual(stored.map(one => written.get(one.clientId)));
      }
    });
  },
);
