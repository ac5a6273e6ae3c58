import { storableFileName } from '@kith/protocol';
import fc from 'fast-check';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Person } from '../testing/client';
import { useServer } from '../testing/server';
import * as made from './testing/fixtures';
import {
  download,
  formOf,
  Resumable,
  tryUpload,
  upload,
} from './testing/uploads';

const server = useServer();
let ana: Person;
beforeAll(async () => void (ana = await server.person('Ana')));

const bytesAt = async (path: string) => (await download(ana, path)).bytes;

describe('a photo', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'of orientation %i is upright and tells nothing of the camera',
    async orientation => {
      const original = await made.photo(orientation);
      expect(original.includes('Tattletale')).toBe(true);
      const item = await upload(ana, 'photo', original, 'a.jpeg');
      expect(item).toMatchObject({ width: 60, height: 40, fileName: 'a.jpeg' });
      expect(item.placeholder).toMatch(/^data:image\/webp;base64,.{1,400}$/);
      for (const path of [item.url, item.thumbnailUrl]) {
        const stored = await bytesAt(path);
        expect(await made.quarters(stored)).toBe('rgbb');
        expect((await sharp(stored).metadata()).exif).toBeUndefined();
      }
    },
  );

  test('is what its bytes say, not its label or name', async () => {
    const jpeg = { kind: 'photo', mime: 'image/jpeg', fileName: 'a.jpg' };
    const converted = await upload(ana, 'photo', made.heic(), 'a.jpg');
    expect(converted).toMatchObject(jpeg);
    expect(await made.quarters(await bytesAt(converted.url))).toBe('rgbb');
    expect(
      await upload(ana, 'video', await made.photo(), 'a.HEIC'),
    ).toMatchObject(jpeg);
  });

  test('that moves keeps every frame', async () => {
    const gif = await made.animation(['#f00', '#f00', '#0f0', '#00f']);
    const item = await upload(ana, 'photo', gif);
    expect(item).toMatchObject({ mime: 'image/gif', width: 16, height: 12 });
    expect((await sharp(await bytesAt(item.url)).metadata()).pages).toBe(4);
  });

  test('of absurd size is refused', async () => {
    const bomb = await made.pngClaiming(30_000, 30_000);
    expect((await tryUpload(ana, 'photo', bomb)).code).toBe('too_many_pixels');
  });
});

describe('a video', () => {
  async function inParts(bytes: Buffer, cuts = [1000]) {
    const parts = await Resumable.start(ana, 'video', bytes.length, 'a.MOV');
    const starts = [0, ...cuts].sort((a, b) => a - b);
    for (const [index, start] of starts.entries()) {
      await parts.send(ana, start, bytes.subarray(start, starts[index + 1]));
    }
    return (await parts.finish(ana)).body;
  }

  test.each([
    ['as a video', (bytes: Buffer) => upload(ana, 'video', bytes, 'a.MOV')],
    ['as a photo', (bytes: Buffer) => upload(ana, 'photo', bytes, 'a.MOV')],
    ['by tus', inParts],
  ])('sent %s loses its place, and has its index first', async (_, send) => {
    const original = await made.movie();
    expect(original.includes(made.PLACE)).toBe(true);
    const item = await send(original);
    expect(item).toMatchObject({
      kind: 'video',
      mime: 'video/mp4',
      fileName: 'a.mp4',
      width: 240,
      height: 320,
      durationMs: 2000,
    });
    const stored = await bytesAt(item.url);
    expect(stored.includes(made.PLACE)).toBe(false);
    expect(stored.indexOf('moov')).toBeLessThan(stored.indexOf('mdat'));
    expect(stored.includes(original.subarray(200, 400))).toBe(true);
    const source = new BufferSource(stored);
    const tracks = await new Input({
      source,
      formats: ALL_FORMATS,
    }).getTracks();
    expect(tracks.map(track => track.type)).toEqual(['video', 'audio']);
  });

  test.each([
    ['a track that logs its place as it goes', { placeIn: 'track' }],
    ['its place in Matroska too', { frames: 250, matroska: true }],
  ])('loses %s', async (_, options) => {
    const original = await made.movie(5000, options);
    expect(original.includes(made.PLACE)).toBe(true);
    const { url } = await upload(ana, 'video', original);
    expect((await bytesAt(url)).includes(made.PLACE)).toBe(false);
  });

  test('is the same wherever its parts were cut', async () => {
    const original = await made.movie(5000);
    const framesOf = async ({ url }: { url: string }) => {
      const stored = await bytesAt(url);
      return stored.subarray(stored.indexOf('mdat'));
    };
    const whole = await framesOf(await upload(ana, 'video', original));
    const place = fc.integer({ min: 1, max: original.length - 1 });
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(place), async cuts => {
        const item = await inParts(original, cuts);
        expect(await framesOf(item)).toEqual(whole);
      }),
      { seed: 1, numRuns: 12, examples: [[[1, 9]], [[9]]] },
    );
  });

  test('takes a poster from its sender, until it is sent', async () => {
    const [ben, cy] = await server.family('Ben', 'Cy');
    const { id } = await upload(ben!, 'video', await made.movie());
    const input = { params: { id }, body: formOf(await made.photo(6), 'p') };
    expect((await cy!.try('setPoster', input)).status).toBe(404);
    const { thumbnailUrl } = await ben!.call('setPoster', input);
    await ben!.say(await ben!.direct(cy!), { attachmentIds: [id] });
    const poster = await download(cy!, thumbnailUrl);
    expect(await made.quarters(poster.bytes)).toBe('rgbb');
    expect((await ben!.try('setPoster', input)).code).toBe('cannot_change');
  });
});

