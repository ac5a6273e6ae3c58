import type { TickGap } from '@kith/protocol';
import type { Transaction } from '../platform/transaction';
import { advanceMarks } from './marks';
import { joinGaps, parseGaps } from './tickGaps';

interface Reach {
  read: number;
  delivered: number;
  upTo: number;
}

/** Keeps the messages between these marks and `upTo` at the tick that the marks give them. */
async function holdTicks(
  tx: Transaction,
  chatId: string,
  { read, delivered, upTo }: Reach,
): Promise<void> {
  const spans: TickGap[] = [
    { after: read, upTo: Math.min(delivered, upTo), tick: 'delivered' },
    { after: Math.max(read, delivered), upTo, tick: 'sent' },
  ];
  const gaps = [];
  for (const gap of spans.filter(span => span.after < span.upTo)) {
    const ticked = await tx.db
      .selectFrom('messages')
      .select('seq')
      .where('chat_id', '=', chatId)
      .where('seq', '>', gap.after)
      .where('seq', '<=', gap.upTo)
      .where('notice', 'is', null)
      .limit(1)
      .executeTakeFirst();
    if (ticked) gaps.push(gap);
  }
  if (gaps.length === 0) return;
  const { tick_gaps } = await tx.db
    .selectFrom('chats')
    .select('tick_gaps')
    .where('id', '=', chatId)
    .executeTakeFirstOrThrow();
  const joined = joinGaps([...parseGaps(tick_gaps), ...gaps]);
  await tx.db
    .updateTable('chats')
    .set({ tick_gaps: JSON.stringify(joined) })
    .where('id', '=', chatId)
    .execute();
}

/** Leaving is not reading: what a member leaves unread never counts as read by all. */
export async function holdLeftUnread(
  tx: Transaction,
  chat: { id: string; last_seq: number },
  userId: string,
): Promise<void> {
  const marks = await tx.db
    .selectFrom('members')
    .select(['read_seq as read', 'delivered_seq as delivered'])
    .where('chat_id', '=', chat.id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  await holdTicks(tx, chat.id, { ...marks, upTo: chat.last_seq });
}

/**
 * Works out a chat's ticks after a change to who is in it. Messages that only
 * their sender can still see keep the tick that they have. The caller raises
 * every member's rev, which brings them the gaps.
 */
export async function recountTicks(
  tx: Transaction,
  chatId: string,
): Promise<void> {
  const [earliest, next] = await tx.db
    .selectFrom('members')
    .select(['visible_after', 'others_read_seq', 'others_delivered_seq'])
    .where('chat_id', '=', chatId)
    .where('departure', 'is', null)
    .orderBy('visible_after')
    .limit(2)
    .execute();
  if (earliest && next) {
    await holdTicks(tx, chatId, {
      read: Math.max(earliest.visible_after, earliest.others_read_seq),
      delivered: earliest.others_delivered_seq,
      upTo: next.visible_after,
    });
  }
  await advanceMarks(tx, [chatId]);
}
