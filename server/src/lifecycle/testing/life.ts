import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { photo } from '../../media/testing/fixtures';
import { download, Resumable, upload } from '../../media/testing/uploads';
import { tableNames } from '../../platform/database/copy';
import { addKey, registerKeys } from '../../sealing/testing/pretend';
import type { Person } from '../../testing/client';

const on = (who: Person, name, id: string, body?: object) =>
  who.call(name, { params: { id }, body });

/** Each of the two posts a poll, on which the other votes, and which the other saves. */
async function usePolls(mark: string, me: Person, friend: Person) {
  const chat = await me.group('Outing', [friend]);
  for (const [author, voter, question] of [
    [me, friend, `${mark} asks`],
    [friend, me, 'When?'],
  ] as const) {
    const poll = { question, options: ['Now', 'Later'] };
    const { id } = await author.say(chat, { poll });
    await on(voter, 'vote', id, { options: [1] });
    await on(voter, 'addToSaved', id);
    await on(me, 'pinMessage', id);
  }
}

async function useSealing(mark: string, me: Person, friend: Person) {
  const [{ identity }] = await Promise.all([me, friend].map(registerKeys));
  await me.call('updateOwnKeys', {
    body: { identity, backup: mark, vault: { box: mark, rev: 0 } },
  });
  const chat = await me.group('Secrets', [friend]);
  const seal = await addKey(me, chat);
  const mine = await me.say(chat, { sealed: seal(mark) });
  const theirs = await friend.say(chat, { sealed: seal('noted') });
  const purpose = 'reaction';
  await on(friend, 'changeSealed', mine.id, { purpose, ...seal('heart') });
  await on(me, 'changeSealed', theirs.id, { purpose, ...seal(mark) });
}

/**
 * Has `me` use every feature, so that every table holds something of theirs.
 * All that they write holds `mark`. The three have each other in their Circles.
 */
export async function useEverything(
  mark: string,
  [me, friend, other]: Person[],
  stranger: Person,
) {
  const picture = async () =>
    (await upload(me, 'photo', await photo(), `${mark}.jpg`)).id;
  await me.call('updateMe', {
    body: { displayName: `${mark} name`, avatarId: await picture() },
  });

  const direct = await me.direct(friend);
  const group = await me.group('Family', [friend, other]);
  const file = await upload(me, 'file', Buffer.from(mark), `${mark}.txt`);
  const said = await me.say(direct, `${mark} says https://example.com/${mark}`);
  const attachmentIds = [file.id, await picture()];
  await me.say(group, { text: `${mark} shares`, attachmentIds });
  const reply = await friend.say(direct, {
    text: 'Noted',
    quotedMessageId: said.id,
  });
  await on(me, 'editMessage', said.id, { text: `${mark} edited` });
  await on(me, 'react', reply.id, { emoji: '🎉' });
  await on(friend, 'react', said.id, { emoji: '👍' });
  await on(me, 'deleteMessage', (await other.say(group, 'Hidden')).id);
  await on(me, 'updateChatSettings', direct.id, { pinned: true, mute: 'week' });
  await me.say(await me.group(`${mark} alone`, []), `${mark} note`);
  await usePolls(mark, me, friend);
  await useSealing(mark, me, friend);
  await me.call('updateReminders', { body: { afterSeconds: 3600 } });
  const club = await other.group('Club', []);
  const { code } = await on(other, 'createInvite', club.id);
  await me.call('applyToJoin', { params: { code } });
  await other.call('declineApplicant', {
    params: { id: club.id, userId: me.id },
  });
  await me.call('applyToJoin', { params: { code } });
  await me.call('createInvitation', { body: { name: `${mark} guest` } });

  for (const [owner, contact] of [
    [me, friend],
    [friend, me],
  ]) {
    const name = owner === me ? `${mark} set` : `Set ${club.id.slice(0, 8)}`;
    await owner.call('addNumber', {
      body: { phone: '+13035550100', localName: name },
    });
    const { id } = await owner.call('createContactGroup', { body: { name } });
    await owner.call('updateContact', {
      params: { userId: contact.id },
      body: { localName: `${mark} nickname`, groupIds: [id] },
    });
  }
  const shared = await me.call('showConnectCode');
  await stranger.call('redeemConnectCode', { body: shared });
  await me.group('Choir', [stranger]);
  await me.call('removeContact', { params: { userId: stranger.id } });
  await me.call('askToConnect', { params: { userId: stranger.id } });
  const link = await me.call('startLink', { body: { deviceName: mark } });
  await me.call('claimLink', { body: link });
  await me.call('block', { params: { userId: stranger.id } });
  await stranger.call('block', { params: { userId: me.id } });

  const wishFor = (owner: Person, viewer: Person, fields: object) =>
    owner.call('createWish', {
      body: { visibility: 'selected', visibleTo: [viewer.id], ...fields },
    });
  const wish = await wishFor(me, other, {
    title: `${mark} wish`,
    photoId: await picture(),
  });
  await on(other, 'reserveWish', wish.id);
  const reserved = await wishFor(friend, me, { title: 'Kite' });
  await on(me, 'reserveWish', reserved.id);
  const goal = await me.call('createGoal', {
    body: {
      title: `${mark} goal`,
      target: '10',
      unit: 'km',
      deadline: '2099-01-01',
      steps: [{ title: `${mark} step` }],
    },
  });
  await on(me, 'addGoalEntry', goal.id, { amount: '0.5', note: mark });
  await me.call('createCard', {
    body: {
      name: `${mark} card`,
      issuer: mark,
      type: 'loyalty',
      code: '0042',
      codeFormat: 'code128',
      photoId: await picture(),
    },
  });

  const unfinished = await Resumable.start(me, 'file', 1000, `${mark}.bin`);
  await unfinished.send(me, 0, Buffer.from(mark));
  return { direct, group, file, reserved };
}

