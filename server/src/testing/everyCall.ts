import { randomUUID } from 'node:crypto';
import { photo } from '../media/testing/fixtures';
import { formOf, Resumable, upload } from '../media/testing/uploads';
import { hashOf } from './client';
import { freshPhone, type TestServer } from './server';

export const SECRET = 'sEcReT';

/** One of everything, all Ana's, with the secret word in whatever has text. */
export async function furnish(server: TestServer) {
  const [ana, ben, removed, blocked] = await server.family(
    'Ana',
    'Ben',
    'Cy',
    'Max',
  );
  const stranger = await server.person('Eve');
  await stranger.save(ana);
  await ana.call('block', { params: { userId: blocked.id } });
  const picture = await photo();
  const file = await upload(ana, 'photo', picture, `${SECRET}.jpg`);
  const group = await ana.group(SECRET, [ben, removed]);
  const message = await ana.say(group, {
    text: SECRET,
    attachmentIds: [file.id],
  });
  await ana.call('removeMember', {
    params: { id: group.id, userId: removed.id },
  });

  const create = (name, body) => ana.call(name, { body });
  const bodies = {
    wish: {
      title: SECRET,
      visibility: 'circle',
      priceEstimate: '49.90',
      link: 'https://example.org',
    },
    goal: {
      title: SECRET,
      target: '10',
      unit: 'km',
      deadline: '2999-01-01',
      timeZone: 'UTC',
      steps: [{ title: 'Start' }],
    },
    card: {
      name: SECRET,
      issuer: 'Shop',
      type: 'loyalty',
      code: '2001234567893',
      codeFormat: 'ean13',
    },
  };
  const goal = await create('createGoal', bodies.goal);
  await ana.call('addGoalEntry', { params: goal, body: { amount: '1' } });
  const wish = await create('createWish', {
    ...bodies.wish,
    visibility: 'selected',
    visibleTo: [ben.id, blocked.id],
  });
  const resumable = await Resumable.start(ana, 'file', 10);
  return {
    ana,
    ben,
    outsiders: { stranger, removed, blocked },
    bodies,
    picture,
    group,
    message,
    file,
    goal,
    wish,
    entry: (await ana.call('getGoal', { params: goal })).entries[0],
    card: await create('createCard', bodies.card),
    contactGroup: await create('createContactGroup', { name: SECRET }),
    session: (await ana.call('listSessions')).sessions[0],
    resumable: { id: resumable.path.split('/').at(-1) },
    invite: await ben
      .group('Open', [])
      .then(({ id }) => ben.call('createInvite', { params: { id } })),
  };
}

export type World = Awaited<ReturnType<typeof furnish>>;

/**
 * A well-formed use of every route, aimed at Ana's things where it can be, and
 * what someone else gets: `open` to anyone, their `own` data only, or `hidden`.
 * Those that end a sign-in come last.
 */
