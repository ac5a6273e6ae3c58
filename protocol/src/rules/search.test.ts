import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchesTerms, searchTerms } from './search';

const finds = (query, content) => matchesTerms(content, searchTerms(query));
const HALL = {
  text: 'The hall is at 14\nLinden Street',
  attachments: [
    { kind: 'file', fileName: 'Menú.pdf' },
    { kind: 'photo', fileName: 'IMG_1.jpg' },
  ],
};

test.each([
  ['linden HALL', true],
  ['hall oak', false],
  ['"14 linden" hall', true],
  ['"linden hall"', false],
  ['“linden hall”', false],
  ['«linden street»', true],
  ['"linden hall', true],
  ['hall menu.pdf', true],
  ['"street menu"', false],
  ['img', false],
  ['" "', false],
])('%s: %s', (query, found) => {
  expect(finds(query, HALL)).toBe(found);
});

test('a text is found by its words in any order, and by any run of them in quotes', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'abÉß公%_😀'),
    minLength: 1,
  });
  const cases = fc
    .array(word, { minLength: 1 })
    .chain(words =>
      fc.tuple(
        fc.constant(words),
        fc.shuffledSubarray(words, { minLength: 1 }),
        fc.nat(words.length - 1),
      ),
    );
  fc.assert(
    fc.property(cases, ([words, some, from]) => {
      const message = { text: words.join(' ') };
      expect(finds(some.join('  '), message)).toBe(true);
      expect(finds(`"${words.slice(from).join(' ')}"`, message)).toBe(true);
      expect(finds(`${some.join(' ')} z`, message)).toBe(false);
    }),
    { seed: 1 },
  );
});
