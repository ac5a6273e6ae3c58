import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { regionOf } from '@kith/protocol';
import { hashBook, stableBatches } from './hashBook';

const hashOf = text => createHash('sha256').update(text).digest('hex');

test.each([
  ['+522221230000', '+52 1 222 123 4567', '+522221234567'],
  ['+5491123450000', '+54 11 2345-6789', '+5491123456789'],
  ['+5491123450000', '011 15-2345-6789', '+5491123456789'],
  ['+5511961230000', '+55 11 6123-4567', '+5511961234567'],
  ['+5511961230000', '+55 11 2345-6789', '+551123456789'],
  ['+61491570006', '0491 570 156', '+61491570156'],
  ['+12025550100', '+1 202\u200e 555 0143', '+12025550143'],
  ['+989120000000', '۰۹۱۲۳۴۵۶۷۸۹', '+989123456789'],
  ['+12025550100', 'tel:+1-202-555-0143;ext=12', '+12025550143'],
])('in the book of %s, %s is %s', async (owner, written, number) => {
  const entries = [{ name: 'Ben', numbers: [written] }];
  const { book } = await hashBook(entries, regionOf(owner));
  expect(book).toEqual({ [hashOf(number)]: 'Ben' });
});

test('a number takes the first readable name that it has', async () => {
  const numbers = ['202 555 0143', 'ask Mum'];
  const names = ['', 'Jos\ufffd', ' Jose\u0301\n Ruiz ', 'Plumber'];
  const { book } = await hashBook(
    names.map(name => ({ name, numbers })),
    'US',
  );
  expect(Object.values(book)).toEqual(['José Ruiz']);
});

test('other work goes on while 5,000 entries are hashed', async () => {
  const entries = Array.from({ length: 5000 }, (_, n) => ({
    name: `P${n}`,
    numbers: [`303${2_000_000 + n}`],
  }));
  const other = jest.fn();
  setTimeout(other, 0);
  const { book } = await hashBook(entries, 'US');
  expect(other).toHaveBeenCalled();
  expect(Object.keys(book)).toHaveLength(5000);
});

test('batches hold each hash once, and a replaced number changes at most two', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000 }),
      fc.string(),
      (size, salt) => {
        const hashes = Array.from({ length: size }, (_, n) => hashOf(salt + n));
        const batches = stableBatches(hashes);
        expect(batches.flat().sort()).toEqual([...hashes].sort());

        const seen = new Set(batches.map(String));
        const next = stableBatches([...hashes.slice(1), hashOf('new')]);
        const changed = next.filter(batch => !seen.has(String(batch)));
        expect(changed.length).toBeLessThanOrEqual(2);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
