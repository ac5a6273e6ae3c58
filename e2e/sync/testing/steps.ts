// What people and networks do in the convergence test.
import { deepStrictEqual } from 'node:assert';
import { fileChat } from '../../../app/src/redux/features/chats/filing';
import { circleApi } from '../../../app/src/redux/features/circle/circleApi';
import { goalsApi } from '../../../app/src/redux/features/goals/goalsApi';
import {
  loadAround,
  loadOlder,
  markSeen,
  needQuoted,
  openChat,
} from '../../../app/src/redux/features/messages/messageThunks';
import {
  deleteMessage,
  editMessage,
  forwardMessage,
  queueReaction,
} from '../../../app/src/redux/features/outbox/outboxThunks';
import {
  queueClosing,
  queuePin,
  queueSave,
  queueVote,
} from '../../../app/src/redux/features/outbox/changeThunks';
import { savedApi } from '../../../app/src/redux/features/saved/savedApi';
import { wishesApi } from '../../../app/src/redux/features/wishes/wishesApi';
import { expireMessages } from '../../../server/src/messages/expiry';

export const pickFrom = <T>(items: T[], pick: number) =>
  items[pick % items.length];
const quietly = (work: Promise<unknown>) => void work.catch(() => {});

const ENDPOINTS = {
  ...circleApi.endpoints,
  ...goalsApi.endpoints,
  ...savedApi.endpoints,
  ...wishesApi.endpoints,
};
const LISTS = [
  'getCircle',
  'listMyWishes',
  'listFriendsWishes',
  'listGoals',
  'listAchievements',
] as const;

export const showLists = phone =>
  Promise.all(
    [...LISTS, 'listSavedMessages'].map(name =>
      phone.dispatch(ENDPOINTS[name].initiate()),
    ),
  );

/** On the screens that show them, and in the cache. */
export async function assertListsAgree({ state }, owner) {
  for (const name of LISTS) {
    const fresh = await owner.call(name);
    const { data: shown = fresh } = ENDPOINTS[name].select()(state);
    const cached = state.cache[`${name}(undefined)`]?.data;
    deepStrictEqual(
      { name, shown, cached },
      { name, shown: fresh, cached: fresh },
    );
  }
  // The saved list is kept for its words. Reactions and votes are read from the chat.
  const words = ({ messages }) => messages.map(({ id, text }) => [id, text]);
  deepStrictEqual(
    words(state.cache['listSavedMessages(undefined)'].data),
    words(await owner.call('listSavedMessages')),
  );
}

const wishOf = (people, pick: number) => ({
  title: `wish ${pick}`,
  visibility: pick % 4 ? 'circle' : 'selected',
  visibleTo: pick % 4 ? undefined : [pickFrom<any>(people, pick >> 2).id],
});

const GOAL = {
  title: 'Run',
  target: '10',
  unit: 'km',
  deadline: '2999-01-01',
  timeZone: 'UTC',
};

