import { safeName } from '@kith/protocol/export';
import { RATES } from '@kith/protocol';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { upload } from '../../media/testing/uploads';
import { useServer } from '../../testing/server';
import { useEverything } from '../testing/life';
import { zipOf } from './archive';

const server = useServer();

async function exportOf(person, query = {}): Promise<Record<string, string>> {
  const zip = unzipSync(
    new Uint8Array(await person.call('exportMe', { query })),
  );
  return Object.fromEntries(
    Object.entries(zip).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

const textsIn = (files, title: string) =>
  Object.keys(files)
    .filter(path => /^chats.*json$/.test(path))
    .map(path => JSON.parse(files[path]))
    .find(chat => chat.title === title)
    .messages.filter(one => !one.notice)
    .map(one => one.text);

test("it holds all that is the user's, and every link in it leads somewhere", async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  await useEverything('quince', [ana, ben, cy], await server.person('Max'));
  const files = await exportOf(ana);

  expect(JSON.parse(files['account.json']).phone).toBe(ana.phone);
  expect(textsIn(files, 'Ben')).toEqual(['quince edited', 'Noted']);
  expect(textsIn(files, 'Family')).toEqual(['quince shares']);
  for (const [name, text] of Object.entries({
    contacts: 'quince nickname',
    wishes: 'quince wish',
    goals: 'quince step',
    cards: '0042',
  })) {
    expect(files[`${name}.json`]).toContain(text);
    expect(files['index.html']).toContain(text);
  }
  const media = Object.keys(files).filter(path => path.startsWith('media/'));
  expect(media).toHaveLength(5);
  expect(files[media.find(path => path.endsWith('.txt'))]).toBe('quince');

  const links = Object.keys(files)
    .filter(path => path.endsWith('.html'))
    .flatMap(page =>
      [...files[page].matchAll(/(?:href|src)="([^"#]+)"/g)].map(([, link]) =>
        posix.join(posix.dirname(page), decodeURIComponent(link)),
      ),
    );
  expect(links.length).toBeGreaterThan(6);
  expect(Object.keys(files)).toEqual(expect.arrayContaining(links));
});

test("its pages are in the reader's language and time zone", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const { createdAt } = await ana.say(await ana.group('Casa', [ben]), 'Hola');
  const timeZone = 'Asia/Kathmandu';
  const files = await exportOf(ana, { language: 'es', timeZone });
  expect(files['index.html']).toMatch(/lang="es".*Tus datos de Kith/s);
  const page = files['chats/1-Casa.html'];
  expect(page).toContain('creó el grupo');
  const there = new Date(Date.parse(createdAt) + 345 * 60_000);
  expect(page).toContain(`${there.toISOString().slice(13, 16)}</time>`);
});

test('it never tells who reserved a wish', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const body = { title: 'Kite', visibility: 'circle' };
  const { id } = await ana.call('createWish', { body });
  await ben.call('reserveWish', { params: { id } });
  const files = await exportOf(ana);
  expect(JSON.parse(files['wishes.json']).wishes[0].state).toBe('reserved');
  expect(
    Object.keys(files).filter(path => files[path].includes(ben.id)),
  ).toEqual(['contacts.json']);
});

test('a long chat is whole and in order, from when the user joined', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const group = await ana.group('Long', []);
  await ana.say(group, 'Before Ben');
  await ana.call('addMembers', {
    params: { id: group.id },
    body: { userIds: [ben.id] },
  });
  const texts = Array.from({ length: 250 }, (_, n) => `№${n}`);
  await Promise.all(texts.map(text => ana.say(group, text)));
  expect(textsIn(await exportOf(ben), 'Long')).toEqual(texts);
});

test("users' text stays text, in pages and in file names", async () => {
  const markup = '"><script>x</script>';
  const [ana, ben] = await server.family(markup, 'Ben');
  const group = await ana.group(`../../${markup}`, [ben]);
  const file = await upload(ana, 'file', Buffer.from('x'), '..\\..\\<b>?.txt');
  await ana.say(group, { text: markup, attachmentIds: [file.id] });
  const files = await exportOf(ben);
  for (const [path, text] of Object.entries(files)) {
    expect(path).toMatch(/^((chats|media)\/)?\w[\w.-]*$/);
    if (path.endsWith('.html')) expect(text).not.toContain('<script');
  }
  expect(files['index.html']).toContain('&lt;script&gt;');
});

test('any name becomes one that every file system takes', () => {
  const names = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(names, text => {
      expect(safeName(text)).not.toMatch(/[<>:"/\\|?*\p{C}]|[. ]$/u);
      expect(Buffer.byteLength(safeName(text))).toBeLessThan(200);
    }),
    { seed: 1 },
  );
  expect(safeName('Отпуск 2026.pdf')).toBe('Отпуск_2026.pdf');
});

test('the zip reads no faster than its reader, and lets go when the reader does', async () => {
  let read = 0;
  const bytes = new Readable({
    read() {
      read += 65_536;
      this.push(randomBytes(65_536));
    },
  });
  async function* entries() {
    yield { path: 'endless', content: bytes };
  }
  const closed = new Promise(resolve => bytes.once('close', resolve));
  const zip = zipOf(entries(), job => job());
  await once(bytes, 'pause');
  zip.destroy();
  await closed;
  expect(read).toBeLessThan(1024 ** 2);
});

test('exports are limited by the hour', async () => {
  const ana = await server.person('Ana');
  const asked = async () =>
    (await ana.fetch('/me/export', { method: 'HEAD' })).status;
  expect(await asked()).toBe(200);
  for (let n = 0; n < RATES.exports.points; n++) await ana.call('exportMe');
  expect(await asked()).toBe(429);
  expect((await ana.try('exportMe')).status).toBe(429);
});
