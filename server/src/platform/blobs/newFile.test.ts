import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { tempFolder } from '../../cli/testing/kith';
import { withNewFile } from './newFile';
import { writeTo } from './scratch';

const MB = 2 ** 20;
const handle = await open(new URL(import.meta.url));
const disk = Object.getPrototypeOf(handle);
await handle.close();

let path: string;
beforeEach(() => void (path = join(tempFolder(), 'new')));
afterEach(() => vi.restoreAllMocks());

const writeInTurn = (pieces: Buffer[]) =>
  writeTo(path, Readable.from(pieces), { paced: true });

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
