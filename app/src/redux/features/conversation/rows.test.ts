import { buildRows, indexOfSeq, newestSeqUpTo } from './rows';

const at = day => new Date(2026, 2, day, 12).toISOString();
const message = (seq, senderId, more = {}) => ({
  id: `m${seq}`,
  clientId: `c${seq}`,
  seq,
  senderId,
  createdAt: at(1),
  ...more,
});
const rowsOf = (messages, more = {}) =>
  buildRows({
    messages,
    pending: [],
    hasOlder: false,
    hasNewer: false,
    myId: 'me',
    unreadAfter: null,
    ...more,
  });
const types = rows => rows.map(row => row.type).join(' ');

test('a day line opens each day, but never tops a page from mid-history', () => {
  const messages = [message(1, 'ana'), message(2, 'me', { createdAt: at(2) })];
  expect(types(rowsOf(messages))).toBe('intro day incoming day own');
  expect(types(rowsOf(messages, { hasOlder: true }))).toBe('incoming day own');
});

const runs = rows =>
  rows
    .filter(row => row.item)
    .map(
      row => `${row.startsRun ? '(' : ''}${row.seq}${row.endsRun ? ')' : ''}`,
    )
    .join(' ');

test('a run ends with its sender', () => {
  const rows = rowsOf(
    ['ana', 'ana', 'ben', 'me', 'me'].map((id, seq) => message(seq + 1, id)),
  );
  expect(runs(rows)).toBe('(1 2) (3) (4 5)');
});

test('a run ends after a pause of five minutes, and at midnight', () => {
  const messages = [40, 45, 51, 56, 59, 61].map((minute, index) =>
    message(index + 1, 'ana', {
      createdAt: new Date(2026, 2, 1, 23, minute).toISOString(),
    }),
  );
  expect(runs(rowsOf(messages))).toBe('(1 2) (3 4 5) (6)');
});

test('the divider stands above the first message that counts as unread', () => {
  const messages = [
    message(5, 'ana'),
    message(6, 'ana', { notice: { kind: 'left' } }),
    message(7, 'ana'),
    message(8, 'ana'),
  ];
  expect(types(rowsOf(messages, { hasOlder: true, unreadAfter: 5 }))).toBe(
    'incoming notice unread incoming incoming',
  );
  expect(
    types(rowsOf(messages, { hasOlder: true, unreadAfter: 1 })),
  ).not.toContain('unread');
});

test('folded messages in a row make one row', () => {
  const folded = { folded: true };
  const rows = rowsOf([
    message(1, 'max', folded),
    message(2, 'max', folded),
    message(3, 'ana'),
  ]);
  expect(types(rows)).toBe('intro day folded incoming');
  expect(rows[2].messageIds).toEqual(['m1', 'm2']);
  expect(indexOfSeq(rows, 1)).toBe(2);
});

test('a queued message follows the latest page, and keeps its key once stored', () => {
  const messages = [message(1, 'ana', { createdAt: at(2) })];
  const pending = [{ id: 'c2', createdAt: at(1) }];
  const queued = rowsOf(messages, { pending });
  expect(types(queued)).toBe('intro day incoming own');
  expect(newestSeqUpTo(queued, 3)).toBe(1);
  expect(rowsOf([...messages, message(2, 'me')]).at(-1).key).toBe(
    queued.at(-1).key,
  );
  expect(types(rowsOf(messages, { pending, hasNewer: true }))).toBe(
    'intro day incoming',
  );
});

test('an arrival leaves the rows of earlier messages as they were', () => {
  const messages = [message(1, 'ana'), message(2, 'me')];
  const before = rowsOf(messages);
  const after = rowsOf([...messages, message(3, 'ben')]);
  expect(after[2]).toBe(before[2]);
  expect(after[3]).toBe(before[3]);
});
