import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Image as Pictures, Platform } from 'react-native';
import { Image, Video } from 'react-native-compressor';
import sharp from 'sharp';
import {
  movie,
  photo,
  PLACE,
} from '../../../../../server/src/media/testing/fixtures';
import { SCRATCH } from '../localPaths';
import { clearScratch } from '../scratch';
import { prepareMedia } from './prepareMedia';

const bytesOf = ({ uri }) => readFileSync(fileURLToPath(uri));
const how = (quality, more = {}) => ({
  quality,
  signal: new AbortController().signal,
  ...more,
});

function picked(name, bytes) {
  const path = `${CachesDirectoryPath}/${name}`;
  mkdirSync(CachesDirectoryPath, { recursive: true });
  writeFileSync(path, bytes);
  return { uri: pathToFileURL(path).href, name, mime: '', size: bytes.length };
}

beforeEach(async () => {
  await clearScratch();
  Video.compress.mockReset();
  Pictures.getSize = async uri => sharp(fileURLToPath(uri)).metadata();
  // As the library does: iOS copies the EXIF, and Android breaks its base64 into lines.
  Image.compress.mockImplementation(
    async (uri, { maxWidth, maxHeight, quality }) => {
      const image = sharp(fileURLToPath(uri))
        .autoOrient()
        .resize(maxWidth, maxHeight, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({ quality: Math.round(quality * 100) });
      if (Platform.OS === 'ios') {
        return (await image.keepExif().toBuffer()).toString('base64');
      }
      return (await image.toBuffer())
        .toString('base64')
        .replace(/.{76}/g, '$&\n');
    },
  );
});

test('a photo is scaled, upright and without its location, as is its thumbnail', async () => {
  const large = await sharp(await photo(6))
    .resize(2000, 3000)
    .keepExif()
    .jpeg({ quality: 100 })
    .toBuffer();
  const made = await prepareMedia(
    picked('a.jpeg', large),
    'photo',
    how('standard'),
  );
  expect(made).toMatchObject({
    stripped: true,
    width: 2560,
    height: 1707,
    file: { name: 'a.jpg' },
  });
  expect((await sharp(bytesOf(made.thumbnail)).metadata()).width).toBe(800);
  const telling = [large, bytesOf(made.file), bytesOf(made.thumbnail)].map(
    one => one.includes('Tattletale'),
  );
  expect(telling).toEqual([true, false, false]);
});

test('what the phone cannot read is answered as it is, and as not stripped', async () => {
  const file = picked('a.heic', Buffer.from('torn'));
  Image.compress.mockClear();
  expect(await prepareMedia(file, 'photo', how('standard'))).toEqual({
    file,
    stripped: false,
    thumbnail: null,
  });
  expect(Image.compress).not.toHaveBeenCalled();
  const cut = picked(
    'a.mov',
    (await movie(50_000, { indexFirst: true })).subarray(0, 30_000),
  );
  expect(await prepareMedia(cut, 'video', how('standard'))).toMatchObject({
    file: cut,
    stripped: false,
  });
});

test.each(['tag', 'track'])(
  'at original quality a video loses a location in a %s',
  async placeIn => {
    const filmed = await movie(3_000_000, { placeIn });
    const made = await prepareMedia(
      picked('a.mov', filmed),
      'video',
      how('original'),
    );
    expect(made).toMatchObject({
      stripped: true,
      width: 240,
      height: 320,
      file: {
        name: 'a.mp4',
        durationMs: 2000,
        size: bytesOf(made.file).length,
      },
    });
    expect(
      [filmed, bytesOf(made.file)].map(one => one.includes(PLACE)),
    ).toEqual([true, false]);
    expect(
      bytesOf(made.file).includes(filmed.subarray(2_000_000, 2_000_100)),
    ).toBe(true);
    expect(Video.compress).not.toHaveBeenCalled();
  },
);

test('a video is compressed, and loses the location that the compressor keeps', async () => {
  const smaller = picked('out.mp4', await movie());
  Video.compress.mockImplementation(async (_uri, _options, onProgress) => {
    onProgress(0.5);
    return smaller.uri;
  });
  const onProgress = jest.fn();
  const { file } = await prepareMedia(
    picked('a.mov', await movie(1_000_000)),
    'video',
    how('standard', { onProgress }),
  );
  expect(file.size).toBeLessThan(60_000);
  expect(bytesOf(file).includes(PLACE)).toBe(false);
  expect(onProgress).toHaveBeenCalledWith(0.45);
  expect(existsSync(fileURLToPath(smaller.uri))).toBe(false);
});

test('Cancel stops the compressor, and leaves nothing behind', async () => {
  const stop = new AbortController();
  Video.compress.mockImplementation(
    (_uri, { getCancellationId }) =>
      new Promise((_, reject) => {
        getCancellationId('job');
        Video.cancelCompression.mockImplementation(
          id => id === 'job' && reject(new Error('cancelled')),
        );
        stop.abort();
      }),
  );
  const video = picked('a.mov', await movie(1_000_000));
  await expect(
    prepareMedia(video, 'video', how('standard', { signal: stop.signal })),
  ).rejects.toThrow('cancelled');
  expect(existsSync(SCRATCH) ? readdirSync(SCRATCH) : []).toEqual([]);
});
