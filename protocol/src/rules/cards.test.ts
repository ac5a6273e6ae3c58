import fc from 'fast-check';
import { expect, test } from 'vitest';
import { codeFromScan, codeProblem } from './barcodes';
import { holdsPaymentCard } from './paymentCards';

const seeded = { seed: 6, numRuns: 500 };
const DIGITS = [...'0123456789'];
const endings = start => DIGITS.map(digit => start + digit);
const eanOf = start => endings(start).find(code => !codeProblem(code, 'ean13'));

test('a scanned UPC-A code gains its 0; a typed one is never completed', () => {
  expect(codeFromScan('012345678905', 'ean13')).toBe('0012345678905');
  expect(codeFromScan('012345678905', 'code128')).toBe('012345678905');
  expect(codeProblem('0012345678905', 'ean13')).toBeNull();
  expect(codeProblem('012345678905', 'ean13')).toBe('invalid.eanTooShort');
});

test('any one wrong digit in an EAN-13 code is caught', () => {
  const slips = [fc.nat(12), fc.integer({ min: 1, max: 9 })];
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), ...slips, (start, at, by) => {
      const digits = [...eanOf(start)].map(Number);
      const wrong = digits.with(at, (digits[at] + by) % 10).join('');
      expect(codeProblem(wrong, 'ean13')).toBe('invalid.eanCheckDigit');
    }),
    seeded,
  );
});

test('no EAN-13 code is taken for a payment card, even among those that start like Visa', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(4|\d)\d{11}$/), start => {
      const code = eanOf(start);
      expect(holdsPaymentCard(code)).toBe(false);
      expect(holdsPaymentCard(code.replace(/^.|.{6}/g, '$& '))).toBe(false);
    }),
    seeded,
  );
});

test('one ending in ten makes a payment card, however it is spaced or surrounded', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(4\d{14}|5[1-5]\d{13}|3[47]\d{12})$/),
      fc.constantFrom('', ' ', '-', '.', '\u00a0', ' \u200e', ' – '),
      fc.constantFrom('', 'Visa ', 'no. 2 ', 'x'),
      fc.constantFrom('', ' 12/29 123', 'x'),
      (start, gap, before, after) => {
        const cards = endings(start).filter(holdsPaymentCard);
        expect(cards).toHaveLength(1);
        const spaced = cards[0].match(/.{1,4}/g).join(gap);
        expect(holdsPaymentCard(before + spaced + after)).toBe(true);
      },
    ),
    seeded,
  );
});

test.each([
  '4242424242424242',
  '4222222222222',
  '2223003122003222',
  '3782 822463 10005',
  '6011111111111117',
  '3566002020360505',
  '36227206271667',
  '6205500000000000004',
  '6759649826438453',
  '٤١١١١١١١١١١١١١١١',
  '４１１１１１１１１１１１１１１１',
])('%s is a payment card', text => {
  expect(holdsPaymentCard(text)).toBe(true);
});

test.each([
  '63400402412345678',
  '627598012345678901',
  '982630001234567890',
  '603571012345678',
  '308342012345678',
  '700123456789012',
])('a store number that starts %s passes with any check digit', start => {
  expect(endings(start).filter(holdsPaymentCard)).toEqual([]);
});
