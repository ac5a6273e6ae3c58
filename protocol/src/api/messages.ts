import * as v from 'valibot';
import {
  ById,
  characterCount,
  Count,
  freeText,
  Id,
  idList,
  QueryCount,
  StorableText,
  Timestamp,
} from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { isOneEmoji } from '../rules/emoji';
import { Attachment, AttachmentKind } from './media';
import { Choice, Poll } from './polls';
import { Sealed, SealedChange, type Seal } from './sealing';

/** Where in the text a member is named, in UTF-16 units. */
export const Mention = v.object({ userId: Id, start: Count, length: Count });
export type Mention = v.InferOutput<typeof Mention>;

export const Mentions = v.pipe(v.array(Mention), v.maxLength(LIMITS.mentions));

/** A change to a chat. The message's sender is the one who made it. */
export const Notice = v.object({
  kind: v.picklist([
    'created',
    'renamed',
    'photoChanged',
    'added',
    'joined',
    'removed',
    'left',
    'promoted',
    'demoted',
    /** The last admin left, and the sender took over as the oldest member. */
    'succeeded',
    /** From here on messages disappear after `seconds`. */
    'timerSet',
    'timerOff',
    'sealed',
  ]),
  userIds: v.optional(v.array(Id)),
  title: v.optional(v.string()),
  seconds: v.optional(Count),
});
export type Notice = v.InferOutput<typeof Notice>;

export const Reaction = v.object({ userId: Id, emoji: v.string() });
export type Reaction = v.InferOutput<typeof Reaction>;

export const Message = v.object({
  id: Id,
  chatId: Id,
  seq: Count,
  /** The chat's rev at this message's latest change. The higher copy wins. */
  rev: Count,
  senderId: Id,
  /**
   * Names content that the fields of release 0.1 do not describe. Later releases
   * add kinds, so a client must expect some that it does not know.
   */
  kind: v.optional(v.string()),
  /** Null for a notice. */
  clientId: v.nullable(Id),
  text: v.nullable(v.string()),
  attachments: v.array(Attachment),
  reactions: v.array(Reaction),
  quotedMessageId: v.nullable(Id),
  wishId: v.nullable(Id),
  poll: v.optional(Poll),
  pinned: v.optional(v.literal(true)),
  createdAt: Timestamp,
  forwarded: v.optional(v.literal(true)),
  mentions: v.optional(Mentions),
  notice: v.optional(Notice),
  /** With the kind `sealed`. Its attachments are then encrypted uploads, and its text a stand-in. */
  sealed: v.optional(Sealed),
  editedAt: v.optional(Timestamp),
  /** When it disappears. A device drops its copy then, without being told. */
  expiresAt: v.optional(Timestamp),
  /** Its content is gone: deleted for everyone, or with its sender's account. */
  deleted: v.optional(v.picklist(['message', 'account'])),
  /** It stays at one tick, though later messages got through. */
  undelivered: v.optional(v.literal(true)),
});
export type Message = Omit<v.InferOutput<typeof Message>, 'attachments'> & {
  attachments: Attachment[];
  seal?: Seal;
};

/** The kinds that this release can show. A message without a kind is plain. */
const MESSAGE_KINDS: readonly string[] = ['plain', 'poll'];

/** Whether a later release wrote the message, with content that this one would show wrongly. */
export const isOfUnknownKind = (
  message: Pick<Message, 'kind' | 'notice'> & {
    attachments: Pick<Attachment, 'kind'>[];
  },
): boolean =>
  !MESSAGE_KINDS.includes(message.kind ?? 'plain') ||
  (message.notice !== undefined &&
    !v.is(Notice.entries.kind, message.notice.kind)) ||
  message.attachments.some(({ kind }) => !v.is(AttachmentKind, kind));

export const Tick = v.picklist(['sent', 'delivered', 'read']);
export type Tick = v.InferOutput<typeof Tick>;

const PageSize = v.pipe(QueryCount, v.minValue(1), v.maxValue(LIMITS.page));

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

export const SearchText = v.pipe(
  freeText(LIMITS.searchMaximum),
  v.check(
    text => characterCount(text) >= LIMITS.searchMinimum,
    'invalid.searchTooShort',
  ),
);

export const messageRoutes = {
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
  editMessage: {
    method: 'PATCH',
    path: '/messages/:id',
    summary: "Edit one's own text",
    params: ById,
    body: v.object({ text: StorableText, mentions: v.optional(Mentions) }),
    response: Message,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Delete for me, or for everyone',
    params: ById,
    query: v.object({ for: v.optional(v.picklist(['me', 'everyone']), 'me') }),
  },
  react: {
    method: 'PUT',
    path: '/messages/:id/reaction',
    summary: "Set one's reaction, or take it back with null",
    params: ById,
    body: v.object({
      emoji: v.nullable(
        v.pipe(v.string(), v.check(isOneEmoji, 'invalid.emoji')),
      ),
    }),
    response: Message,
  },
  vote: {
    method: 'PUT',
    path: '/messages/:id/vote',
    summary: "Set one's vote in a poll, or take it back with no options",
    params: ById,
    body: v.object({ options: Choice }),
    response: Message,
  },
  endPoll: {
    method: 'POST',
    path: '/messages/:id/close',
    summary: 'For its author or an admin: end the voting in a poll',
    params: ById,
    response: Message,
  },
  pinMessage: {
    method: 'PUT',
    path: '/messages/:id/pin',
    summary: 'Pin a message for everyone in its chat',
    params: ById,
    response: Message,
  },
  unpinMessage: {
    method: 'DELETE',
    path: '/messages/:id/pin',
    summary: 'Unpin a message',
    params: ById,
    response: Message,
  },
  listPins: {
    method: 'GET',
    path: '/chats/:id/pins',
    summary: "A chat's pinned messages, the newest pin first",
    params: ById,
    response: v.object({ messages: v.array(Message) }),
  },
  addToSaved: {
    method: 'PUT',
    path: '/saved/:id',
    summary: "Add a message to one's private list",
    params: ById,
  },
  removeFromSaved: {
    method: 'DELETE',
    path: '/saved/:id',
    summary: "Take a message off one's private list",
    params: ById,
  },
  listSavedMessages: {
    method: 'GET',
    path: '/saved',
    summary: "One's saved messages, the last saved first",
    response: v.object({ messages: v.array(Message) }),
  },
  changeSealed: {
    method: 'PUT',
    path: '/messages/:id/sealed',
    summary:
      "Edit a sealed message, or set one's reaction, vote or closing of it",
    params: ById,
    body: SealedChange,
    response: Message,
  },
  listReceipts: {
    method: 'GET',
    path: '/messages/:id/receipts',
    summary: 'For its sender: who has received and who has read a message',
    params: ById,
    response: v.object({
      receipts: v.array(v.object({ userId: Id, tick: Tick })),
    }),
  },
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
