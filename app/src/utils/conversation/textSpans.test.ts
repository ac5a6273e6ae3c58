import fc from 'fast-check';
import {
  isFewEmoji,
  isRightToLeft,
  toSpans,
  withoutMarkers,
} from './textSpans';

const SEEDED = { seed: 7, numRuns: 300 };
const MARKERS = { bold: '*', italic: '_', struck: '~', code: '`' };

const drawn = (text, region = 'US') =>
  toSpans(text, [], region)
    .map(span => {
      const look = [...span.formats, span.href].filter(Boolean).join(' ');
      return look ? `[${look}|${span.text}]` : span.text;
    })
    .join('');
const textOf = (...parts) =>
  fc
    .array(fc.constantFrom(...parts), { size: 'medium' })
    .map(some => some.join(''));

test('finds mentions and links, and leaves other schemes as text', () => {
  const text = '*@Ben* see example.com/a, not javascript:alert(1)';
  expect(toSpans(text, [{ userId: 'ben', start: 1, length: 4 }])).toEqual([
    { text: '@Ben', userId: 'ben', formats: ['bold'] },
    { text: ' see ', formats: [] },
    { text: 'example.com/a', href: 'https://example.com/a', formats: [] },
    { text: ', not javascript:alert(1)', formats: [] },
  ]);
});

test.each([
  ['It is *today*!', 'It is [bold|today]!'],
  ['¡_Qué bien_, ~no~ sí!', '¡[italic|Qué bien], [struck|no] sí!'],
  ['*_both_ one*', '[bold italic|both][bold| one]'],
  ['_my snake_case name_', '[italic|my snake_case name]'],
  ['run `a *b* c` now', 'run [code|a *b* c] now'],
  ['*see `a*` too*', '[bold|see ][bold code|a*][bold| too]'],
  ['```one\n`two` *x*```', '[code|one\n`two` *x*]'],
  ['*a _b* c_', '[bold|a _b] c_'],
  ['❤️*love*', '❤️[bold|love]'],
  ['~5 min, ~not~ 9', '~5 min, [struck|not] 9'],
  ['*<b>x</b>*', '[bold|<b>x</b>]'],
  ['Call (202) 555-0143.', 'Call [tel:+12025550143|(202) 555-0143].'],
  ['*+34 612 34 56 78*', '[bold tel:+34612345678|+34 612 34 56 78]'],
  ['To ana_r@example.com.', 'To [mailto:ana_r@example.com|ana_r@example.com].'],
  ['*ana@example.com*', '[bold mailto:ana@example.com|ana@example.com]'],
  ['a?cc=b@example.com', '[mailto:a%3Fcc%3Db@example.com|a?cc=b@example.com]'],
  [
    'example.com/_a_/2025550143',
    '[https://example.com/_a_/2025550143|example.com/_a_/2025550143]',
  ],
])('%j is drawn as %j', (text, expected) => {
  expect(drawn(text)).toBe(expected);
});

test.each([
  'snake_case_name',
  '__init__',
  '2*3*4',
  '2 * 3 * 4',
  '* milk\n* eggs',
  '*one\ntwo*',
  '**',
  '``````',
  '¯\\_(ツ)_/¯',
  '*️⃣ or *️⃣',
  '𝒜*b*',
  'On 2027-01-10 at 10:30, for 1,250,000.00',
  'Order 12345678',
])('%j stays as typed', text => {
  expect(drawn(text)).toBe(text);
});

test('a number with no country code is read as the reader’s', () => {
  expect(drawn('612 34 56 78', 'ES')).toBe('[tel:+34612345678|612 34 56 78]');
});

test('whatever ranges a sender claims, the spans spell the text once', () => {
  const text = textOf('a', ' ', '😀', 'kith.org', '@Ben', '+12025550143');
  const mention = fc.record({
    userId: fc.constant('x'),
    start: fc.nat(40),
    length: fc.nat(12),
  });
  fc.assert(
    fc.property(text, fc.array(mention), (words, mentions) => {
      expect(
        toSpans(words, mentions)
          .map(span => span.text)
          .join(''),
      ).toBe(words);
    }),
    SEEDED,
  );
});

test('only markers are ever left out, and no format outlasts its pair', () => {
  const bare = text => text.replace(/[*_~`]/g, '');
  fc.assert(
    fc.property(textOf(...'ab  *_~`\n😀', '```', 'a@kith.org'), text => {
      expect(bare(withoutMarkers(text))).toBe(bare(text));
      expect(toSpans(`${text} end`).at(-1).formats).toEqual([]);
    }),
    SEEDED,
  );
});

test('words between markers take their format, and their neighbours do not', () => {
  const part = fc.tuple(
    fc.constantFrom('a', 'two words', 'año', '明天', '😀', 'a_b', '2*3'),
    fc.constantFrom(...Object.keys(MARKERS), null),
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const typed = parts.map(([words, format]) =>
        format ? MARKERS[format] + words + MARKERS[format] : words,
      );
      const shown = parts.map(([words, format]) =>
        format ? `[${format}|${words}]` : words,
      );
      expect(drawn(typed.join(' '))).toBe(shown.join(' '));
    }),
    SEEDED,
  );
});

test.each([
  ['שלום Ana', true],
  ['12 مرحبا', true],
  ['Ana שלום', false],
  ['123', false],
])('%j reads right to left: %j', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test.each([
  ['❤️', true],
  ['👍🏽 👨‍👩‍👧', true],
  ['😀😀😀😀', false],
  ['ok 👍', false],
  ['1', false],
  ['©', false],
])('%j is shown large: %j', (text, expected) => {
  expect(isFewEmoji(text)).toBe(expected);
});
