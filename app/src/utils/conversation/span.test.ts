import fc from 'fast-check';
import { rangeOf, SCREENFUL, spanAround, spanOf } from './span';

const rowsOf = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, at) => ({ key: String(from + at) }));

test('a list opens on the rows that fill its screen, and on no other', () => {
  const heights = fc.array(fc.integer({ min: 20, max: 300 }), {
    size: 'large',
  });
  fc.assert(
    fc.property(heights, fc.nat(), fc.nat(799), (pixels, pick, top) => {
      const rows = rowsOf(0, pixels.length);
      const index = pick % (rows.length + 1);
      const span = spanAround(
        rows,
        { index, top },
        800,
        row => pixels[+row.key]!,
      );

      const topOf = (at: number) =>
        pixels.slice(0, at).reduce((sum, one) => sum + one, 0);
      const scrolled = Math.min(topOf(index) - top, topOf(rows.length) - 800);
      const inView = rows.filter(
        (_, at) => topOf(at + 1) > scrolled && topOf(at) <= scrolled + 800,
      );
      expect([...span.keys]).toEqual(inView.map(row => row.key));
    }),
    { seed: 1 },
  );
});

test('rows that are drawn stay drawn, whatever comes and goes around them', () => {
  const all = rowsOf(0, 100);
  fc.assert(
    fc.property(fc.subarray(all), fc.subarray(all), (before, after) => {
      const span = spanOf(before, { start: 5, end: 20 });
      const { start, end } = rangeOf(after, span);
      const drawn = after.slice(start, end);
      const kept = after.filter(({ key }) => span.keys.has(key));
      expect(drawn).toEqual(expect.arrayContaining(kept));
      expect(drawn.length > 0).toBe(after.length > 0);
    }),
    { seed: 1 },
  );
});

test('a screenful of arrivals is drawn at once, but only at the end', () => {
  const [rows, more] = [rowsOf(0, 50), rowsOf(0, 200)];
  const atEnd = spanOf(rows, { start: 40, end: 50 });
  expect(rangeOf(more, atEnd)).toEqual({ start: 40, end: 50 + SCREENFUL });
  const above = spanOf(rows, { start: 10, end: 20 });
  expect(rangeOf(more, above)).toEqual({ start: 10, end: 20 });
});
