import * as v from 'valibot';
import { withPlainDigits } from './phone';

export const decimalIssueTexts = {
  'invalid.decimal': 'Enter a number, such as 49.90',
  'invalid.decimalSize': 'Use up to 12 digits, and up to 6 decimals',
  'invalid.positive': 'This must be more than 0',
} as const;

export type DecimalMark = '.' | ',';

type Reading = { value: string } | { problem: keyof typeof decimalIssueTexts };

const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads a number as people type it, with either decimal mark, into the form
 * "1234.50". `mark` is the writer's own: the other one, before exactly three
 * digits, separates thousands, as it does in the numbers that they are shown.
 */
export function readDecimal(typed: string, mark: DecimalMark = '.'): Reading {
  const text = withPlainDigits(typed)
    .trim()
    .replace('\u066b', mark)
    .replace(/[\u066c’]/g, "'");
  const separator = MAYBE_THOUSANDS.exec(text)?.[1];
  const thousands = separator && separator !== mark;
  const parts = (!thousands && UNGROUPED.exec(text)) || GROUPED.exec(text);
  if (!parts || !/\d/.test(text)) return { problem: 'invalid.decimal' };
  const [, digits = '', , fraction = ''] = parts;
  const whole = digits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (whole.length > 12 || fraction.length > 6) {
    return { problem: 'invalid.decimalSize' };
  }
  return { value: fraction ? `${whole}.${fraction}` : whole };
}

const Typed = v.pipe(
  v.union([v.string(), v.number()], 'invalid.decimal'),
  v.transform(String),
  v.maxLength(40, 'invalid.decimalSize'),
);

type DecimalSchema<Output> = v.GenericSchema<string | number, Output>;

/** An exact number from 0 up, or null for an empty field. */
export const decimalOrBlank = (
  mark: DecimalMark,
): DecimalSchema<string | null> =>
  v.pipe(
    Typed,
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      if (!dataset.value.trim()) return null;
      const reading = readDecimal(dataset.value, mark);
      if ('value' in reading) return reading.value;
      addIssue({ message: reading.problem });
      return NEVER;
    }),
  );

export const positiveDecimal = (mark: DecimalMark): DecimalSchema<string> =>
  v.pipe(
    decimalOrBlank(mark),
    v.string('invalid.required'),
    v.regex(/[1-9]/, 'invalid.positive'),
  );
