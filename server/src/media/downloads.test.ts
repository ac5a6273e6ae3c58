import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../platform/time';
import type { Person } from '../testing/client';
import { useServer } from '../testing/server';
import { sweepMedia } from './sweep';
import { keysOf } from './testing/blobs';
import { photo } from './testing/fixtures';
import { download, upload } from './testing/uploads';

const server = useServer();
const family = async () =>
  (await server.family('Ana', 'Ben', 'Cy')) as [Person, Person, Person];
const picture = async (who: Person) => upload(who, 'photo', await photo());

/** For each person, whether they get both the item and its thumbnail. */
async function reach(item: any, ...people: Person[]) {
  const answers = [];
  for (const person of people) {
    const { status } = await download(person, item.url);
    expect((await download(person, item.thumbnailUrl)).status).toBe(status);
    answers.push(status === 200 || (status === 404 ? false : status));
  }
  return answers;
}

async function isKeptAfter(ms: number, item: any) {
  server.advance(ms);
  await sweepMedia(server.ctx);
  const keys = await keysOf(server.ctx.blobs);
  return keys.some(key => key.startsWith(item.id));
}

test('only those who see the message get its attachment', async () => {
  const [ana, ben, cy] = await family();
  const item = await picture(ana);
  expect(await reach(item, ana, ben)).toEqual([true, false]);
  expect((await download(server.guest(), item.url)).status).toBe(401);

  const group = await ana.group('Two', [ben]);
  await ana.say(group, { attachmentIds: [item.id] });
  const params = { id: group.id, userId: ben.id };
  await ana.call('addMembers', { params, body: { userIds: [cy.id] } });
  expect(await reach(item, ana, ben, cy)).toEqual([true, true, false]);
  await ana.call('removeMember', { params });
  expect(await reach(item, ben)).toEqual([false]);
});

test('a forward stores no copy, and outlasts the original', async () => {
  const [ana, ben, cy] = await family();
  const item = await picture(ana);
  const first = await ana.say(await ana.direct(ben), {
    attachmentIds: [item.id],
  });
  const onward = await ben.direct(cy);
  const stolen = await ben.send(onward, { attachmentIds: [item.id] });
  expect(stolen.error.code).toBe('attachment_unavailable');
  const second = await ben.say(onward, { forwardedFromId: first.id });
  expect(second.attachments).toEqual([item]);

  const query = { for: 'everyone' };
  await ana.call('deleteMessage', { params: { id: first.id }, query });
  await ana.call('discardUpload', { params: item });
  expect(await isKeptAfter(2 * DAY_MS, item)).toBe(true);
  expect(await reach(item, ana, ben, cy)).toEqual([false, true, true]);

  await ben.call('deleteMessage', { params: { id: second.id }, query });
  expect(await reach(item, ana, ben, cy)).toEqual([false, false, false]);
  expect(await isKeptAfter(0, item)).toBe(false);
});

test('an upload that is never used lasts a day, or until discarded', async () => {
  const [ana, ben] = await family();
  const [unused, unwanted] = [await picture(ana), await picture(ana)];
  expect((await ben.try('discardUpload', { params: unused })).status).toBe(404);
  await ana.call('discardUpload', { params: unwanted });
  expect(await isKeptAfter(0, unwanted)).toBe(false);
  expect(await isKeptAfter(23 * HOUR_MS, unused)).toBe(true);
  expect(await isKeptAfter(2 * HOUR_MS, unused)).toBe(false);
});

test('avatars, and group, wish and card photos each have their audience', async () => {
  const [ana, ben, cy] = await family();
  const stranger = await server.person('Max');
  const uses: [(photoId: string) => Promise<unknown>, boolean[]][] = [
    [avatarId => ana.call('updateMe', { body: { avatarId } }), [true, true]],
    [
      photoId => {
        const group = { type: 'group', title: 'Us', memberIds: [cy.id] };
        return ana.call('createChat', { body: { ...group, photoId } });
      },
      [false, true],
    ],
    [
      photoId => {
        const wish = {
          title: 'Kite',
          visibility: 'selected',
          visibleTo: [ben.id],
        };
        return ana.call('createWish', { body: { ...wish, photoId } });
      },
      [true, false],
    ],
    [
      photoId => {
        const card = { name: 'Shop', issuer: 'Shop', type: 'loyalty' };
        return ana.call('createCard', { body: { ...card, photoId } });
      },
      [false, false],
    ],
  ];
  for (const [use, seen] of uses) {
    const item = await picture(ana);
    await use(item.id);
    expect(await isKeptAfter(2 * DAY_MS, item)).toBe(true);
    expect(await reach(item, ana, ben, cy, stranger)).toEqual([
      true,
      ...seen,
      false,
    ]);
  }
});

test('a range gives exactly its bytes', async () => {
  const ana = await server.person('Ana');
  const bytes = randomBytes(1000);
  const { url } = await upload(ana, 'file', bytes);
  for (const [range, start, end] of [
    ['bytes=0-1', 0, 1],
    ['bytes=-100', 900, 999],
    ['bytes=990-', 990, 999],
    ['bytes=500-5000', 500, 999],
    ['bytes=-5000', 0, 999],
  ] as const) {
    const got = await download(ana, url, range);
    expect(got.status).toBe(206);
    expect(got.headers.get('content-range')).toBe(`bytes ${start}-${end}/1000`);
    expect(got.bytes).toEqual(bytes.subarray(start, end + 1));
  }
  expect((await download(ana, url, 'bytes=1000-')).status).toBe(416);
  expect((await download(ana, url, 'bytes=a-b')).bytes).toEqual(bytes);
  const head = await ana.fetch(url, { method: 'HEAD' });
  expect(head.headers.get('content-length')).toBe('1000');
});

test.each(['a.html', 'a.svg'])('%s is only ever a download', async name => {
  const ana = await server.person('Ana');
  const page = Buffer.from('<svg><script>alert(1)</script></svg>');
  const { url } = await upload(ana, 'file', page, name);
  expect(Object.fromEntries((await download(ana, url)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename="${name}"`,
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
});
