import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { launchImageLibrary } from 'react-native-image-picker';
import { isOurCopy } from './pickerCopies';
import { pickMedia, releasePicked } from './pickers';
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

test("of a picker's copies one is left, and that goes at sign-out", async () => {
  const folder = android ? CachesDirectoryPath : TemporaryDirectoryPath;
  // Android's copies a video three times, and names the second.
  const names = android
    ? [1, 2, 3].map(n => `rn_image_picker_lib_temp_${n}.mp4`)
    : ['IMG_1.mov'];
  launchImageLibrary.mockImplementationOnce(async () => {
    const copies = names.map(name => fileIn(folder, name));
    return { assets: [{ ...(copies[1] ?? copies[0]), fileName: 'Beach.mp4' }] };
  });
  const [picked] = await pickMedia({ kind: 'video', limit: 1 });
  expect(picked).toMatchObject({ name: 'Beach.mp4', size: 5 });
  expect(readdirSync(folder).filter(name => names.includes(name))).toEqual([]);
  expect(isThere(picked)).toBe(true);
  await clearScratch();
  expect(isThere(picked)).toBe(false);
});

test('a copy is known with and without the /private of an iPhone', () => {
  const path = `${TemporaryDirectoryPath}/a.pdf`;
  const elsewhere = `/private${DocumentDirectoryPath}/a.pdf`;
  const known = [path, `/private${path}`, elsewhere].map(one =>
    isOurCopy(`file://${one}`),
  );
  expect(known).toEqual([true, true, false]);
});

test('a picker answers once it has left the screen, so that a sheet may close', async () => {
  let leaving = false;
  // On iOS the library answers as the dismissal begins.
  launchImageLibrary.mockImplementationOnce(async () => {
    leaving = !android;
    setTimeout(() => (leaving = false), 500);
    return { didCancel: true };
  });
  expect(await pickMedia({ kind: 'photo', limit: 1 })).toEqual([]);
  expect(leaving).toBe(false);
});
