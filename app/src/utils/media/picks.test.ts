import { albumRows, kindOf, sortPicks } from './picks';

const MB = 1024 * 1024;
const pick = (kind, size) => ({ kind, size, name: 'a', mime: '' });

test('a file may reach its limit, and a video may yet be made to fit', () => {
  const fitting = [pick('file', 50 * MB), pick('video', 300 * MB)];
  const over = [pick('file', 50 * MB + 1)];
  expect(sortPicks(0, [...over, ...fitting])).toEqual({
    taken: fitting,
    tooLarge: over,
    tooMany: false,
  });
});

test('fifty go at once, the first chosen', () => {
  const all = Array.from({ length: 4 }, (_, size) => pick('photo', size));
  const sorted = sortPicks(48, all);
  expect(sorted).toMatchObject({ taken: all.slice(0, 2), tooMany: true });
});

test.each([
  ['IMG_1.HEIC', '', 'photo'],
  ['clip.MOV', 'application/octet-stream', 'video'],
  ['scan.bmp', 'image/bmp', 'photo'],
  ['IMG_2.DNG', 'image/tiff', 'file'],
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
