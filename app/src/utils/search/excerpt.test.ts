import fc from 'fast-check';
import { excerptOf } from './excerpt';

const marked = (message, query) =>
  excerptOf(message, query)
    .map(({ text, match }) => (match ? `[${text}]` : text))
    .join('');

test('a late match is brought near the start, at a word', () => {
  const text = 'It rained all week, but we still had\nthe Picnic on Sunday';
  expect(marked({ text }, 'pic')).toBe('…we still had the [Pic]nic on Sunday');
});

test('every word is marked, in the text and in a file name', () => {
  const attachments = [{ kind: 'file', fileName: 'Hall.pdf' }];
  expect(
    marked({ text: 'The hall on Linden', attachments }, 'linden hall'),
  ).toBe('The [hall] on [Linden] · [Hall].pdf');
});

test('any text shows its match early, and splits no character', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '😀', '公', 'é'),
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(text, text, (head, tail) => {
      const line = marked({ text: `${head}Zürich${tail}` }, 'zurich');
      expect(line).toMatch(/^.{0,21}\[Zürich\]/u);
      expect(line).not.toMatch(/[\n\ud800-\udfff]/u);
    }),
    { seed: 7 },
  );
});
