import * as v from 'valibot';
import { ById, Id, StorableText } from '../fields';
import type { RouteTable } from '../route';
import { isOneEmoji } from '../rules/emoji';
import { Mentions, Message, Tick } from './messages';
import { Choice } from './polls';
import { SealedChange } from './sealing';

export const messageChangeRoutes = {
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
} as const satisfies RouteTable;
