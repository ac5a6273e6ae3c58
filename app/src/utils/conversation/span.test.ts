import fc from 'fast-check';
import { rangeOf, SCREENFUL, spanAround, spanOf } from './span';

const rowsOf = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, at) => ({ key: String(from + at) }));

test('a list opens on a screenful that holds its row', () => {
  fc.assert(
    fc.property(fc.nat(80), fc.nat(80), (above, below) => {
      const rows = rowsOf(0, above + 1 + below);
      const { start, end } = rangeOf(rows, spanAround(rows, above));
      expect(start).toBeLessThanOrEqual(above);
      expect(end).toBeGreaterThan(above);
      expect(end - start).toBeLessThanOrEqual(SCREENFUL);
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
