import * as v from 'valibot';
import { Count, Id, Timestamp } from '../fields';
import { LIMITS } from '../limits';
import { Attachment, AttachmentKind } from './media';
import { Poll } from './polls';
import { type Seal, Sealed } from './sealing';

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
