import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { followShares } from './incomingShares';

/** As SendIntents.kt writes it. */
const linkOf = (id, uris) =>
  `kith-share:${encodeURIComponent(
    JSON.stringify({
      id,
      text: '100% true',
      files: uris.map(uri => ({ uri, name: 'Año.jpg', type: 'image/jpeg' })),
    }),
  )}`;

function opened(url) {
  getBundleId.mockReturnValue('app.kith');
  Linking.getInitialURL.mockResolvedValue(url);
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    mkdirSync(CachesDirectoryPath, { recursive: true });
    writeFileSync(`${CachesDirectoryPath}/${fileName}`, uri);
    const localUri = `file://${CachesDirectoryPath}/${fileName}`;
    return [{ status: 'success', localUri }];
  });
  return new Promise<any>(followShares);
}

test('a share is copied and told once', async () => {
  const uri = 'content://media/external/images/7';
  const { text, files } = await opened(linkOf('1', [uri]));
  expect(text).toBe('100% true');
  expect(files).toMatchObject([
    { name: 'Año.jpg', mime: 'image/jpeg', size: uri.length },
  ]);
  expect(readFileSync(fileURLToPath(files[0].uri), 'utf8')).toBe(uri);
  expect(await opened(linkOf('1', [uri]))).toBeNull();
  expect(await opened('kith://app/settings')).toBeNull();
});

test("another app cannot offer Kith's own files", async () => {
  const own = [
    'file:///data/data/app.kith/files/records',
    'content://app.kith.provider/cache/x',
    'content://0@app.kith.provider/cache/x',
    'content://app%2Ekith.provider/cache/x',
  ];
  expect((await opened(linkOf('2', own))).files).toEqual([]);
});
