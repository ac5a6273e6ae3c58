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
const VISIBLE = /[^\s\p{Cf}\p{Cc}]/u;

/** Counts code points, so that an emoji is not two characters. */
export const characterCount = (text: string): number => [...text].length;

export const fitsIn = (text: string, maximum: number): boolean =>
  text.length <= maximum ||
  (text.length <= 2 * maximum && characterCount(text) <= maximum);

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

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

/** A name or title: one trimmed line with something to see in it. */
export const nameText = (maximum: number): v.GenericSchema<string> =>
  v.pipe(
    freeText(maximum),
    v.transform(text => text.replace(/\s+/g, ' ')),
    v.check(text => !isBlank(text), 'invalid.required'),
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
