import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  read,
} from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import { downloads } from './downloads';
import { outboxFiles } from './outboxFiles';
import { clearScratch } from './scratch';
import { serverAccess } from './serverAccess';

const MB = 1024 * 1024;
const contentOf = uri => readFileSync(fileURLToPath(uri));

function picked(name, bytes) {
  mkdirSync(CachesDirectoryPath, { recursive: true });
  const path = `${CachesDirectoryPath}/${name}`;
  writeFileSync(path, bytes);
  return { uri: pathToFileURL(path).href, name, mime: 'video/mp4', size: 0 };
}

// Like the library, it resolves whatever the status is.
const serverAnswers = (statusCode, body) =>
  downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, body);
    return { promise: Promise.resolve({ statusCode }) };
  });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  serverAccess.set({ address: 'https://kith.example', accessToken: 'secret' });
  serverAnswers(200, 'bytes');
});
afterEach(() => Promise.all([outboxFiles.wipe(), clearScratch()]));

test('a kept file is a copy, out of backups, under a key that is no path', async () => {
  const key = await outboxFiles.keep(picked('Año 100% #1.mp4', 'first'));
  picked('Año 100% #1.mp4', 'changed');

  expect(key).toMatch(/^[\da-f-]+\.mp4$/);
  const uri = await outboxFiles.previewUri(key);
  expect(contentOf(uri).toString()).toBe('first');
  expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/outbox$/), {
    NSURLIsExcludedFromBackupKey: true,
  });
  await outboxFiles.remove(key);
  await outboxFiles.remove(key);
  expect(() => contentOf(uri)).toThrow('ENOENT');
});

test('tus sends a file whole, reading a megabyte at a time', async () => {
  const bytes = Buffer.alloc(2.5 * MB, 'kith!');
  const key = await outboxFiles.keep(picked('clip.mp4', bytes));
  const { file, options } = await outboxFiles.tusSource(key);
  const { Upload } = require('tus-js-client/lib.es5/browser');
  let received = Buffer.alloc(0);
  const createRequest = () => ({
    setHeader() {},
    setProgressHandler() {},
    async send(body) {
      if (body) {
        received = Buffer.concat([
          received,
          Buffer.from(body.base64, 'base64'),
        ]);
      }
      const headers = {
        'Upload-Offset': received.length,
        'Upload-Length': bytes.length,
      };
      return { getStatus: () => 204, getHeader: name => headers[name] };
    },
  });

  await new Promise((onSuccess, onError) =>
    new Upload(file, {
      ...options,
      uploadUrl: 'https://kith.example/upload',
      httpStack: { createRequest },
      onSuccess,
      onError,
    }).start(),
  );
  expect(received.equals(bytes)).toBe(true);
  expect(read.mock.calls.map(([, length]) => length)).toEqual([MB, MB, MB / 2]);
});

test('photos are saved to the gallery, and other files where the user chooses', async () => {
  const photo = { path: '/files/1', name: 'a.jpg', mime: 'image/jpeg' };
  const paper = { path: '/files/2', name: 'a.pdf', mime: 'application/pdf' };
  expect(await downloads.save(photo)).toBe('gallery');
  expect(CameraRoll.saveAsset.mock.lastCall[1]).toEqual({ type: 'photo' });

  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await downloads.save(paper)).toBe('cancelled');
  saveDocuments.mockResolvedValueOnce([{ error: 'No space' }]);
  await expect(downloads.save(paper)).rejects.toThrow('No space');
  viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(downloads.open(paper)).rejects.toMatchObject({
    reason: 'unavailable',
  });
});
