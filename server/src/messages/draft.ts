import {
  type Content,
  contentProblem,
  type KindFields,
  kindFieldsOf,
  kindOf,
  ownTextOf,
  parseMessageId,
  SEALED_MIME,
  type SendMessage,
} from '@kith/protocol';
import { findVisible, mayQuote } from '../access/chats';
import { maySeeWish } from '../access/wishes';
import type { LockedChat } from '../chats/lock';
import { oneMessageView } from '../chats/messageView';
import type { Draft } from '../chats/timeline';
import { requireOwnUploads } from '../media/attachments';
import type { Db } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import { mentionsIn } from './mentions';
import { sealedDraftOf } from './sealed';

function requireSound(content: Content): void {
  const problem = contentProblem(content);
  if (problem) throw new Refusal(problem);
}

/** What each kind asks of the one who sends it. */
async function requireOwnKind(
  db: Db,
  senderId: string,
  fields: KindFields,
): Promise<void> {
  const content = kindOf(fields);
  if (
    content.kind === 'wish' &&
    !(await maySeeWish(db, senderId, content.wishId))
  ) {
    throw new Refusal('wish_unavailable');
  }
}

/** A copy of what the sender can see, with nothing that names its source. */
async function forwardOf(
  db: Db,
  senderId: string,
  sourceId: string,
  textSeen: string | undefined,
): Promise<Omit<Draft, 'senderId'>> {
  const row = await findVisible(db, senderId, parseMessageId(sourceId));
  if (!row || row.notice || row.deleted || row.envelope) {
    throw new Refusal('message_unavailable');
  }
  const source = await oneMessageView(db, row);
  const copy = {
    ...kindFieldsOf(source),
    text: ownTextOf({ ...source, text: textSeen ?? source.text }),
    attachments: source.attachments,
  };
  requireSound(copy);
  return { ...copy, forwarded: true };
}

/** Checks all that a send refers to. Plain text costs no query. */
export async function draftOf(
  db: Db,
  chat: LockedChat,
  senderId: string,
  send: SendMessage,
): Promise<Draft> {
  if (send.sealed || chat.sealed_after !== null) {
    return sealedDraftOf(db, chat, senderId, send);
  }
  const { clientId, attachmentIds, quotedMessageId } = send;
  const { forwardedFromId, forwardedText } = send;
  if (forwardedFromId) {
    const copy = await forwardOf(db, senderId, forwardedFromId, forwardedText);
    return { ...copy, senderId, clientId };
  }
  const text = send.text ?? '';
  // On Node 20, an object that starts with a spread and adds to it takes ten times as long.
  const content = { text, ...kindFieldsOf(send) };
  requireSound({ attachments: attachmentIds ?? [], ...content });

  const mentions = await mentionsIn(db, chat, text, send.mentions);
  const draft: Draft = {
    senderId,
    clientId,
    mentions,
    forwarded: send.forwarded,
    ...content,
  };
  if (attachmentIds?.length) {
    draft.attachments = await requireOwnUploads(db, senderId, attachmentIds);
    if (draft.attachments.some(({ mime }) => mime === SEALED_MIME)) {
      throw new Refusal('chat_not_sealed');
    }
  }
  await requireOwnKind(db, senderId, content);
  if (quotedMessageId) {
    const key = parseMessageId(quotedMessageId);
    if (key.chatId !== chat.id || !(await mayQuote(db, senderId, key))) {
      throw new Refusal('message_unavailable');
    }
    draft.quotedSeq = key.seq;
  }
  return draft;
}
