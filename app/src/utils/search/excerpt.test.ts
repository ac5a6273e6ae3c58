import fc from 'fast-check';
import { excerptOf } from './excerpt';

test('a late match is brought near the start, at a word', () => {
  expect(
    excerptOf(
      'It rained all week, but we still had\nthe Picnic on Sunday',
      'pic',
    ),
  ).toEqual({
    before: '…we still had the ',
    match: 'Pic',
    after: 'nic on Sunday',
  });
});

test('any text shows its match early, and splits no character', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '😀', '公', 'é'),
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(text, text, (head, tail) => {
      const { before, match, after } = excerptOf(
        `${head}Zürich${tail}`,
        'zurich',
      );
      expect(match).toBe('Zürich');
      expect([...before].length).toBeLessThanOrEqual(21);
      expect(before + after).not.toMatch(/[\n\ud800-\udfff]/u);
    }),
    { seed: 7 },
  );
});
