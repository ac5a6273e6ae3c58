import { normaliseDigits } from './phone';

/** The text with its digits as 0 to 9, and without invisible marks. */
export const withPlainDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digit => normaliseDigits(digit) || digit);
