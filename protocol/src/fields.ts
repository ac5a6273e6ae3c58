import * as v from 'valibot';

/**
 * What a schema's message key means, in English. The server words its errors
 * from this table; the app translates the same keys.
 */
export const commonIssueTexts = {
  'invalid.required': 'This cannot be empty',
  'invalid.tooLong': 'This is too long',
  'invalid.characters': 'This holds characters that cannot be stored',
  'invalid.phone': 'This is not a phone number',
  'invalid.code': 'A code has 6 digits',
  'invalid.emoji': 'A reaction is one emoji',
  'invalid.searchTooShort': 'Type at least 2 characters',
} as const;

// NUL, which PostgreSQL refuses, and halves of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;
// Marks with no letter, the Hangul fillers, the blank of braille and the null note draw nothing.
const VISIBLE =
  /[^\s\p{Cf}\p{Cc}\p{Mn}\u115f\u1160\u3164\uffa0\u2800\u{1d159}]/u;
// What steers a terminal, or turns the text after it around. Joiners and direction marks are part of writing.
const CONTROLS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Counts code points, so that an emoji is not two characters. */
export const characterCount = (text: string): number => [...text].length;

export const fitsIn = (text: string, maximum: number): boolean =>
  text.length <= maximum ||
  (text.length <= 2 * maximum && characterCount(text) <= maximum);

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

export const withoutControls = (text: string): string =>
  text.replace(CONTROLS, '');

/** One trimmed line with no controls, and empty unless there is something to see in it. */
export function plainLine(text: string): string {
  const spaced = withoutControls(text.replace(/\s+/g, ' '));
  const line = spaced.replace(/ {2,}/g, ' ').trim();
  return isBlank(line) ? '' : line;
}

export const StorableText = v.pipe(
  v.string(),
  v.check(text => !UNSTORABLE.test(text), 'invalid.characters'),
);

/** Trimmed text that may be empty. */
export const freeText = (maximum: number): v.GenericSchema<string> =>
  v.pipe(
    StorableText,
    v.trim(),
    v.check(text => fitsIn(text, maximum), 'invalid.tooLong'),
  );

/** A label that may be empty. Controls are dropped, as pasted names often carry them unseen. */
export const lineText = (maximum: number): v.GenericSchema<string> =>
  v.pipe(
    StorableText,
    v.transform(plainLine),
    v.check(text => fitsIn(text, maximum), 'invalid.tooLong'),
  );

/** A name or title. */
export const nameText = (maximum: number): v.GenericSchema<string> =>
  v.pipe(
    lineText(maximum),
    v.check(text => text !== '', 'invalid.required'),
  );

export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const Timestamp = v.pipe(v.string(), v.isoTimestamp());

export const Count = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(2 ** 31 - 1),
);

/** A count in a query string, where it arrives as text. */
export const QueryCount = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]),
  Count,
);

export const ById = v.object({ id: Id });

export const ByUserId = v.object({ userId: Id });

export const idList = (maximum: number): v.GenericSchema<string[]> =>
  v.pipe(
    v.array(Id),
    v.maxLength(maximum),
    v.transform(ids => [...new Set(ids)]),
  );
