import * as v from 'valibot';
import { HeldState } from './api/chats';
import { Mentions, type Message } from './api/messages';
import { NewPoll } from './api/polls';
import { SealedSend } from './api/sealing';
import type { ApiError } from './errors';
import { Count, Id, idList, StorableText } from './fields';
import { LIMITS } from './limits';

export const SendMessage = v.object({
  clientId: Id,
  chatId: Id,
  text: v.nullish(StorableText),
  mentions: v.nullish(Mentions),
  attachmentIds: v.nullish(idList(LIMITS.attachmentsPerMessage)),
  quotedMessageId: v.nullish(Id),
  forwardedFromId: v.nullish(Id),
  /** The forwarded text as its sender saw it. Without it, the text as it stands is copied. */
  forwardedText: v.optional(StorableText),
  wishId: v.nullish(Id),
  /** For a copy that the device made, as of a sealed message. */
  forwarded: v.optional(v.literal(true)),
  /** In a sealed chat, in place of all other content. */
  sealed: v.optional(SealedSend),
  poll: v.nullish(NewPoll),
});
export type SendMessage = v.InferOutput<typeof SendMessage>;

/** What the app may emit. */
export const clientEvents = {
  'message.send': SendMessage,
  read: v.object({ chatId: Id, lastReadMessageId: Id }),
  /** This device holds the chat's messages, or at least its summary, up to `seq`. */
  delivered: v.object({ chatId: Id, seq: Count }),
  typing: v.object({ chatId: Id }),
  /** Answered by a `heartbeat` event. */
  heartbeat: v.object({
    /** From now on the server sends one this often, unasked. */
    everySeconds: v.optional(
      v.pipe(
        v.number(),
        v.integer(),
        v.minValue(10),
        v.maxValue(LIMITS.silentSeconds),
      ),
    ),
    held: v.optional(HeldState),
  }),
};

export type ClientEventName = keyof typeof clientEvents;

export type ClientEvents = {
  [K in ClientEventName]: (
    payload: v.InferOutput<(typeof clientEvents)[K]>,
  ) => void;
};

export type MessageAck =
  | { clientId: string; status: 'sent'; message: Message }
  | { clientId: string | null; status: 'failed'; error: ApiError }
  | {
      clientId: string;
      status: 'retry';
      /** Seconds. */
      retryAfter: number;
      error: ApiError;
    };

/**
 * Takes a device that holds `fromRev` to `rev`. The list can be short or empty
 * when the viewer may not see what changed.
 */
export interface MessageBatch {
  chatId: string;
  messages: Message[];
  fromRev: number;
  rev: number;
  /** All these revs are changes to one message, as when many vote at once. */
  merged?: true;
}

/** Parts of a user's own data that a device fetches again when they change. */
export const TOPICS = [
  'chats',
  'me',
  'sessions',
  'people',
  'circle',
  'blocks',
  'wishes',
  'goals',
  'cards',
  'keys',
  'saved',
  'invitations',
  'news',
  'host',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface Heartbeat {
  epoch: string;
  userRev: number;
  /** The sum of `chatStamp` over the user's chats. */
  stamp: number;
  /** In the answer to `held`, if `/sync` would have nothing new for it. */
  current?: true;
}

/** What the server emits. Each is only the fast path: a heartbeat reveals any that was lost. */
export interface ServerEvents {
  'message.ack': (ack: MessageAck) => void;
  /** A socket gets no batch made only of its own sends: their acks hold them. */
  'message.new': (batch: MessageBatch) => void;
  /** Edited, reacted to, voted in, pinned, or deleted for everyone. */
  'message.changed': (batch: MessageBatch) => void;
  'read.update': (ticks: {
    chatId: string;
    readSeq: number;
    deliveredSeq: number;
  }) => void;
  /** The user's own read mark rose, on this device or another. */
  'read.own': (mark: { chatId: string; lastReadSeq: number }) => void;
  /** The chat's members, title or settings changed, or the user lost it: sync. */
  'member.changed': (change: { chatId: string }) => void;
  /** A `userRev` that skips a number means that any topic may have changed. */
  'account.changed': (change: { userRev: number; topics: Topic[] }) => void;
  'session.started': (session: { id: string; deviceName: string }) => void;
  /** For a notification: someone waits for this host or admin, or a group has answered this user. */
  joining: (
    step:
      | { kind: 'waits'; name: string }
      | { kind: 'applied'; name: string; chatId: string; title: string }
      | { kind: 'approved' | 'declined'; chatId: string; title: string },
  ) => void;
  typing: (typist: { chatId: string; userId: string }) => void;
  heartbeat: (state: Heartbeat) => void;
  /** An event other than `message.send` was refused. */
  'event.error': (refusal: { event: string; error: ApiError }) => void;
}

export type ServerEvent<K extends keyof ServerEvents> = Parameters<
  ServerEvents[K]
>[0];
