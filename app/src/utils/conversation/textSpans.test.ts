import fc from 'fast-check';
import { isFewEmoji, isRightToLeft, toSpans } from './textSpans';

test('finds mentions and links, and leaves other schemes as text', () => {
  const text = '@Ben see example.com/a, not javascript:alert(1)';
  expect(toSpans(text, [{ userId: 'ben', start: 0, length: 4 }])).toEqual([
    { kind: 'mention', text: '@Ben', userId: 'ben' },
    { kind: 'text', text: ' see ' },
    { kind: 'link', text: 'example.com/a', href: 'https://example.com/a' },
    { kind: 'text', text: ', not javascript:alert(1)' },
  ]);
});

test('whatever ranges a sender claims, the spans spell the text once', () => {
  const text = fc
    .array(fc.constantFrom('a', ' ', '😀', 'kith.org', '@Ben'))
    .map(parts => parts.join(''));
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
    { seed: 7 },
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
