import { Attachment, AttachmentKind, Mention, NewPoll } from '@kith/protocol';
import * as v from 'valibot';
import { failureOf } from '../../../services/failure';
import { EMPTY_SEND, type OutboxItem } from './outboxItem';

const Text = v.string();
const MaybeText = v.nullable(Text);
const Time = v.pipe(
  Text,
  v.check(text => Number.isFinite(Date.parse(text))),
);
const Mentions = v.array(Mention);

const queued = {
  id: Text,
  chatId: Text,
  order: v.number(),
  createdAt: Time,
  error: v.nullable(v.object({ code: Text })),
};
const change = { ...queued, messageId: Text };

const HeldFile = v.object({
  key: Text,
  kind: AttachmentKind,
  fileName: Text,
  sizeBytes: v.number(),
  mime: Text,
});

/** What the sender and the screens rely on. */
const Sound = v.variant('kind', [
  v.object({
    ...queued,
    kind: v.literal('send'),
    chatTitle: MaybeText,
    text: MaybeText,
    mentions: Mentions,
    quotedMessageId: MaybeText,
    wishId: MaybeText,
    poll: v.optional(NewPoll),
    forwardedFromId: MaybeText,
    forwardedAttachments: v.array(Attachment),
    attachments: v.array(HeldFile),
  }),
  v.object({
    ...change,
    kind: v.literal('vote'),
    options: v.array(v.number()),
  }),
  v.object({ ...change, kind: v.literal('close') }),
  v.object({ ...change, kind: v.literal('pin'), pinned: v.boolean() }),
  v.object({ ...change, kind: v.literal('save'), saved: v.boolean() }),
  v.object({ ...change, kind: v.literal('react'), emoji: MaybeText }),
  v.object({
    ...change,
    kind: v.literal('edit'),
    text: Text,
    mentions: v.optional(Mentions),
  }),
  v.object({
    ...change,
    kind: v.literal('delete'),
    scope: v.picklist(['me', 'everyone']),
  }),
]);

/**
 * An outbox record from the device. A damaged one becomes a failed message
 * with what is left of its text, so that its writer decides what happens to it.
 */
export function readItem(id: string, record: unknown): OutboxItem {
  if (v.is(Sound, record) && record.id === id) return record as OutboxItem;
  const left: Record<string, unknown> =
    typeof record === 'string' ? { text: record } : Object(record);
  return {
    ...EMPTY_SEND,
    id,
    chatId: v.is(Text, left.chatId) ? left.chatId : '',
    text: v.is(Text, left.text) ? left.text : null,
    order: v.is(queued.order, left.order) ? left.order : 0,
    createdAt: v.is(Time, left.createdAt)
      ? left.createdAt
      : new Date().toISOString(),
    error: failureOf('damaged'),
  };
}
