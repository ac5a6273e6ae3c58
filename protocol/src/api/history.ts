import * as v from 'valibot';
import { ById, Count, Id, idList, QueryCount } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { Message } from './messages';

export const PageSize = v.pipe(
  QueryCount,
  v.minValue(1),
  v.maxValue(LIMITS.page),
);

export const MessagePage = v.object({
  /** Oldest first. */
  messages: v.array(Message),
  hasOlder: v.boolean(),
  hasNewer: v.boolean(),
  /** The page holds every change up to these. */
  rev: Count,
  memberRev: Count,
});
export type MessagePage = v.InferOutput<typeof MessagePage>;

export const ChatChanges = v.object({
  /** The device is too far behind: it drops this chat's cache and loads the latest page. */
  reset: v.boolean(),
  /** Ask again, from the revs below. */
  more: v.boolean(),
  rev: Count,
  memberRev: Count,
  /** New and changed messages as they now stand, from anywhere in the chat. */
  messages: v.array(Message),
  /** Deleted for me, or disappeared, since the given revs. */
  hiddenIds: v.array(Id),
});
export type ChatChanges = v.InferOutput<typeof ChatChanges>;

export const historyRoutes = {
  listMessages: {
    method: 'GET',
    path: '/chats/:id/messages',
    summary: 'A page of history before, after or around a seq; else the latest',
    params: ById,
    query: v.object({
      limit: v.optional(PageSize, 50),
      before: v.optional(QueryCount),
      after: v.optional(QueryCount),
      around: v.optional(QueryCount),
    }),
    response: MessagePage,
  },
  listChanges: {
    method: 'GET',
    path: '/chats/:id/changes',
    summary: 'What changed in a chat since the revs that a device holds',
    params: ById,
    query: v.object({ rev: QueryCount, memberRev: QueryCount }),
    response: ChatChanges,
  },
  listShared: {
    method: 'GET',
    path: '/chats/:id/shared',
    summary:
      'Messages with media, files, links or sealed uploads, newest first',
    params: ById,
    query: v.object({
      kind: v.picklist(['media', 'files', 'links', 'sealed']),
      before: v.optional(QueryCount),
      limit: v.optional(PageSize, 60),
    }),
    response: v.object({ messages: v.array(Message), hasOlder: v.boolean() }),
  },
  lookUpMessages: {
    method: 'POST',
    path: '/messages/lookup',
    summary: 'Messages by id, for quotes; those out of sight are left out',
    body: v.object({ ids: idList(LIMITS.page) }),
    response: v.object({ messages: v.array(Message) }),
  },
} as const satisfies RouteTable;
