import fc from 'fast-check';
import sharp from 'sharp';
import {
  animation,
  photo,
} from '../../../../../server/src/media/testing/fixtures';
import { stripPhoto } from './stripPhoto';

const pixelsOf = bytes => sharp(bytes, { animated: true }).raw().toBuffer();

const tagged = async format =>
  sharp(await photo())
    .keepExif()
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Tattletale</x:xmpmeta>')
    .withIccProfile('p3')
    .toFormat(format, { progressive: true })
    .toBuffer();

test.each(['jpeg', 'png', 'webp'])(
  'a %s keeps its pixels and colours, and nothing else',
  async format => {
    const file = await tagged(format);
    // As a motion photo carries its video.
    const stripped = stripPhoto(
      Buffer.concat([file, Buffer.from('Tattletale')]),
    );
    const bytes = Buffer.from(stripped.bytes);
    expect(stripped).toMatchObject({ format, width: 60, height: 40 });
    expect([file, bytes].map(one => one.includes('Tattletale'))).toEqual([
      true,
      false,
    ]);
    const { exif, xmp, hasProfile } = await sharp(bytes).metadata();
    expect([exif, xmp, hasProfile]).toEqual([undefined, undefined, true]);
    expect(await pixelsOf(bytes)).toEqual(await pixelsOf(file));
  },
);

test.each([2, 5, 6, 8])(
  'a JPEG held in way %i is still shown upright',
  async way => {
    const { bytes, width, height } = stripPhoto(await photo(way));
    expect([width, height]).toEqual([60, 40]);
    expect((await sharp(bytes).metadata()).orientation).toBe(way);
    expect(Buffer.from(bytes).includes('Tattletale')).toBe(false);
  },
);

test('a GIF keeps its frames, and loses a comment', async () => {
  const gif = await animation(['red', 'green', 'blue']);
  const comment = Buffer.from('\x21\xfe\x05Paris\x00\x3b', 'latin1');
  const { bytes } = stripPhoto(Buffer.concat([gif.subarray(0, -1), comment]));
  expect(Buffer.from(bytes)).toEqual(gif);
});

test('a file that is cut or altered gets an answer, and never grows', async () => {
  const files = [
    ...(await Promise.all(['jpeg', 'png', 'webp'].map(tagged))),
    await animation(['red', 'green']),
  ];
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 8 });
  fc.assert(
    fc.property(
      fc.constantFrom(...files),
      fc.nat(3000),
      changes,
      (file, cut, edits) => {
        const altered = Uint8Array.from(file.subarray(0, cut));
        for (const [at, value] of edits) altered[at % altered.length] = value;
        const answer = stripPhoto(altered);
        return (
          typeof answer === 'string' ||
          answer.bytes.length <= altered.length + 36
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
