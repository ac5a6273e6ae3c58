import {
  type Attachment,
  type Envelope,
  type Message,
  messageIdOf,
  type MessageKey,
  type Notice,
  type Reaction,
  type Sealed,
  type Vote,
} from '@kith/protocol';
import { attachmentView } from '../media/attachments';
import { groupBy } from '../platform/collections';
import { isAmong } from '../platform/database/rows';
import type { Db } from '../platform/database/tables';
import {
  CONTENTS,
  type MessageRow,
  WITHHELD,
} from '../platform/database/tables/chats';
import { isoTime } from '../platform/time';
import { contentView } from './content';

type Keyed = Pick<MessageRow, 'chat_id' | 'seq'>;

const keyOf = (row: Keyed): MessageKey => ({
  chatId: row.chat_id,
  seq: row.seq,
});

const idOf = (row: Keyed): string => messageIdOf(row.chat_id, row.seq);

/** The same for every viewer, so that an event is encoded once. */
export function messageView(
  row: MessageRow,
  attachments: Attachment[],
  reactions: Reaction[],
  votes: Vote[] = [],
  marks: Sealed['marks'] = [],
): Message {
  const message: Message = {
    id: idOf(row),
    chatId: row.chat_id,
    seq: row.seq,
    rev: row.rev,
    senderId: row.sender_id,
    clientId: row.client_id,
    ...contentView(row, votes, marks),
    attachments,
    reactions,
    quotedMessageId: row.quoted_seq
      ? messageIdOf(row.chat_id, row.quoted_seq)
      : null,
    createdAt: isoTime(row.created_at),
  };
  if (row.pinned_rev !== null) message.pinned = true;
  if (row.forwarded) message.forwarded = true;
  if (row.notice) message.notice = JSON.parse(row.notice) as Notice;
  if (row.edited_at) message.editedAt = isoTime(row.edited_at);
  if (row.expires_at !== null) message.expiresAt = isoTime(row.expires_at);
  if (row.deleted) message.deleted = row.deleted;
  if (row.withheld === WITHHELD.openly) message.undelivered = true;
  return message;
}

/** Adds attachments, reactions and votes, asking only about rows that can have any. */
export async function messageViews(
  db: Db,
  rows: MessageRow[],
): Promise<Message[]> {
  const carriers = rows.filter(row => row.contents & ~CONTENTS.links);
  const files = carriers.length
    ? await db
        .selectFrom('message_attachments as carried')
        .innerJoin('attachments', 'attachments.id', 'carried.attachment_id')
        .selectAll('attachments')
        .select(['carried.chat_id', 'carried.seq'])
        .where(isAmong('carried', carriers.map(keyOf)))
        .orderBy('carried.position')
        .execute()
    : [];
  const changed = rows.filter(row => row.changed);
  const reactions = changed.length
    ? await db
        .selectFrom('reactions')
        .selectAll()
        .where(isAmong('reactions', changed.map(keyOf)))
        .orderBy('created_at')
        .orderBy('user_id')
        .execute()
    : [];
  const polls = changed.filter(row => row.poll);
  const votes = polls.length
    ? await db
        .selectFrom('votes')
        .selectAll()
        .where(isAmong('votes', polls.map(keyOf)))
        .execute()
    : [];
  const sealed = changed.filter(row => row.envelope);
  const marks = sealed.length
    ? await db
        .selectFrom('sealed_marks')
        .selectAll()
        .where(isAmong('sealed_marks', sealed.map(keyOf)))
        .orderBy('rev')
        .execute()
    : [];
  const marksOf = groupBy(marks, idOf);
  const votesOf = groupBy(votes, idOf);
  const filesOf = groupBy(files, idOf);
  const reactionsOf = groupBy(reactions, idOf);
  return rows.map(row =>
    messageView(
      row,
      filesOf.get(idOf(row))?.map(attachmentView) ?? [],
      reactionsOf
        .get(idOf(row))
        ?.map(({ user_id, emoji }) => ({ userId: user_id, emoji })) ?? [],
      votesOf.get(idOf(row))?.map(one => ({
        userId: one.user_id,
        options: JSON.parse(one.choice) as number[],
      })),
      marksOf.get(idOf(row))?.map(({ user_id, purpose, envelope }) => ({
        userId: user_id,
        purpose,
        envelope: JSON.parse(envelope) as Envelope,
      })),
    ),
  );
}

export async function oneMessageView(
  db: Db,
  row: MessageRow,
): Promise<Message> {
  const [message] = await messageViews(db, [row]);
  return message as Message;
}
