import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Picture } from '../device/Picture';
import { clearScratch } from '../device/scratch';
import { serverAccess } from '../device/serverAccess';
import { devicePlatform } from '../devicePlatform';
import { CACHE_LIMITS } from './cacheLimits';
import { mediaCache } from './mediaCache';

const textOf = uri => readFileSync(fileURLToPath(uri), 'utf8');
const isThere = uri => existsSync(fileURLToPath(uri));
const signInWith = accessToken =>
  act(() => serverAccess.set({ address: 'https://kith.example', accessToken }));

// Like the library, it resolves whatever the status is.
const serverAnswers = (statusCode, body) =>
  downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, body);
    return { promise: Promise.resolve({ statusCode }) };
  });

beforeEach(() => {
  jest.clearAllMocks();
  signInWith('secret');
  serverAnswers(200, 'bytes');
});
afterEach(mediaCache.clear);

test('a file is fetched once, with the token, and a refusal is not kept', async () => {
  const file = { path: '/media/1', name: 'Año #1.pdf' };
  serverAnswers(404, 'refused');
  await expect(mediaCache.fetch(file)).rejects.toMatchObject({
    code: 'attachment_unavailable',
  });

  serverAnswers(200, 'bytes');
  await Promise.all([mediaCache.fetch(file), mediaCache.fetch(file)]);
  const uri = await mediaCache.fetch(file);
  expect(textOf(uri)).toBe('bytes');
  expect(fileURLToPath(uri)).toMatch(/\/Año #1\.pdf$/);
  expect(downloadFile).toHaveBeenCalledTimes(2);
  expect(downloadFile.mock.lastCall[0].headers).toEqual({
    Authorization: 'Bearer secret',
  });

  // As the system does when it needs room.
  await clearScratch();
  expect(textOf(await mediaCache.fetch(file))).toBe('bytes');
});

test.each(['../../records/x', '..', '', '😀'.repeat(200) + '.txt'])(
  'a file named %.20s stays in its own folder',
  async name => {
    const uri = await mediaCache.fetch({ path: '/../1', name, holder: '../' });
    expect(fileURLToPath(uri)).toMatch(/Caches\/kith\/media\/[\w-]+\/[^/]+$/);
    expect(textOf(uri)).toBe('bytes');
  },
);

test('files go with their holder, and all at sign-out', async () => {
  const uris = [];
  for (const holder of ['chat-1', 'chat-2', 'other-1']) {
    uris.push(await mediaCache.fetch({ path: '/media/1', holder }));
  }
  await mediaCache.forget(['chat-1']);
  expect(uris.map(isThere)).toEqual([false, true, true]);
  await mediaCache.forget(['chat-']);
  expect(uris.map(isThere)).toEqual([false, false, true]);
  await devicePlatform.wipe({ files: false });
  expect(uris.some(isThere)).toBe(false);
});

test('a download that ends after its message has gone leaves nothing', async () => {
  let finish;
  downloadFile.mockImplementationOnce(({ toFile }) => {
    writeFileSync(toFile, 'late');
    const promise = new Promise(resolve => (finish = resolve));
    return { jobId: 7, promise };
  });
  const file = { path: '/media/1', holder: 'gone' };
  const fetching = mediaCache.fetch(file);
  await waitFor(() => expect(finish).toBeDefined());
  await mediaCache.forget(['gone']);
  expect(stopDownload).toHaveBeenCalledWith(7);
  finish({ statusCode: 200 });
  await expect(fetching).rejects.toThrow();
  expect(textOf(await mediaCache.fetch(file))).toBe('bytes');
});

test('over its limit, the files least recently used go', async () => {
  const size = 6 * 2 ** 20;
  jest.replaceProperty(CACHE_LIMITS, 'large', 2.5 * size);
  const thumbnail = await mediaCache.fetch({ path: '/media/0' });
  serverAnswers(200, Buffer.alloc(size));
  const videos = [];
  for (const path of ['/media/1', '/media/2', '/media/3']) {
    videos.push(await mediaCache.fetch({ path }));
    await new Promise(resolve => setTimeout(resolve, 20));
  }
  await waitFor(() => expect(videos.map(isThere)).toEqual([false, true, true]));
  expect(isThere(thumbnail)).toBe(true);
});

test('a picture that failed comes with the next token, and then holds still', async () => {
  serverAnswers(401, '');
  render(<Picture uri="/media/1" />);
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());
  serverAnswers(200, 'pixels');
  signInWith('second');
  const shown = () => screen.UNSAFE_getByType('FastImage').props.source.uri;
  await waitFor(() => expect(textOf(shown())).toBe('pixels'));
  signInWith('third');
  expect(textOf(shown())).toBe('pixels');
  expect(downloadFile).toHaveBeenCalledTimes(2);
});
