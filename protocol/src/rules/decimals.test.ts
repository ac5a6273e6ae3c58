import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDecimal } from './decimals';
import { percentOf, reaches, sumOf } from './progress';

const seeded = { seed: 6 };
const millionths = fc.bigInt(1n, 10n ** 17n);
const written = units =>
  `${units / 1_000_000n}.${String(units % 1_000_000n).padStart(6, '0')}`;

test.each([
  ['49,90', '.', '49.90'],
  ['49.90', ',', '49.90'],
  [' ,5 ', '.', '0.5'],
  ['007.', '.', '7'],
  ['0,125', '.', '0.125'],
  ['21.097', '.', '21.097'],
  ['21,097', ',', '21.097'],
  ['1,234.50', ',', '1234.50'],
  ['1.234,50', '.', '1234.50'],
  ['1\u202f234,5', '.', '1234.5'],
  ['1’234.50', '.', '1234.50'],
  ['10,000', '.', '10000'],
  ['1,299', '.', '1299'],
  ['10.000', ',', '10000'],
  ['1,000,000', '.', '1000000'],
  ['۴۹٫۹۰', '.', '49.90'],
])('%s, from someone who writes %s, is %s', (text, mark, value) => {
  expect(readDecimal(text, mark)).toEqual({ value });
});

test.each([
  ['1,23,4', '.', 'invalid.decimal'],
  ['1.234.5', '.', 'invalid.decimal'],
  ['1e3', '.', 'invalid.decimal'],
  ['-1', '.', 'invalid.decimal'],
  ['.', '.', 'invalid.decimal'],
  ['0.0000001', '.', 'invalid.decimalSize'],
  ['1234567890123', '.', 'invalid.decimalSize'],
])('%s, from someone who writes %s, is refused', (text, mark, problem) => {
  expect(readDecimal(text, mark)).toEqual({ problem });
});

test('a number survives being shown in a form and saved again', () => {
  const stored = fc.stringMatching(/^(0|[1-9]\d{0,11})(\.\d{1,6})?$/);
  fc.assert(
    fc.property(stored, fc.constantFrom('.', ','), (value, mark) => {
      expect(readDecimal(value.replace('.', mark), mark)).toEqual({ value });
    }),
    seeded,
  );
});

test('a number is read as it is printed', () => {
  const locales = fc.constantFrom(
    ['en', '.'],
    ['es', ','],
    ['es-MX', '.'],
    ['fr', ','],
  );
  fc.assert(
    fc.property(
      fc.nat(10 ** 9),
      fc.nat(3),
      locales,
      (units, places, [locale, mark]) => {
        const value = units / 10 ** places;
        expect(readDecimal(value.toLocaleString(locale), mark)).toEqual({
          value: String(value),
        });
      },
    ),
    seeded,
  );
});

test('entries reach their exact sum, and not a millionth more', () => {
  fc.assert(
    fc.property(fc.array(millionths, { minLength: 1 }), amounts => {
      const exact = amounts.reduce((sum, amount) => sum + amount);
      const total = sumOf(amounts.map(written));
      expect(percentOf(total, written(exact))).toBe(100);
      expect(reaches(total, written(exact + 1n))).toBe(false);
      expect(percentOf(total, written(exact + 1n))).toBeLessThan(100);
    }),
    seeded,
  );
});