test('a voice note gets its length, and must be sound alone', async () => {
  const note = await upload(ana, 'voice', made.silence(125), 'note');
  expect(note).toMatchObject({ mime: 'audio/mpeg', durationMs: 3000 });
  const film = await tryUpload(ana, 'voice', await made.movie());
  expect(film.code).toBe('unreadable_media');
});

test('what is damaged or no picture is refused, but goes as a file', async () => {
  const jpeg = await made.photo();
  for (const bytes of [
    Buffer.alloc(0),
    jpeg.subarray(0, jpeg.length - 60),
    made.heic().subarray(0, -20),
    (await made.movie()).subarray(0, 30_000),
    (await made.movie(50_000, { indexFirst: true })).subarray(0, 30_000),
    (await made.movie(50_000, { frames: 250, matroska: true })).subarray(
      0,
      30_000,
    ),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ]) {
    const refused = await tryUpload(ana, 'photo', bytes);
    expect([refused.status, refused.code]).toEqual([422, 'unreadable_media']);
    const { url } = await upload(ana, 'file', bytes);
    expect((await bytesAt(url)).equals(bytes)).toBe(true);
  }
});

describe('a file', () => {
  test.each(['Año 100%.pdf', 'Подарок "1".txt', '明天.zip', 'هدية.docx', '🎁'])(
    'keeps the name %s',
    async fileName => {
      const body = formOf(randomBytes(9), 'x', { kind: 'file', fileName });
      const item = await ana.call('upload', { body });
      expect(item.fileName).toBe(fileName);
      const { headers } = await download(ana, item.url);
      const named = headers.get('content-disposition')!.split("UTF-8''")[1]!;
      expect(decodeURIComponent(named)).toBe(fileName);
    },
  );

  test('is named by its part when no field names it', async () => {
    const item = await upload(ana, 'file', Buffer.from('a'), 'Список.txt');
    expect(item).toMatchObject({ fileName: 'Список.txt', mime: 'text/plain' });
  });

  test('never has a name that is a path, empty or too long', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 150, size: 'max' }),
      fc.constantFrom('/', '\\', '..', '\0', '\u202e', '.pdf'),
    );
    fc.assert(
      fc.property(fc.array(piece), pieces => {
        const name = storableFileName(pieces.join(''));
        expect(name).toMatch(/^[^/\\\p{Cc}\u202e]{1,255}$/u);
        expect(storableFileName(name)).toBe(name);
      }),
      { seed: 1 },
    );
  });
});

test('a picture or recording with bytes changed is taken or refused, never an error', async () => {
  const originals = [
    ['photo', await made.photo(6)],
    ['photo', await made.animation(['#f00', '#00f'])],
    ['video', await made.movie(500)],
    ['voice', made.silence(5)],
  ] as const;
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...originals),
      changes,
      async ([kind, original], edits) => {
        const bytes = Buffer.from(original);
        for (const [at, value] of edits) bytes[at % bytes.length] = value;
        expect([200, 422]).toContain(
          (await tryUpload(ana, kind, bytes)).status,
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
