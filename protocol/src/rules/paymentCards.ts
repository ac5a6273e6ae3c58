import { isEan13 } from './barcodes';
import { withPlainDigits } from './digits';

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