export function everyRoute(world: World) {
  const { ana, ben, group, message, goal, bodies } = world;
  const open = (body?) => ({ kind: 'open', input: { body } });
  const own = (input = {}) => ({ kind: 'own', input });
  const hidden = (of, rest = {}, more = {}) => ({
    kind: 'hidden',
    input: { params: { id: of.id, ...more }, ...rest },
  });
  const onBen = { userId: ben.id };
  const byCode = { params: { code: world.invite.code } };
  const byEntry = { entryId: world.entry.id };
  return {
    getSettings: open(),
    requestCode: open({ phone: freshPhone() }),
    verifyCode: open({
      phone: freshPhone(),
      code: '000000',
      deviceName: 'Pad',
    }),
    refresh: open({ refreshToken: `${world.session.id}.0.x` }),
    getMe: own(),
    updateMe: own({ body: { displayName: 'New', avatarId: null } }),
    exportMe: own(),
    listSessions: own(),
    endSession: hidden(world.session),
    lookUpPeople: own({ body: { ids: [ana.id] } }),

    matchContacts: own({ body: { hashes: [hashOf(ana.phone)] } }),
    getCircle: own(),
    updateContact: {
      kind: 'hidden',
      input: {
        params: { userId: ana.id },
        body: { groupIds: [world.contactGroup.id], archived: true },
      },
    },
    createContactGroup: own({ body: { name: 'Mine' } }),
    updateContactGroup: hidden(world.contactGroup, {
      body: { name: 'Mine', userIds: [ben.id] },
    }),
    deleteContactGroup: hidden(world.contactGroup),
    listBlocks: own(),
    block: own({ params: onBen }),
    unblock: own({ params: onBen }),

    listChats: own(),
    sync: own({ body: { epoch: null, stamps: { [group.id]: 0 } } }),
    createChat: own({ body: { type: 'group', title: 'Mine', memberIds: [] } }),
    getChat: hidden(group),
    updateGroup: hidden(group, { body: { title: 'Mine', photoId: null } }),
    updateChatSettings: hidden(group, { body: { pinned: true, mute: 'week' } }),
    acceptRequest: hidden(group),
    deleteRequest: hidden(group),
    listMembers: hidden(group),
    addMembers: hidden(group, { body: { userIds: [ben.id] } }),
    setRole: hidden(group, { body: { role: 'admin' } }, onBen),
    getInvite: hidden(group),
    createInvite: hidden(group),
    revokeInvite: hidden(group),
    approveApplicant: hidden(group, {}, onBen),
    declineApplicant: hidden(group, {}, onBen),
    removeMember: hidden(group, {}, onBen),
    previewInvite: own(byCode),
    applyToJoin: own(byCode),

    listMessages: hidden(group, { query: { limit: 5, around: 1 } }),
    listChanges: hidden(group, { query: { rev: 0, memberRev: 0 } }),
    listShared: hidden(group, { query: { kind: 'media', before: 9 } }),
    lookUpMessages: own({ body: { ids: [message.id] } }),
    search: own({
      query: { q: SECRET.slice(1), cursor: `9999999999999_${group.id}_1` },
    }),
    editMessage: hidden(message, { body: { text: 'Mine', mentions: [] } }),
    react: hidden(message, { body: { emoji: '👍' } }),
    listReceipts: hidden(message),

    upload: own({ body: formOf(world.picture, 'a.jpg', { kind: 'file' }) }),
    startResumable: own({
      headers: {
        'tus-resumable': '1.0.0',
        'upload-length': '10',
        'upload-metadata': `kind ${btoa('file')},fileName ${btoa('a')}`,
      },
    }),
    getResumable: hidden(world.resumable),
    continueResumable: hidden(world.resumable),
    finishResumable: hidden(world.resumable),
    cancelResumable: hidden(world.resumable),
    download: hidden(world.file),
    downloadThumbnail: hidden(world.file),
    setPoster: hidden(world.file),
    discardUpload: hidden(world.file),
    deleteMessage: hidden(message, { query: { for: 'everyone' } }),

    createWish: own({ body: { ...bodies.wish, title: 'Mine' } }),
    listMyWishes: own(),
    listFriendsWishes: own(),
    getWish: hidden(world.wish),
    updateWish: hidden(world.wish, { body: bodies.wish }),
    reserveWish: hidden(world.wish),
    cancelReservation: hidden(world.wish),
    fulfilWish: hidden(world.wish),
    deleteWish: hidden(world.wish),

    createGoal: own({ body: { ...bodies.goal, title: 'Mine' } }),
    listGoals: own(),
    listAchievements: own(),
    getGoal: hidden(goal),
    updateGoal: hidden(goal, { body: bodies.goal }),
    markGoalStep: hidden(goal, { body: { done: true } }, { index: 0 }),
    addGoalEntry: hidden(goal, { body: { amount: '1', note: 'Run' } }),
    updateGoalEntry: hidden(goal, { body: { amount: '2' } }, byEntry),
    deleteGoalEntry: hidden(goal, {}, byEntry),
    deleteGoal: hidden(goal),

    createCard: own({ body: { ...bodies.card, name: 'Mine' } }),
    listCards: own(),
    orderCards: hidden(world.card, { body: { ids: [world.card.id] } }),
    updateCard: hidden(world.card, { body: bodies.card }),
    deleteCard: hidden(world.card),

    signOut: own(),
    deleteMe: own(),
  };
}

/** Well-formed uses of every event, aimed at Ana's things. `ownChatId` is a chat of the sender's. */
export function everyEvent(
  { group, message, file, wish }: World,
  ownChatId: string,
) {
  const chatId = group.id;
  const send = fields => ({
    clientId: randomUUID(),
    chatId: ownChatId,
    ...fields,
  });
  return {
    'message.send': [
      send({ chatId, text: 'Hello', mentions: [] }),
      send({ forwardedFromId: message.id }),
      send({ text: 'Hello', quotedMessageId: message.id }),
      send({ attachmentIds: [file.id] }),
      send({ wishId: wish.id }),
    ],
    read: [{ chatId, lastReadMessageId: message.id }],
    delivered: [{ chatId, seq: message.seq }],
    typing: [{ chatId }],
    heartbeat: [{}],
  };
}
