import * as v from 'valibot';
import { characterCount, freeText, Id } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { PageSize } from './history';
import { Message } from './messages';

export const SearchText = v.pipe(
  freeText(LIMITS.searchMaximum),
  v.check(
    text => characterCount(text) >= LIMITS.searchMinimum,
    'invalid.searchTooShort',
  ),
);

export const searchRoutes = {
  search: {
    method: 'GET',
    path: '/search',
    summary:
      'Messages whose text or file names hold every word and "quoted phrase", newest first',
    query: v.object({
      q: SearchText,
      chatId: v.optional(Id),
      senderId: v.optional(Id),
      cursor: v.optional(
        v.pipe(v.string(), v.regex(/^\d{1,15}_[0-9a-f-]{36}_\d{1,9}$/)),
      ),
      limit: v.optional(PageSize, 30),
    }),
    response: v.object({
      results: v.array(Message),
      nextCursor: v.nullable(v.string()),
    }),
  },
} as const satisfies RouteTable;
