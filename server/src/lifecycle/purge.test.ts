import { existsSync } from 'node:fs';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { issueCode } from '../accounts/codes';
import { keysOf } from '../media/testing/blobs';
import { download, upload } from '../media/testing/uploads';
import { newSnapshotFolder } from '../platform/database/snapshot';
import { DAY_MS } from '../platform/time';
import { hashOf } from '../testing/client';
import { expectErrors } from '../testing/logged';
import { freshPhone, useServer } from '../testing/server';
import { purge } from './purge';
import { dump, filesHolding, useEverything } from './testing/life';

const MARK = 'zanzibar';

/** Tables that hold nothing about any account. */
const IMPERSONAL = ['meta', 'format', 'loose_blobs'];

/** The only places where an erased account's random id may stay. */
const ID_STAYS_IN = [
  'blocks.user_id',
  'chats.created_by',
  'chats.unique_key',
  'members.added_by',
  'members.peer_id',
  'members.user_id',
  'messages.notice',
  'messages.sender_id',
  // Signed and chained, so the other members' devices would refuse a change.
  'rosters.roster',
  'users.id',
];

const placesOf = (tables, text: string) =>
  Object.entries<any[]>(tables)
    .flatMap(([table, rows]) =>
      Object.keys(rows[0] ?? {})
        .filter(column => rows.some(row => `${row[column]}`.includes(text)))
        .map(column => `${table}.${column}`),
    )
    .sort();

describe('a deleted account', () => {
  const server = useServer();
  let ana, ben, cy, max, made, before, cached;

  beforeAll(async () => {
    [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
    max = await server.person('Max');
    made = await useEverything(MARK, [ana, ben, cy], max);
    // Enough to split the database's pages many times.
    const chatter = (who, text) =>
      Array.from({ length: 140 }, (_, n) =>
        who.say(made.group, text.repeat(n + 1)),
      );
    await Promise.all([chatter(ana, MARK), chatter(cy, 'hello ')].flat());
    await issueCode(server.ctx, ana.phone);
    before = await dump(server.ctx);
    await ana.call('deleteMe');
    cached = await ben.chat(made.direct);
    // As two servers would.
    await Promise.all([purge(server.ctx), purge(server.ctx)]);
  });

  test('had something in every table, so a new one must join this test', () => {
    const unused = Object.keys(before).filter(
      table => before[table].length === 0 && !IMPERSONAL.includes(table),
    );
    expect(unused).toEqual([]);
  });

  test('leaves only its random id in the tables', async () => {
    const tables = await dump(server.ctx);
    for (const text of [MARK, ana.phone, hashOf(ana.phone), '🎉']) {
      expect(placesOf(tables, text)).toEqual([]);
    }
    expect(ID_STAYS_IN).toEqual(
      expect.arrayContaining(placesOf(tables, ana.id)),
    );
    expect(tables.users.find(user => user.id === ana.id).phone_key).toBeNull();
  });

  test("is gone from the database's files and from the media", async () => {
    expect(await keysOf(server.ctx.blobs)).toEqual([]);
    const texts = [MARK, ana.phone, hashOf(ana.phone)];
    expect(filesHolding(server.config.dataDir, ...texts)).toEqual([]);
    expect((await download(ben, made.file.url)).status).toBe(404);
  });

  test('shows as "Deleted account", also to a device with a copy', async () => {
    expect(cached.title).toBe('Deleted account');
    const { rev, memberRev } = cached;
    const changes = await ben.call('listChanges', {
      params: { id: made.direct.id },
      query: { rev, memberRev },
    });
    expect(changes.reset).toBe(true);
    expect(await ben.messages(made.direct)).toMatchObject([
      { senderId: ana.id, text: null, deleted: 'account', reactions: [] },
      { senderId: ben.id, text: 'Noted', reactions: [] },
    ]);
  });

  test('hands on its group, and frees the wish that it had reserved', async () => {
    const heirs = [await ben.chat(made.group), await cy.chat(made.group)];
    expect(heirs.map(chat => chat.role).sort()).toEqual(['admin', 'member']);
    const params = { id: made.reserved.id };
    expect((await ben.call('getWish', { params })).state).toBe('open');
  });

  test('frees its number for a new, empty account that is still blocked', async () => {
    expect((await ana.try('getMe')).status).toBe(401);
    const again = await server.person('Ana', ana.phone);
    expect(again.id).not.toBe(ana.id);
    expect(await again.chats()).toEqual([]);
    const { people } = await max.call('listBlocks');
    expect(people.map(person => person.id)).toContain(again.id);
  });
});

describe('the purge', () => {
  const server = useServer();

  test("runs at start, and leaves others' forwards whole", async () => {
    const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
    const [first, second] = [await ana.direct(ben), await ben.direct(cy)];
    const file = await upload(ana, 'file', Buffer.from('recipe'));
    const sent = await ana.say(first, { text: 'Hi', attachmentIds: [file.id] });
    await ben.say(second, { forwardedFromId: sent.id });
    await ana.call('deleteMe');
    await server.restart();
    await expect.poll(() => ben.texts(first)).toEqual([null]);
    await purge(server.ctx);
    expect(await cy.texts(second)).toEqual(['Hi']);
    expect(`${(await download(cy, file.url)).bytes}`).toBe('recipe');
  });

  test('takes a name and a seat as admin from an account that was purged with them', async () => {
    const [ivy, jo] = await server.family('Ivy Lane', 'Jo');
    const group = await ivy.group('Ours', [jo]);
    const { db, now } = server.ctx;
    await db
      .updateTable('users')
      .set({ deletion_requested_at: now(), purged_at: now() })
      .where('id', '=', ivy.id)
      .execute();
    await purge(server.ctx);
    expect((await jo.chat(group)).role).toBe('admin');
    expect(placesOf(await dump(server.ctx), 'Ivy Lane')).toEqual([]);
  });

  test('goes on to the next account when one fails', async () => {
    const [kim, ...leavers] = await server.family('Kim', 'Lou', 'Mo');
    for (const one of leavers) {
      await one.say(await one.direct(kim), 'Bye');
      await one.call('deleteMe');
    }
    const unpurged = async () =>
      (await dump(server.ctx)).users.filter(
        user => user.deletion_requested_at && !user.purged_at,
      );
    expectErrors(server.ctx.log, 'The purge of an account failed');
    vi.spyOn(server.ctx.effects, 'carryOut').mockImplementationOnce(() => {
      throw new Error('Broken');
    });
    await purge(server.ctx);
    expect(await unpurged()).toHaveLength(1);
    await purge(server.ctx);
    expect(await unpurged()).toEqual([]);
  });

  test('clears what has expired, and nothing sooner', async () => {
    const [dee, eve] = await server.family('Dee', 'Eve');
    const chat = await dee.direct(eve);
    await dee.say(chat, 'Kept');
    await eve.call('signOut');
    await server.guest().call('requestCode', { body: { phone: freshPhone() } });
    const snapshot = newSnapshotFolder(server.config.dataDir, 'test');
    const left = async () => {
      await purge(server.ctx);
      const { codes, spending, sessions } = await dump(server.ctx);
      const ended = sessions.filter(one => one.ended_at);
      return [
        ...[codes, spending, ended].map(rows => rows.length > 0),
        existsSync(snapshot),
      ];
    };
    expect(await left()).toEqual([true, true, true, true]);
    server.advance(8 * DAY_MS);
    expect(await left()).toEqual([false, false, false, false]);
    expect(await dee.texts(chat)).toEqual(['Kept']);
  });
});
