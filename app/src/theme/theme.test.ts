import { themes } from '.';
import { avatarColor, senderTextColor, PEOPLE_COLORS } from './people';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(text: string, ground: string): boolean {
  const [dim, bright] = [text, ground].map(luminance).sort();
  return (bright + 0.05) / (dim + 0.05) >= 4.5;
}

const ids = Array.from(
  { length: 100 },
  (_, at) => `0198c0de-0000-7000-8000-${String(at).padStart(12, '0')}`,
);

describe.each(Object.entries(themes))('%s', (_, { colors, dark }) => {
  test('text has a contrast of 4.5 on every ground that it stands on', () => {
    const texts = ['ink', 'quiet', 'prompt', 'pink', 'green', 'amber', 'red'];
    const pairs = [
      ...['page', 'canvas', 'raised', 'bubble', 'chip', 'blush'].flatMap(
        ground => texts.map(text => [text, ground]),
      ),
      ['onFill', 'fill'],
      ['onFill', 'redFill'],
      ['green', 'mint'],
      ['amber', 'notice'],
      ['onNotice', 'notice'],
    ];
    expect(
      pairs.filter(
        ([text, ground]) => !isReadable(colors[text], colors[ground]),
      ),
    ).toEqual([]);
  });

  test('a name is readable in a bubble, and an initial on its avatar', () => {
    for (const id of ids) {
      expect(isReadable(senderTextColor(id, dark), colors.bubble)).toBe(true);
      expect(isReadable(colors.onFill, avatarColor(id))).toBe(true);
    }
  });
});

test('ids that differ only at their end get every colour', () => {
  expect(new Set(ids.map(avatarColor)).size).toBe(PEOPLE_COLORS.length);
});
