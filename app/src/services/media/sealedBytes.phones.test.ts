import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { downloadFile, read } from '@dr.pogodin/react-native-fs';
import { SCRATCH } from '../device/localPaths';
import { pickedBytes } from '../device/pickedBytes';
import { clearScratch } from '../device/scratch';
import { mediaCache } from './mediaCache';
import { newFileKey, withSealedCopy } from './sealedBytes';

const MB = 2 ** 20;
const PIECE = MB + 16;
const contentOf = uri => readFileSync(fileURLToPath(uri));

async function sealed(plain, key = newFileKey()) {
  const file = await pickedBytes.create(plain, { name: 'a', mime: '' });
  const { signal } = new AbortController();
  return withSealedCopy(file, key, signal, async ({ uri }, secret) => ({
    bytes: contentOf(uri),
    secret,
  })).finally(clearScratch);
}

function received(bytes, secret) {
  downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, bytes);
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });
  return mediaCache.fetch({ path: '/media/1', secret }).then(contentOf);
}

afterEach(mediaCache.clear);

test.each([0, 5, MB, MB + 1])(
  'a file of %i bytes comes back whole, a piece at a time',
  async size => {
    const plain = randomBytes(size);
    const { bytes, secret } = await sealed(plain);
    expect((await sealed(plain, secret.key)).bytes.equals(bytes)).toBe(true);
    expect((await received(bytes, secret)).equals(plain)).toBe(true);
    const lengths = read.mock.calls.map(([, length]) => length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(PIECE);
  },
);

test('a file that was cut, lengthened, altered or swapped says so, and leaves nothing', async () => {
  const { bytes, secret } = await sealed(randomBytes(MB + 9));
  const altered = Buffer.from(bytes);
  altered[PIECE + 2]++;
  // By another member, who knows the key.
  const swapped = await sealed(randomBytes(MB + 9), secret.key);
  for (const lie of [
    Buffer.alloc(0),
    bytes.subarray(0, PIECE),
    bytes.subarray(0, -1),
    Buffer.concat([bytes, Buffer.alloc(1)]),
    altered,
    swapped.bytes,
  ]) {
    await expect(received(lie, secret)).rejects.toMatchObject({
      code: 'file_damaged',
    });
    expect(readdirSync(SCRATCH)).toEqual([]);
  }
});
