import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { releasePicked } from './pickers';
import { clearScratch } from './scratch';
import { videoPoster } from './videoPoster';

const android = Platform.OS === 'android';
const video = { uri: 'file:///tmp/A%C3%B1o%201.mov' };
const isThere = ({ uri }) => existsSync(fileURLToPath(uri));

function fileIn(folder, name) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/${name}`, 'bytes');
  return { uri: pathToFileURL(`${folder}/${name}`).href };
}

beforeEach(() => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34));

test('a poster has its size on disk, and goes at sign-out', async () => {
  const made = fileIn(`${CachesDirectoryPath}/thumbnails`, 'thumb-1');
  // As the library answers on each system.
  createThumbnail.mockResolvedValueOnce(
    android
      ? { path: made.uri, size: 640 * 360 * 4 }
      : { path: fileURLToPath(made.uri), size: 5 },
  );
  const poster = await videoPoster(video);
  expect(createThumbnail.mock.lastCall[0].url).toBe(
    android ? video.uri : '/tmp/Año 1.mov',
  );
  expect(poster).toMatchObject({ mime: 'image/jpeg', size: 5 });
  expect([isThere(made), isThere(poster)]).toEqual([false, true]);
  await clearScratch();
  expect(isThere(poster)).toBe(false);
});

test('a video that the phone cannot read has no poster', async () => {
  createThumbnail.mockRejectedValueOnce(new Error('Not supported'));
  expect(await videoPoster(video)).toBeNull();
});

test("a picker's copy is released, and a file elsewhere is not", async () => {
  const copy = fileIn(CachesDirectoryPath, 'Año 1.mov');
  const original = fileIn(DocumentDirectoryPath, 'Año 1.mov');
  await Promise.all([copy, original].map(releasePicked));
  expect([isThere(copy), isThere(original)]).toEqual([false, true]);
});
