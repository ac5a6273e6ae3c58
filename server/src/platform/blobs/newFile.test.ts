import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { withNewFile } from './newFile';

const MB = 2 ** 20;
const folder = await mkdtemp(join(tmpdir(), 'kith-file-'));
const path = join(folder, 'new');
const handle = await open(path, 'w');
const disk = Object.getPrototypeOf(handle);
await handle.close();

afterEach(() => vi.restoreAllMocks());
afterAll(() => rm(folder, { recursive: true }));

const writeInTurn = (pieces: Buffer[]) =>
  withNewFile(path, { paced: true }, async write => {
    let at = 0;
    for (const piece of pieces) {
      await write(piece, at);
      at += piece.length;
    }
  });

test('each place in a file holds what was last written there', async () => {
  const step = fc.record({
    size: fc.oneof(fc.nat(9), fc.nat(300_000)),
    jump: fc.oneof({ arbitrary: fc.constant(null), weight: 9 }, fc.nat(MB)),
  });
  const tiny = Array(200).fill({ size: 1, jump: null });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 80, size: 'max' }),
      async steps => {
        const expected = Buffer.alloc(25 * MB);
        let at = 0;
        let length = 0;
        await withNewFile(path, { paced: true }, async write => {
          for (const { size, jump } of steps) {
            const bytes = randomBytes(size);
            at = jump ?? at;
            await write(bytes, at);
            at += bytes.copy(expected, at);
            if (size > 0) length = Math.max(length, at);
          }
        });
        const stored = await readFile(path);
        expect(stored.equals(expected.subarray(0, length))).toBe(true);
      },
    ),
    { seed: 1, numRuns: 25, examples: [[[]], [tiny]] },
  );
});

test('a write that the disk takes only in part is finished', async () => {
  const { writev } = disk;
  vi.spyOn(disk, 'writev').mockImplementation(function (pieces, position) {
    const part = Buffer.concat(pieces).subarray(0, 70_000);
    return writev.call(this, [part], position);
  });
  const pieces = Array.from({ length: 7 }, () => randomBytes(200_000));
  await writeInTurn(pieces);
  expect((await readFile(path)).equals(Buffer.concat(pieces))).toBe(true);
});

test.each([
  ['the only write', 'writev', 1],
  ['an early write', 'writev', 6],
  ['the only sync', 'datasync', 2],
  ['an early sync', 'datasync', 6],
])('a file fails when %s does', async (_, call, megabytes) => {
  vi.spyOn(disk, call).mockRejectedValueOnce(new Error('No space left'));
  const pieces = Array(megabytes).fill(Buffer.alloc(MB));
  await expect(writeInTurn(pieces)).rejects.toThrow('No space left');
});