/** Each gets the world, and the phone, its owner, the chat and a message that a step picked. */
export const STEPS = {
  async send({ phone, chat, message, pick, sent }) {
    const quotedMessageId = pick % 3 === 0 ? message?.id : null;
    await phone.send(chat, { text: `text ${sent.length}`, quotedMessageId });
    sent.push({ phone, item: phone.outbox.at(-1) });
  },
  forward: ({ phone, message, group }) =>
    message && phone.dispatch(forwardMessage(message, [group.id])),
  react: ({ phone, message, pick }) =>
    message &&
    phone.dispatch(
      queueReaction(message.id, pickFrom(['👍', '❤️', null], pick)),
    ),
  edit: ({ phone, message, pick }) =>
    message &&
    !message.poll &&
    phone.dispatch(editMessage(message.id, `edit ${pick}`)),
  hide: ({ phone, message }) =>
    message && phone.dispatch(deleteMessage(message.id, 'me')),
  delete: ({ phone, message }) =>
    message && phone.dispatch(deleteMessage(message.id, 'everyone')),
  poll: ({ phone, chat, pick }) =>
    phone.send(chat, {
      poll: {
        question: `poll ${pick}`,
        options: ['a', 'b', 'c'],
        multiple: pick % 2 === 0,
      },
    }),
  vote({ phone, chat, pick }) {
    const poll = phone.thread(chat).messages.findLast(one => one.poll);
    if (!poll) return;
    const options = pickFrom([[0], [1], [0, 2], []], pick);
    return phone.dispatch(
      pick % 9 ? queueVote(poll.id, options) : queueClosing(poll.id),
    );
  },
  pinMessage: ({ phone, message }) =>
    message && quietly(phone.dispatch(queuePin(message.id, !message.pinned))),
  save: ({ phone, message, pick }) =>
    message && phone.dispatch(queueSave(message.id, pick % 4 > 0)),
  groupRules: ({ ana, group, pick }) =>
    ana.try('updateGroup', {
      params: { id: group.id },
      body: {
        description: `about ${pick}`,
        onlyAdminsPost: pick % 5 === 0,
        onlyAdminsPin: pick % 3 === 0,
      },
    }),
  read: ({ phone, chat, message }) =>
    message &&
    phone.dispatch(markSeen(chat.id, { seq: message.seq, atBottom: true })),
  scroll({ phone, chat, pick }) {
    phone.dispatch(openChat(chat.id));
    quietly(
      phone.dispatch(pick % 2 ? loadOlder(chat.id) : loadAround(chat.id, 3)),
    );
  },
  quotes({ phone, chat }) {
    for (const { quotedMessageId } of phone.thread(chat).messages) {
      if (quotedMessageId) phone.dispatch(needQuoted(quotedMessageId));
    }
  },
  remove: ({ ana, cy, group }) =>
    ana.try('removeMember', { params: { id: group.id, userId: cy.id } }),
  add: ({ ana, cy, group }) =>
    ana.try('addMembers', {
      params: { id: group.id },
      body: { userIds: [cy.id] },
    }),
  pin: ({ owner, chat, pick }) =>
    owner.try('updateChatSettings', {
      params: { id: chat.id },
      body: { pinned: pick % 2 === 0 },
    }),
  file: ({ phone, chat, pick }) =>
    phone.dispatch(
      fileChat(chat.id, {
        [pick % 2 ? 'archived' : 'markedUnread']: pick % 3 > 0,
      }),
    ),
  timer: ({ ana, owner, chat, group, pick }) =>
    (chat === group ? ana : owner).try('updateGroup', {
      params: { id: chat.id },
      body: { disappearAfter: pickFrom([5, 10, 3600, null], pick) },
    }),
  expire: ({ server }) => expireMessages(server.ctx),
  block: ({ owner, people, pick }) =>
    owner.try(pick % 2 ? 'block' : 'unblock', {
      params: { userId: pickFrom<any>(people, pick).id },
    }),
  wish: ({ owner, people, pick }) =>
    owner.try('createWish', { body: wishOf(people, pick) }),
  async changeWish({ owner, people, pick }) {
    const wish = pickFrom<any>((await owner.call('listMyWishes')).wishes, pick);
    const change = pickFrom(['updateWish', 'fulfilWish', 'deleteWish'], pick);
    const body = change === 'updateWish' ? wishOf(people, pick + 1) : undefined;
    if (wish) await owner.try(change, { params: { id: wish.id }, body });
  },
  async reserve({ owner, pick }) {
    const { wishes } = await owner.call('listFriendsWishes');
    const wish = pickFrom<any>(wishes, pick);
    const change = pick % 3 ? 'reserveWish' : 'cancelReservation';
    if (wish) await owner.try(change, { params: { id: wish.id } });
  },
  async goal({ owner, pick }) {
    const goal = pickFrom<any>((await owner.call('listGoals')).goals, pick);
    if (!goal) return owner.call('createGoal', { body: GOAL });
    const params = { id: goal.id };
    if (pick % 4 === 0) return owner.call('deleteGoal', { params });
    return owner.try('addGoalEntry', { params, body: { amount: '4' } });
  },
  contact: ({ owner, people, pick }) =>
    owner.try('updateContact', {
      params: { userId: pickFrom<any>(people, pick).id },
      body: { localName: `name ${pick}`, archived: pick % 4 === 0 },
    }),
  contactGroup: ({ owner, pick }) =>
    owner.try('createContactGroup', { body: { name: `group ${pick}` } }),
  rename: ({ owner, pick }) =>
    owner.call('updateMe', { body: { displayName: `Name ${pick}` } }),
  loseEvents({ phone, pick }) {
    let count = pick;
    phone.losesIncoming = phone.losesOutgoing = () => count++ % 3 === 0;
  },
  loseAcks: ({ phone }) =>
    (phone.losesIncoming = event => event === 'message.ack'),
  breakLink: ({ phone, pick }) =>
    phone.link.set(pickFrom(['down', 'stalled', 'deaf'], pick)),
  heal({ phone }) {
    phone.losesIncoming = phone.losesOutgoing = () => false;
    phone.link.set('up');
    phone.online.set(true);
  },
  async restartPhone({ simulation, phone, pick }) {
    await simulation.finish(phone.restart());
    // Else its lists lie in its cache, and no screen follows them.
    if (pick % 2) showLists(phone);
  },
  restartServer({ phones, server }) {
    // As a crash would.
    phones.forEach(phone => phone.link.cut());
    return server.restart();
  },
};

/** How many times as often as the others a step is taken. */
export const OFTEN = {
  send: 10,
  timer: 2,
  expire: 2,
  heal: 5,
  react: 3,
  poll: 2,
  vote: 5,
  pinMessage: 2,
  save: 2,
  edit: 2,
  hide: 2,
  delete: 2,
  read: 3,
};
