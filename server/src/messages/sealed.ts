// Messages whose content the server cannot read. It numbers, stores and deletes them like any other.
import {
  editProblem,
  type Envelope,
  type ErrorCode,
  mayClosePoll,
  type Mention,
  type Message,
  SEALED_MIME,
  type SealedChange,
  type SealedSend,
  type SendMessage,
} from '@kith/protocol';
import { type LockedChat, memberOf } from '../chats/lock';
import type { Draft } from '../chats/timeline';
import { requireOwnUploads } from '../media/attachments';
import type { Db } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import {
  acceptByActing,
  lockTarget,
  revise,
  rewriteProblem,
  storeRevision,
  type Target,
} from './revision';
import { postProblem } from './rules';
import { refreshSaved } from './saved';

function keyProblem(chat: LockedChat, { keyId }: Envelope): ErrorCode | null {
  if (chat.sealed_after === null) return 'chat_not_sealed';
  return keyId === chat.key_id ? null : 'stale_key';
}

/** Who is named, and not where. */
const mentionsOf = (chat: LockedChat, userIds: string[] = []): Mention[] =>
  userIds
    .filter(id => memberOf(chat, id))
    .map(userId => ({ userId, start: 0, length: 0 }));

/** Whether a send has nothing beside its address and its envelope. */
const isBare = ({
  clientId: _,
  chatId: __,
  sealed: ___,
  ...rest
}: SendMessage): boolean =>
  Object.values(rest).every(value =>
    Array.isArray(value) ? value.length === 0 : !value,
  );

export async function sealedDraftOf(
  db: Db,
  chat: LockedChat,
  senderId: string,
  send: SendMessage,
): Promise<Draft> {
  if (!send.sealed || !isBare(send)) throw new Refusal('chat_sealed');
  const { envelope, mentionedIds, uploadIds = [] }: SealedSend = send.sealed;
  const problem = keyProblem(chat, envelope);
  if (problem) throw new Refusal(problem);
  const attachments = uploadIds.length
    ? await requireOwnUploads(db, senderId, uploadIds)
    : [];
  if (attachments.some(({ mime }) => mime !== SEALED_MIME)) {
    throw new Refusal('chat_sealed');
  }
  const mentions = mentionsOf(chat, mentionedIds);
  return { senderId, clientId: send.clientId, envelope, mentions, attachments };
}

function purposeProblem(
  { chat, member, message, row }: Target,
  purpose: SealedChange['purpose'],
  now: number,
): ErrorCode | null {
  const userId = member.user_id;
  switch (purpose) {
    case 'message':
      return (
        editProblem({ ...message, kind: undefined }, userId, now) ??
        postProblem(chat, userId)
      );
    case 'vote':
      return row.closed_at === null ? null : 'poll_closed';
    case 'close':
      return mayClosePoll(message, userId, member) ? null : 'cannot_close';
    case 'reaction':
      return null;
  }
}

/** An edit, a reaction, a vote or the closing of a poll. Each replaces its author's last. */
export async function changeSealed(
  tx: Transaction,
  userId: string,
  messageId: string,
  change: SealedChange,
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const { chat, row } = target;
  const problem =
    rewriteProblem(target) ??
    (row.envelope ? null : 'cannot_change') ??
    purposeProblem(target, change.purpose, tx.now()) ??
    keyProblem(chat, change.envelope) ??
    ((change.rev ?? row.rev) === row.rev ? null : 'stale_copy');
  if (problem) throw new Refusal(problem);

  const envelope = JSON.stringify(change.envelope);
  if (change.purpose === 'message') {
    const named = mentionsOf(chat, change.mentionedIds);
    const mentions = named.length ? JSON.stringify(named) : null;
    await refreshSaved(tx, target.message);
    return revise(tx, target, { envelope, mentions, edited_at: tx.now() });
  }
  const { purpose } = change;
  const mark = { envelope, rev: chat.rev };
  await tx.db
    .insertInto('sealed_marks')
    .values({
      chat_id: chat.id,
      seq: row.seq,
      user_id: userId,
      purpose,
      ...mark,
    })
    .onConflict(conflict =>
      conflict
        .columns(['chat_id', 'seq', 'user_id', 'purpose'])
        .doUpdateSet(mark),
    )
    .execute();
  if (purpose !== 'vote') {
    return revise(
      tx,
      target,
      purpose === 'close' ? { closed_at: tx.now() } : {},
    );
  }
  const message = await storeRevision(tx, target, {});
  tx.afterCommit({ kind: 'voted', messageId: message.id, rev: message.rev });
  await acceptByActing(tx, target);
  return message;
}
