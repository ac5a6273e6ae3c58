import { withPlainDigits } from './phone';

export const CODE_FORMATS = [
  'ean13',
  'ean8',
  'code128',
  'code39',
  'itf',
  'codabar',
  'qr',
  'aztec',
  'pdf417',
  'datamatrix',
  'text',
] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

export const codeIssueTexts = {
  'invalid.eanDigits': 'An EAN code has only digits',
  'invalid.eanTooShort': 'Too short: an EAN-13 code has 13 digits',
  'invalid.eanTooLong': 'Too long: an EAN-13 code has 13 digits',
  'invalid.ean8Length': 'An EAN-8 code has 8 digits',
  'invalid.eanCheckDigit': 'Wrong check digit. Compare the code with the card',
  'invalid.code128': 'Code 128 takes no accents or other scripts. Try QR',
  'invalid.code39': 'Code 39 takes only A to Z, digits, spaces and - . $ / + %',
  'invalid.itf': 'An ITF code has an even number of digits',
  'invalid.codabar':
    'Codabar takes digits and - $ : / . +, with or without A to D at both ends',
  'invalid.tooLongToScan': 'Too long to scan from a phone in this kind. Try QR',
} as const;
type Problem = keyof typeof codeIssueTexts;

/** The check of EAN and UPC codes of any length. */
const checksOut = (digits: string): boolean =>
  [...digits]
    .reverse()
    .reduce((sum, digit, at) => sum + Number(digit) * (at % 2 ? 3 : 1), 0) %
    10 ===
  0;

export const isEan13 = (code: string): boolean =>
  /^\d{13}$/.test(code) && checksOut(code);

const ungrouped = (typed: string) => withPlainDigits(typed).replace(/\s/g, '');
const digitsOnly = (typed: string) => ungrouped(typed).replaceAll('-', '');

/** Digits are printed in groups; where letters are allowed, a space is part of the code. */
export function tidyCode(typed: string, format: CodeFormat): string {
  if (format === 'ean8' || format === 'itf') return digitsOnly(typed);
  if (format === 'codabar') return ungrouped(typed).toUpperCase();
  if (format === 'code39') {
    return typed.replace(/^\*(.+)\*$/, '$1').toUpperCase();
  }
  if (format !== 'ean13') return typed;
  // A UPC-A code is an EAN-13 code without its leading 0. No check digit is ever added.
  const code = digitsOnly(typed);
  return isEan13(`0${code}`) ? `0${code}` : code;
}

function eanProblem(
  code: string,
  length: number,
  ifNot: Problem,
): Problem | null {
  if (/\D/.test(code)) return 'invalid.eanDigits';
  if (code.length !== length) return ifNot;
  return checksOut(code) ? null : 'invalid.eanCheckDigit';
}

/** At most so many symbols: one holds two digits, and a change to or from such pairs takes one. */
function code128Length(code: string): number {
  const pairs = (run: string) => Math.ceil(run.length / 2) + 2;
  if (/^(\d\d)+$/.test(code)) return code.length / 2;
  return code.replace(/\d{4,}/g, run =>
    'x'.repeat(Math.min(run.length, pairs(run))),
  ).length;
}

const utf8Length = (code: string): number =>
  encodeURIComponent(code).replace(/%../g, 'x').length;

/** The limits leave each bar at least one point wide on a screen of 320. */
const scannable = (length: number, limit: number): Problem | null =>
  length > limit ? 'invalid.tooLongToScan' : null;

const gridProblem = (code: string) => scannable(utf8Length(code), 300);

const PROBLEMS: Record<CodeFormat, (code: string) => Problem | null> = {
  ean13: code =>
    eanProblem(
      code,
      13,
      code.length < 13 ? 'invalid.eanTooShort' : 'invalid.eanTooLong',
    ),
  ean8: code => eanProblem(code, 8, 'invalid.ean8Length'),
  code128: code =>
    /^[ -~]+$/.test(code)
      ? scannable(code128Length(code), 21)
      : 'invalid.code128',
  code39: code =>
    /^[A-Z\d .$/+%-]+$/.test(code)
      ? scannable(code.length, 14)
      : 'invalid.code39',
  itf: code =>
    /^(\d\d)+$/.test(code) ? scannable(code.length, 28) : 'invalid.itf',
  codabar: code =>
    /^([A-D][\d$:/.+-]+[A-D]|[\d$:/.+-]+)$/.test(code)
      ? scannable(code.replace(/[A-D]/g, '').length, 17)
      : 'invalid.codabar',
  qr: () => null,
  aztec: gridProblem,
  pdf417: gridProblem,
  datamatrix: gridProblem,
  text: () => null,
};

/** Why this cannot be drawn in this format, so that a till reads it. */
export const codeProblem = (
  typed: string,
  format: CodeFormat,
): Problem | null => PROBLEMS[format](tidyCode(typed, format));
