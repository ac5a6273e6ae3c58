import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Person } from '../testing/client';
import { useServer } from '../testing/server';
import { photo, quarters } from './testing/fixtures';
import * as made from './testing/pictures';
import { download, tryUpload, upload } from './testing/uploads';

const server = useServer();
let ana: Person;
beforeAll(async () => void (ana = await server.person('Ana')));

const stored = async (bytes: Buffer) =>
  (await download(ana, (await upload(ana, 'photo', bytes)).url)).bytes;

const pixelsOf = async (bytes: Buffer) => [
  ...(await sharp(await stored(bytes), { animated: true, ignoreIcc: true })
    .raw()
    .toBuffer()),
];

function expectNear(pixels: number[], wanted: number[], within: number) {
  const misses = wanted.map((value, at) => Math.abs(value - pixels[at]!));
  expect(Math.max(...misses), `${pixels.slice(0, 40)}`).toBeLessThan(within);
}

describe('colours are converted to sRGB', () => {
  test.each([
    ['HEIC', made.wideHeic],
    ['AVIF', made.wideAvif],
  ])('in %s, from a profile and from nclx', async (_, make) => {
    for (const bytes of [await make(), made.withNclx(await make(), 12, 13)]) {
      expectNear(await pixelsOf(bytes), [0xe0, 0x20, 0x10], 6);
    }
  });

  test.each([
    ['PQ', 16, '#6d6d6d'],
    ['HLG', 18, '#777777'],
  ])(
    'in %s, where a grey of about 45 nits stays a middle grey',
    async (_, curve, grey) => {
      const hdr = made.withNclx(await made.wideAvif(grey), 9, curve);
      expectNear(await pixelsOf(hdr), [127, 127, 127], 6);
    },
  );
});

test('a JPEG may lack its end marker, but no pixels', async () => {
  const jpeg = await photo(6);
  expect(await quarters(await stored(jpeg.subarray(0, -2)))).toBe('rgbb');
  const cut = await tryUpload(ana, 'photo', jpeg.subarray(0, -30));
  expect(cut.code).toBe('unreadable_media');
});

test('an animated PNG keeps moving, each frame drawn over the last', async () => {
  const grey = (level: number, alpha = 255) => [level, level, level, alpha];
  const png = made.animatedPng([
    { pixels: [grey(0), grey(0)] },
    { pixels: [grey(200)], left: 1, dispose: 2 },
    { pixels: [grey(200, 128)], blend: 1 },
  ]);
  const about = await sharp(await stored(png)).metadata();
  expect(about).toMatchObject({ pages: 3, delay: [200, 200, 200], loop: 0 });
  const pixels = await pixelsOf(png);
  const reds = pixels.filter((_, at) => at % about.channels === 0);
  expectNear(reds, [0, 0, 0, 200, 100, 0], 16);
});

describe('a BMP', () => {
  const [r, g, b] = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
  ];
  const table = [0xff0000, 0xff00, 0xff];

  test.each([
    [
      '24 bits',
      made.bmp(24, 'ff0000ff0000ff0000 000000 0000ff00ff000000ff 000000'),
    ],
    [
      '16 bits, from the top',
      made.bmp(16, '007ce003007c 0000 1f001f001f00 0000', { height: -2 }),
    ],
    ['a palette of 16', made.bmp(4, '2220 0000 0100 0000', { table })],
    [
      'runs of bytes',
      made.bmp(8, '0302 0000 000300010000 0001', { table, compression: 1 }),
    ],
    [
      'runs of half bytes',
      made.bmp(4, '0322 0000 0301 0001', { table, compression: 2 }),
    ],
  ])('of %s is shown as it was drawn', async (_, bytes) => {
    expect(await pixelsOf(bytes)).toEqual([r, g, r, b, b, b].flat());
  });

  test('keeps its alpha, and is refused when cut short', async () => {
    const options = {
      height: 1,
      compression: 3,
      table: [...table, 0xff000000],
    };
    const bytes = made.bmp(32, '0000ff80'.repeat(3), options);
    expect((await pixelsOf(bytes)).slice(0, 4)).toEqual([255, 0, 0, 128]);
    const cut = await tryUpload(ana, 'photo', bytes.subarray(0, -1));
    expect(cut.code).toBe('unreadable_media');
  });
});

test('a JPEG of 200 megapixels is turned upright, at half its size', async () => {
  const jpeg = await made
    .flat('#f00', 16_320, 12_240)
    .withMetadata({ orientation: 6 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const item = await upload(ana, 'photo', jpeg);
  expect(item).toMatchObject({ width: 6120, height: 8160 });
});

test('what would not fit in memory is refused from its header', async () => {
  for (const bytes of [
    await made.webpClaiming(10_000),
    await made.jpegClaiming(14_000, true),
    await made.jpegClaiming(30_000),
    made.bmp(24, '00', { height: 2 ** 30 }),
  ]) {
    const { status, code } = await tryUpload(ana, 'photo', bytes);
    expect([status, code]).toEqual([422, 'too_many_pixels']);
  }
});
