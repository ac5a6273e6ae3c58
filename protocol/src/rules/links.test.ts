import { expect, test } from 'vitest';
import { findLinks } from './links';

test.each([
  ['看这个https://example.com/a，很好', ['https://example.com/a']],
  ['«https://example.com/x»', ['https://example.com/x']],
  ['‘https://example.com/x’', ['https://example.com/x']],
  ['https://example.com/x…', ['https://example.com/x']],
  ['（https://example.com/东京）。', ['https://example.com/东京']],
  ['https://example.com/l’été_(film)', ['https://example.com/l’été_(film)']],
  ['see you.It was fun', []],
  ['ok.so we go.to bed, notes.md', []],
  ['example.com/x or www.example.it', ['example.com/x', 'www.example.it']],
  ['try example.org, or example.co.uk.', ['example.org', 'example.co.uk']],
])('%s has the links %j', (text, links) => {
  const found = findLinks(text).map(({ start, end }) => text.slice(start, end));
  expect(found).toEqual(links);
});
