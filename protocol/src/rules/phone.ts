import {
  type CountryCode,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

export type { CountryCode };

/** Keeps the digits of what was typed, in any script, as 0 to 9. */
export const normaliseDigits = (text: string): string =>
  parseDigits(text.normalize('NFKC'));

/** Spellings of one mobile line that address books still hold. */
const MOBILE_FORMS: [RegExp, string][] = [
  // Mexico dropped the 1 before mobile numbers, and the 044 and 045 prefixes.
  [/^\+52(?:1|04[45])(\d{10})$/, '+52$1'],
  // An Argentine mobile takes a 9 from abroad, which people leave out at home.
  [/^\+54([1-8]\d{9})$/, '+549$1'],
  // Brazil put a 9 before mobile numbers; landlines start with 2 to 5.
  [/^\+55(\d\d)([6-9]\d{7})$/, '+55$19$2'],
];

/**
 * The one E.164 form of a number, or null. `region` is the account's, and is
 * needed only for numbers without a country code.
 */
export function normalisePhone(
  text: string,
  region?: CountryCode,
): string | null {
  const plain = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const parsed = parsePhoneNumberFromString(plain, region);
  if (!parsed) return null;
  const canonical = parsePhoneNumberFromString(
    MOBILE_FORMS.reduce<string>(
      (number, [form, fixed]) => number.replace(form, fixed),
      parsed.number,
    ),
  );
  // A full number may be in a range newer than our tables, so only its length
  // is checked. A national one must look right, or any digits would pass.
  const accepted = plain.includes('+')
    ? canonical?.isPossible()
    : canonical?.isValid();
  return canonical && accepted ? canonical.number : null;
}

/** The region in which an account's address book is read. */
export function regionOf(phone: string): CountryCode | undefined {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.country ?? parsed?.getPossibleCountries()[0];
}

/** The text with its digits as 0 to 9, and without invisible marks. */
export const withPlainDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digit => normaliseDigits(digit) || digit);
