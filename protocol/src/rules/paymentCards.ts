import { isEan13 } from './barcodes';
import { withPlainDigits } from './phone';

// Many loyalty numbers pass the Luhn check too, so a number must also have the
// prefix and length of a payment network. General-purpose detectors count
// every number that starts with 6 as Maestro, where most store cards are.
const NETWORKS: [prefix: RegExp, lengths: number[]][] = [
  [/^4/, [13, 16, 19]], // Visa
  [/^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/, [16]], // Mastercard
  [/^3[47]/, [15]], // American Express
  [/^(30[0-5]|3[689])/, [14, 16]], // Diners Club
  [/^(6011|64[4-9]|65)/, [16, 19]], // Discover
  [/^35(2[89]|[3-8])/, [16, 19]], // JCB
  [/^62(?!7598)/, [16, 17, 18, 19]], // UnionPay, less IKEA Family's range
  [/^220[0-4]/, [16, 19]], // Mir
  [/^(50[0-9]|5[6-8]|6304|6759|676[1-3])/, [16, 18, 19]], // Maestro, RuPay, Elo, Verve
  [/^(606282|636368|9792)/, [16]], // Hipercard, Elo, Troy
];
const LONGEST = 19;

const DIGIT_RUNS = /\d+(?:[^\p{L}\d]+\d+)*/gu;

function passesLuhn(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, at) => {
    const weighted = Number(digit) * (at % 2 ? 2 : 1);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return sum % 10 === 0;
}

const isPaymentCard = (digits: string): boolean =>
  NETWORKS.some(
    ([prefix, lengths]) =>
      lengths.includes(digits.length) && prefix.test(digits),
  ) &&
  passesLuhn(digits) &&
  !isEan13(digits);

function startsWithPaymentCard(groups: string[]): boolean {
  let digits = '';
  return groups.some(group => isPaymentCard((digits += group)));
}

/** Also finds a number typed in groups, among words, or beside its expiry date. */
export const holdsPaymentCard = (text: string): boolean =>
  (withPlainDigits(text).match(DIGIT_RUNS) ?? []).some(run => {
    const groups = run.split(/\D+/);
    return (
      !isEan13(groups.join('')) &&
      groups.some((_, at) =>
        startsWithPaymentCard(groups.slice(at, at + LONGEST)),
      )
    );
  });

const MONTH_NAME =
  '(?:jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember|ro|rero|zo|o|io|sto|tiembre|ubre|iembre)?';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '(?:20)?[2-4]\\d';
const BETWEEN = '[^\\p{L}\\d]';

// Safari 15 has no lookbehind, so each pattern captures what stands before it.
const AFTER_NO_LETTER = '(^|\\P{L})';
const AFTER_NO_DIGIT = '(^|\\D)';

/** Whatever on a bank card could be its number, its expiry or its security code. */
const BANK_SECRETS = [
  // Digits after a word that says what they are.
  `${AFTER_NO_LETTER}(?:cv[vcn]2?|ccv|cid|csc|pin|(?:security )?code|c[oó]digo(?: de seguridad)?|exp(?:iry|ires|iration)?|valid (?:thru|until|to)|vence|vto|cad(?:uca|ucidad)?)${BETWEEN}*\\d(?:${BETWEEN}{0,3}\\d){2,}`,
  // Twelve digits or more, however they are grouped, and whether or not they add up.
  `()\\d(?:\\D{0,3}\\d){11,}`,
  // Three digits and nothing else.
  '(^)\\d{3}$',
  `${AFTER_NO_LETTER}${MONTH_NAME}${BETWEEN}*${YEAR}(?!\\d)`,
  `${AFTER_NO_DIGIT}20[2-4]\\d[/.-]${MONTH}(?!\\d)`,
  `${AFTER_NO_DIGIT}${MONTH} ?[/.\\\\–-] ?${YEAR}(?!\\d)(?:${BETWEEN}+\\d{3,4}(?!\\d))?`,
  `${AFTER_NO_DIGIT}(?:0[1-9]|1[0-2]) ${YEAR}(?!\\d)`,
].map(pattern => new RegExp(pattern, 'giu'));

export function holdsBankSecret(text: string): boolean {
  const plain = withPlainDigits(text);
  return BANK_SECRETS.some(secret => plain.search(secret) >= 0);
}

/** What is left of a text without them. One that holds none stays as it is. */
export function withoutBankSecrets(text: string): string {
  if (!holdsBankSecret(text)) return text;
  const rest = BANK_SECRETS.reduce(
    (left, secret) => left.replace(secret, '$1 '),
    withPlainDigits(text),
  );
  // The digits that are left may be a security code with no word before it.
  return withoutBankSecrets(
    rest
      .replace(/\d{3,}/g, ' ')
      .replace(/\s+/g, ' ')
      .replace(/^[\s,;:/-]+|[\s,;:/-]+$/g, ''),
  );
}
