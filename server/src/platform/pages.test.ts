import fc from 'fast-check';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { inPages, jsonOf, Pages } from './pages';

test('an answer in pages is the JSON of the whole, also when items have gone since', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(350),
      fc.nat(350),
      fc.nat(350),
      fc.jsonValue(),
      async (count, goneFrom, goneTo, note) => {
        const ids = Array.from({ length: count }, (_, n) => `${n}`);
        const left = (some: string[]) =>
          some.filter(id => +id < goneFrom || +id >= goneTo);
        const items = await inPages(
          ids.map(id => ({ id })),
          async page =>
            left(page)
              .reverse()
              .map(id => ({
                id,
                inner: new Pages([id], async same => same),
                note,
              })),
        );
        const pieces = Readable.from(jsonOf({ items, note }));
        const whole = left(ids).map(id => ({ id, inner: [id], note }));
        expect(await text(pieces)).toBe(JSON.stringify({ items: whole, note }));
      },
    ),
    { seed: 1, numRuns: 50 },
  ));

test('long items come in short pages, and short ones in long pages again', async () => {
  const ids = Array.from({ length: 400 }, (_, n) => `${n}`);
  const list = new Pages(ids, async page =>
    page.map(id => ({ id, note: +id < 200 ? 'x'.repeat(8000) : '' })),
  );
  const pages = await Readable.from(list).toArray();
  expect(pages.flat().map(item => item.id)).toEqual(ids);
  expect(pages.map(page => page.length)).toEqual([
    100,
    ...Array(12).fill(8),
    8,
    16,
    100,
    80,
  ]);
});
