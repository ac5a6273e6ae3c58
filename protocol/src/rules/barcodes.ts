import { withPlainDigits } from './digits';

export const CODE_FORMATS = ['ean13', 'code128', 'qr', 'text'] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

export const codeIssueTexts = {
  'invalid.eanDigits': 'An EAN-13 code has only digits',
  'invalid.eanTooShort': 'Too short: an EAN-13 code has 13 digits',
  'invalid.eanTooLong': 'Too long: an EAN-13 code has 13 digits',
  'invalid.eanCheckDigit': 'Wrong check digit. Compare the code with the card',
  'invalid.code128':
    'Code 128 takes up to 48 characters, without accents. Try QR',
} as const;

const CODE_128 = /^[ -~]{1,48}$/;

export const isEan13 = (code: string): boolean =>
  /^\d{13}$/.test(code) &&
  [...code].reduce(
    (sum, digit, at) => sum + Number(digit) * (at % 2 ? 3 : 1),
    0,
  ) %
    10 ===
    0;

/** An EAN-13 code is printed in groups; in the other formats a space is part of the code. */
export const tidyCode = (code: string, format: CodeFormat): string =>
  format === 'ean13' ? withPlainDigits(code).replace(/[\s-]/g, '') : code;

/** Why this cannot be drawn in this format. */
export function codeProblem(
  typed: string,
  format: CodeFormat,
): keyof typeof codeIssueTexts | null {
  const code = tidyCode(typed, format);
  if (format === 'code128' && !CODE_128.test(code)) return 'invalid.code128';
  if (format !== 'ean13' || isEan13(code)) return null;
  if (/\D/.test(code)) return 'invalid.eanDigits';
  if (code.length === 13) return 'invalid.eanCheckDigit';
  return code.length < 13 ? 'invalid.eanTooShort' : 'invalid.eanTooLong';
}

/** A scanned UPC-A code is an EAN-13 code without its leading 0. Typed codes are never completed. */
export const codeFromScan = (text: string, format: CodeFormat): string =>
  format === 'ean13' && text.length === 12 ? `0${text}` : text;
