import { albumRows, kindOf, sortPicks } from './picks';

const MB = 1024 * 1024;
const pick = (kind, size) => ({ kind, size, name: 'a', mime: '' });

test('each kind has its own limit, which it may reach', () => {
  const fitting = [pick('file', 50 * MB), pick('video', 100 * MB)];
  const over = [pick('file', 50 * MB + 1), pick('photo', 100 * MB + 1)];
  expect(sortPicks([], [...over, ...fitting])).toEqual({
    taken: fitting,
    tooLarge: over,
    tooMany: false,
  });
});

test('a message holds ten, the first chosen', () => {
  const all = Array.from({ length: 12 }, (_, size) => pick('photo', size));
  const sorted = sortPicks(all.slice(0, 8), all.slice(8));
  expect(sorted).toMatchObject({ taken: all.slice(0, 10), tooMany: true });
});

test.each([
  ['IMG_1.HEIC', '', 'photo'],
  ['clip.MOV', 'application/octet-stream', 'video'],
  ['logo.svg', 'image/svg+xml', 'file'],
  ['old.avi', 'video/x-msvideo', 'file'],
])('%s of type "%s" goes as a %s', (name, mime, kind) => {
  expect(kindOf({ name, mime, size: 1 })).toBe(kind);
});

test.each([
  ['a', 'a'],
  ['ab', 'ab'],
  ['abc', 'a bc'],
  ['abcd', 'ab cd'],
  ['abcdefghij', 'ab cd'],
])('the album %s is laid out as %s', (items, expected) => {
  const rows = albumRows([...items]).map(row => row.join(''));
  expect(rows.join(' ')).toBe(expected);
});
