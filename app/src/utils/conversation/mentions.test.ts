import fc from 'fast-check';
import {
  completeMention,
  joinWritings,
  mentionQueryAt,
  nameMatches,
  rewrite,
  trimWriting,
} from './mentions';

const plain = text => ({ text, mentions: [] });
const named = ({ text, mentions }) =>
  mentions.map(({ userId, start, length }) => [
    userId,
    text.slice(start, start + length),
  ]);
const pick = (writing, name, caret = writing.text.length) =>
  completeMention(writing, mentionQueryAt(writing, caret), { id: name, name });

test.each([
  ['@', ''],
  ['hi @an', 'an'],
  ['(@Ana Ma', 'Ana Ma'],
  ['ana@example', undefined],
  ['meet @ 5', undefined],
  ['@ana\nnext', undefined],
])('the query at the end of %j is %j', (text, query) => {
  expect(mentionQueryAt(plain(text), text.length)?.query).toBe(query);
});

test('a picked member closes the query and keeps the rest of the text', () => {
  const writing = pick(plain('ask @b about it'), 'Ben', 6);
  expect(writing.text).toBe('ask @Ben about it');
  expect(mentionQueryAt(writing, writing.caret)).toBeNull();
});

test('a mention added before another moves it', () => {
  const first = pick(plain('@b'), 'Ben');
  const both = pick(rewrite(first, `@ ${first.text}`), 'Ana', 1);
  expect(named(both)).toEqual([
    ['Ana', '@Ana'],
    ['Ben', '@Ben'],
  ]);
});

test('editing a name makes it plain text, and trimming keeps the others', () => {
  const writing = pick(plain('  @b'), 'Ben');
  expect(rewrite(writing, '  @Bn ').mentions).toEqual([]);
  expect(named(trimWriting(writing))).toEqual([['Ben', '@Ben']]);
});

test('names match by the start of any word, without accents', () => {
  expect(nameMatches('Ana María', 'mari')).toBe(true);
  expect(nameMatches('Ana María', 'ría')).toBe(false);
});

test('after any edits, mentions still cover their names and never overlap', () => {
  const edit = fc.tuple(
    fc.nat(20),
    fc.nat(6),
    fc.constantFrom('', 'x', '@', ' ', '@Ana '),
  );
  const start = pick(rewrite(pick(plain('@'), 'Ana'), '@Ana @'), 'Ana');
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 5 }), edits => {
      const writing = edits.reduce(
        (now, [at, cut, typed]) =>
          rewrite(
            now,
            now.text.slice(0, at) + typed + now.text.slice(at + cut),
          ),
        start,
      );
      for (const [name, text] of named(writing)) expect(text).toBe(`@${name}`);
      const starts = writing.mentions.map(mention => mention.start);
      expect(new Set(starts).size).toBe(starts.length);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('joined texts keep the mentions of both', () => {
  const naming = name => text => pick(plain(`${text} @`), name);
  const words = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(words.map(naming('Ana')), words.map(naming('Ben')), (a, b) => {
      expect(named(joinWritings(a, b))).toEqual([...named(a), ...named(b)]);
      expect(joinWritings(plain(''), b).text).toBe(b.text);
    }),
    { seed: 1 },
  );
});
