import { parseMessageId, type Tick, tickOf } from '@kith/protocol';
import { setTimeout as pause } from 'node:timers/promises';
import { findVisible, sharedMark } from '../access/chats';
import { type Claim, advanceMarks } from '../chats/marks';
import { messageView } from '../chats/messageView';
import { Batcher } from '../platform/batcher';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { found, Refusal } from '../platform/refusal';
import { onEvent } from '../platform/sockets';
import { transact } from '../platform/transaction';

/** The first receipt is stored at once; those that follow share a commit this often. */
const COALESCE_MS = 50;
const BATCH_SIZE = 20_000;

export function acceptReceipts(ctx: Context): void {
  const batcher = new Batcher<Claim>(
    async claims => {
      const chatIds = [...new Set(claims.map(claim => claim.chatId))];
      // Devices send their marks again until the server shows them.
      await transact(ctx, tx => advanceMarks(tx, chatIds, claims)).catch(
        (err: unknown) =>
          ctx.log.error({ err }, 'Receipts could not be stored'),
      );
      if (claims.length < BATCH_SIZE) await pause(COALESCE_MS);
    },
    () => BATCH_SIZE,
  );
  ctx.onClose(() => batcher.drain());

  onEvent(ctx, 'read', ({ chatId, lastReadMessageId }, { data }) => {
    const key = parseMessageId(lastReadMessageId);
    if (key.chatId !== chatId) throw new Refusal('message_unavailable');
    batcher.add({ chatId, userId: data.userId, read: key.seq, delivered: 0 });
  });

  onEvent(ctx, 'delivered', ({ chatId, seq }, { data }) => {
    batcher.add({ chatId, userId: data.userId, read: 0, delivered: seq });
  });
}

/** For its sender: how far a message has come with each member who was there for it. */
export async function listReceipts(
  db: Db,
  userId: string,
  messageId: string,
): Promise<{ userId: string; tick: Tick }[]> {
  const row = found(await findVisible(db, userId, parseMessageId(messageId)));
  if (row.sender_id !== userId) throw new Refusal('not_your_message');
  const members = await db
    .selectFrom('members')
    .select(['user_id', 'read_seq', 'delivered_seq'])
    .select(['peer_id', 'request', 'visible_after'])
    .where('chat_id', '=', row.chat_id)
    .where('user_id', '!=', userId)
    .where('departure', 'is', null)
    .where(eb => eb('visible_after', '<', row.seq).or('peer_id', '=', userId))
    .orderBy('join_order')
    .execute();
  const message = messageView(row, [], []);
  return members.map(member => ({
    userId: member.user_id,
    tick: tickOf(message, {
      readSeq: sharedMark(member, 'read_seq'),
      deliveredSeq: sharedMark(member, 'delivered_seq'),
      // What came with a request that was deleted.
      tickGaps: [{ after: 0, upTo: member.visible_after, tick: 'sent' }],
    }),
  }));
}
