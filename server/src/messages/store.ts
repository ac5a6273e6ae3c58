import type { Message, SendMessage } from '@kith/protocol';
import { listChat } from '../chats/direct';
import { lockChats, type LockedChat, memberOf } from '../chats/lock';
import { messageViews } from '../chats/messageView';
import { takePart } from '../chats/requests';
import { Timeline } from '../chats/timeline';
import { listQuery, together } from '../platform/database/builtOnce';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { draftOf } from './draft';
import { postProblem, requestProblem, writeProblem } from './rules';

export interface Send {
  senderId: string;
  socketId: string;
  payload: SendMessage;
}

const sentUnder = listQuery((db, clientIds) =>
  db.selectFrom('messages').selectAll().where('client_id', 'in', clientIds),
);

/** What was stored before under these clientIds, by sender and clientId. */
async function findRepeats(
  tx: Transaction,
  sends: Send[],
): Promise<Map<string, Message>> {
  const clientIds = sends.map(send => send.payload.clientId);
  const rows = await sentUnder(tx.db, clientIds);
  const messages = await messageViews(tx.db, rows);
  return new Map(messages.map(one => [one.senderId + one.clientId, one]));
}

/** A first message brings a direct chat into view. */
async function listForAll(tx: Transaction, chat: LockedChat): Promise<void> {
  for (const member of chat.members) {
    if (member.listed || member.blocks) continue;
    member.listed = 1;
    await listChat(tx, chat.id, [member.user_id]);
  }
}

/** Stores a batch with a few bulk statements. Answers, for each send, its message or why not. */
export async function storeSends(
  tx: Transaction,
  sends: Send[],
): Promise<(Message | Refusal)[]> {
  const chatIds = new Set(sends.map(send => send.payload.chatId));
  const [chats, stored] = await together(
    tx.db,
    () => lockChats(tx, [...chatIds]),
    () => findRepeats(tx, sends),
  );
  const timeline = new Timeline(tx);
  const accepting: [LockedChat, string][] = [];

  async function accept({
    senderId,
    socketId,
    payload,
  }: Send): Promise<Message> {
    const chat = chats.get(payload.chatId);
    if (!chat) throw new Refusal('not_a_member');
    const problem =
      writeProblem(chat, senderId) ??
      postProblem(chat, senderId) ??
      requestProblem(chat, senderId);
    if (problem) throw new Refusal(problem);
    const draft = await draftOf(tx.db, chat, senderId, payload);
    await listForAll(tx, chat);
    // Posting in a group accepts it.
    const member = memberOf(chat, senderId);
    if (member?.request) {
      member.request = 0;
      accepting.push([chat, senderId]);
    }
    return timeline.add(chat, draft, socketId);
  }

  const outcomes: (Message | Refusal)[] = [];
  for (const send of sends) {
    const key = send.senderId + send.payload.clientId;
    try {
      const message = stored.get(key) ?? (await accept(send));
      stored.set(key, message);
      outcomes.push(message);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error);
    }
  }
  await timeline.store();
  for (const [chat, userId] of accepting) await takePart(tx, chat, userId);
  return outcomes;
}
