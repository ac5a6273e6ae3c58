import fc from 'fast-check';
import { expect, test } from 'vitest';
import { codeProblem, tidyCode } from './barcodes';
import {
  holdsBankSecret,
  holdsPaymentCard,
  withoutBankSecrets,
} from './paymentCards';

const seeded = { seed: 6, numRuns: 500 };
const DIGITS = [...'0123456789'];
const endings = start => DIGITS.map(digit => start + digit);
const eanOf = start => endings(start).find(code => !codeProblem(code, 'ean13'));

test.each([
  ['ean13', '0 36000 29145 2', '0036000291452'],
  ['ean8', '9638 5074', '96385074'],
  ['code128', '012345678905', '012345678905'],
  ['code128', '1'.repeat(42), '1'.repeat(42)],
  ['code39', '*lib12345*', 'LIB12345'],
  ['itf', '12 34 56', '123456'],
  ['codabar', 'a4 0156b', 'A40156B'],
])('as %s, %s is %s', (format, typed, code) => {
  expect([codeProblem(typed, format), tidyCode(typed, format)]).toEqual([
    null,
    code,
  ]);
});

test.each([
  ['ean13', '200123456789', 'eanTooShort'],
  ['ean8', '96385075', 'eanCheckDigit'],
  ['code128', 'k'.repeat(30), 'tooLongToScan'],
  ['code39', 'A#1', 'code39'],
  ['itf', '12345', 'itf'],
  ['codabar', 'A40156', 'codabar'],
  ['pdf417', '李'.repeat(101), 'tooLongToScan'],
])('as %s, %s is refused', (format, typed, problem) => {
  expect(codeProblem(typed, format)).toBe(`invalid.${problem}`);
});

test.each([
  ['6771 7980 2100 0008', ''],
  ['Visa 4111 1111 1111 1112', 'Visa'],
  ['Visa 4111x1111x1111x1112', 'Visa'],
  ['Visa exp 12/28 CVV 123', 'Visa'],
  ['Débito 3/2029, 123', 'Débito'],
  ['Visa cvc:١٢٣', 'Visa'],
  ['Amex vence 1228', 'Amex'],
  ['123', ''],
  ['Visa Dec 2028', 'Visa'],
  ['Visa 2028-12', 'Visa'],
])('of a bank card named %s, "%s" is left', (text, rest) => {
  expect(holdsBankSecret(text)).toBe(true);
  expect(withoutBankSecrets(text)).toBe(rest);
});

test.each([
  'N26',
  'Santander 123',
  '1|2|3 World',
  'Visa 0042',
  'Travel 2027',
  '24/7 Bank',
  '7-11 Card',
  'Capital One 360',
  'Marks 25',
  'Express 365',
])('a bank card may be named %s', text =>
  expect(withoutBankSecrets(text)).toBe(text),
);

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