/** All that a person sees through the API, with a digest of each file. */
export async function everythingSeenBy(person: Person) {
  const chats = [];
  const listed = await person.chats();
  for (const chat of listed.sort((a, b) => a.id.localeCompare(b.id))) {
    const messages = [];
    for (const message of await person.messages(chat)) {
      const { id, senderId, text, reactions, notice = null } = message;
      const { poll, sealed } = message;
      const files = [];
      for (const { url, fileName } of message.attachments) {
        const { status, bytes } = await download(person, url);
        const digest = createHash('sha256').update(bytes).digest('hex');
        files.push({ fileName, status, digest });
      }
      messages.push({
        id,
        senderId,
        text,
        reactions,
        notice,
        poll,
        sealed,
        files,
      });
    }
    const { rosters } = await on(person, 'listRosters', chat.id);
    chats.push({ title: chat.title, pinned: chat.pinned, messages, rosters });
  }
  const { goals } = await person.call('listGoals');
  const { contacts, groups } = await person.call('getCircle');
  const { identity, backup, vault } = await person.call('getOwnKeys');
  return {
    me: await person.call('getMe'),
    email: await person.call('getEmail'),
    keys: { identity, backup, vault },
    chats,
    saved: (await person.call('listSavedMessages')).messages.map(one => one.id),
    contacts: contacts.sort((a, b) => a.phone.localeCompare(b.phone)),
    groups,
    blocked: (await person.call('listBlocks')).people,
    wishes: (await person.call('listMyWishes')).wishes,
    goals: goals.map(({ daysLeft: _, ...goal }) => goal),
    cards: (await person.call('listCards')).cards,
  };
}

/** Every row of every table. */
export async function dump(database) {
  const tables: Record<string, any[]> = {};
  for (const name of await tableNames(database)) {
    const query = sql`select * from ${sql.table(name)}`;
    tables[name] = (await query.execute(database.db)).rows;
  }
  return tables;
}

export const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** The files under a folder whose bytes hold any of these texts. */
export const filesHolding = (folder: string, ...texts: string[]) =>
  filesIn(folder).filter(file => {
    const bytes = readFileSync(file);
    return texts.some(text => bytes.includes(text));
  });
