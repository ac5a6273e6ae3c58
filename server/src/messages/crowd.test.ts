import { expect, test } from 'vitest';
import { batchSizeFor, isCrowd } from './crowd';

test.each([
  { sends: 10, chats: 10, crowd: false, taken: 10 },
  { sends: 30, chats: 30, crowd: true, taken: 24 },
  { sends: 100, chats: 100, crowd: true, taken: 50 },
  { sends: 100, chats: 10, crowd: false, taken: 100 },
  { sends: 5000, chats: 5000, crowd: true, taken: 256 },
  { sends: 5000, chats: 10, crowd: false, taken: 256 },
])(
  'of $sends sends to $chats chats, a batch takes $taken',
  ({ sends, chats, crowd, taken }) => {
    const backlog = Array.from({ length: sends }, (_, at) => ({
      send: { payload: { chatId: `chat ${at % chats}` } },
    }));
    expect(isCrowd(backlog)).toBe(crowd);
    expect(backlog.slice(0, batchSizeFor(backlog))).toHaveLength(taken);
  },
);
