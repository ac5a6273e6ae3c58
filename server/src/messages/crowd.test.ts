import { expect, test } from 'vitest';
import { batchSizeFor } from './crowd';

test.each([
  { sends: 10, chats: 10, last: 0, taken: 10 },
  { sends: 30, chats: 30, last: 0, taken: 24 },
  { sends: 100, chats: 100, last: 0, taken: 50 },
  { sends: 50, chats: 50, last: 50, taken: 50 },
  { sends: 70, chats: 70, last: 30, taken: 50 },
  { sends: 100, chats: 10, last: 0, taken: 100 },
  { sends: 5000, chats: 5000, last: 0, taken: 256 },
  { sends: 5000, chats: 10, last: 0, taken: 256 },
])(
  'of $sends sends to $chats chats, after a batch of $last, the next takes $taken',
  ({ sends, chats, last, taken }) => {
    const backlog = Array.from({ length: sends }, (_, at) => ({
      send: { payload: { chatId: `chat ${at % chats}` } },
    }));
    expect(backlog.slice(0, batchSizeFor(backlog, last))).toHaveLength(taken);
  },
);
