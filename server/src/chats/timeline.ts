import type { Message, Notice } from '@kith/protocol';
import { sql } from 'kysely';
import { groupBy } from '../platform/collections';
import {
  insertRows,
  listQuery,
  together,
} from '../platform/database/builtOnce';
import { type MessageRow, WITHHELD } from '../platform/database/tables/chats';
import { flag } from '../platform/database/tables/define';
import type { Transaction } from '../platform/transaction';
import { contentColumns, type StoredContent } from './content';
import { type LockedChat, peerOf } from './lock';
import { messageView } from './messageView';

export interface Draft extends StoredContent {
  senderId: string;
  clientId?: string;
  notice?: Notice;
  quotedSeq?: number;
  forwarded?: boolean;
}

interface Entry {
  chat: LockedChat;
  row: MessageRow;
  message: Message;
  socketId: string | undefined;
}

/** Each of these chats now stands where its newest message does. */
const advanceChats = listQuery((db, ids) =>
  db
    .updateTable('chats')
    .set(
      sql`(last_seq, rev)`,
      sql`(select seq, rev from messages where chat_id = chats.id order by seq desc limit 1)`,
    )
    .where('id', 'in', ids),
);

/** Numbers new messages in locked chats, then stores and announces them together. */
export class Timeline {
  private readonly entries: Entry[] = [];
  private readonly now: number;

  constructor(private readonly tx: Transaction) {
    this.now = tx.now();
  }

  /** `socketId` is the socket that will get this message in an ack. */
  add(chat: LockedChat, draft: Draft, socketId?: string): Message {
    const blocked = peerOf(chat, draft.senderId)?.blocks;
    const timer = draft.notice ? null : chat.disappear_after;
    const row: MessageRow = {
      chat_id: chat.id,
      seq: ++chat.last_seq,
      rev: ++chat.rev,
      sender_id: draft.senderId,
      created_at: this.now,
      withheld: blocked ? WITHHELD.secretly : WITHHELD.no,
      client_id: draft.clientId ?? null,
      notice: draft.notice ? JSON.stringify(draft.notice) : null,
      quoted_seq: draft.quotedSeq ?? null,
      forwarded: flag(draft.forwarded),
      ...contentColumns(draft),
      changed: 0,
      edited_at: null,
      expires_at: timer && this.now + timer * 1000,
      closed_at: null,
      pinned_rev: null,
      deleted: null,
    };
    const message = messageView(row, draft.attachments ?? [], []);
    this.entries.push({ chat, row, message, socketId });
    return message;
  }

  async store(): Promise<void> {
    const { entries, tx } = this;
    if (entries.length === 0) return;
    const rows = entries.map(entry => entry.row);
    const byChat = groupBy(entries, entry => entry.chat);
    const chatIds = [...byChat.keys()].map(chat => chat.id);
    await together(
      tx.db,
      () => insertRows(tx.db, 'messages', rows),
      () => advanceChats(tx.db, chatIds),
    );
    const carried = entries.flatMap(({ row, message }) =>
      message.attachments.map(({ id }, position) => ({
        chat_id: row.chat_id,
        seq: row.seq,
        position,
        attachment_id: id,
      })),
    );
    if (carried.length > 0) {
      await tx.db.insertInto('message_attachments').values(carried).execute();
    }
    for (const [chat, own] of byChat) this.announce(chat, own);
    tx.afterCommit({ kind: 'posted', chatIds });
  }

  private announce(chat: LockedChat, entries: Entry[]): void {
    const socketId = entries[0]?.socketId;
    const fromOneSocket = entries.every(entry => entry.socketId === socketId);
    this.tx.emit(
      // A member who blocks the other can have sent none of these.
      chat.members.filter(one => !one.blocks).map(one => one.user_id),
      'message.new',
      {
        chatId: chat.id,
        messages: entries.map(entry => entry.message),
        fromRev: chat.rev - entries.length,
        rev: chat.rev,
      },
      fromOneSocket ? socketId : undefined,
    );
  }
}
