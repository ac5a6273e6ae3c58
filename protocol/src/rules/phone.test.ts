import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normaliseDigits, normalisePhone, regionOf } from './phone';

test.each([
  ['+52 1 222 123 4567', 'MX', '+522221234567'],
  ['044 222 123 4567', 'MX', '+522221234567'],
  ['+54 11 2345-6789', 'AR', '+5491123456789'],
  ['011 15-2345-6789', 'AR', '+5491123456789'],
  ['+55 11 6123-4567', 'BR', '+5511961234567'],
  ['(11) 6123-4567', 'BR', '+5511961234567'],
  ['+55 11 2345-6789', 'BR', '+551123456789'],
  ['0491 570 156', 'AU', '+61491570156'],
  ['+1 202\u200e 555 0143', 'US', '+12025550143'],
  ['\u202a+1 (202) 555\u20110143\u202c', 'DE', '+12025550143'],
  ['＋１２０２５５５０１４３', 'JP', '+12025550143'],
  ['001 202 555 0143', 'DE', '+12025550143'],
  ['۰۹۱۲۳۴۵۶۷۸۹', 'IR', '+989123456789'],
  ['555-555-1111', 'US', null],
  ['+1234', 'US', null],
  ['none', 'US', null],
])('%s in %s is %s', (text, region, expected) => {
  expect(normalisePhone(text, region)).toBe(expected);
});

test('a code can be typed in Arabic digits', () => {
  expect(normaliseDigits('١٢٣ ٤٥٦')).toBe('123456');
});

test("the region is the account's", () => {
  expect(regionOf('+61491570156')).toBe('AU');
});

test('a normalised number stays as it is', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('+1', '+44', '+52', '+521', '+54', '+549', '+55'),
      fc.stringMatching(/^\d{9,11}$/),
      (prefix, digits) => {
        const once = normalisePhone(prefix + digits);
        fc.pre(once !== null);
        expect(normalisePhone(once)).toBe(once);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
