// A message is out of sight from its very moment, by the rule in access/. This
// follows within a second, to erase it and to tell the devices.
import { erasedColumns, MESSAGE_PARTS } from '../chats/content';
import { lockChats } from '../chats/lock';
import { releaseAttachments } from '../media/sweep';
import { groupBy } from '../platform/collections';
import type { Context } from '../platform/context';
import { EXPIRED } from '../platform/database/tables/chats';
import { DAY_MS, every } from '../platform/time';
import { transact, type Transaction } from '../platform/transaction';
import { dropSaved } from './saved';

const EVERY_MS = 1000;
const BATCH = 500;
/** An empty row stays this long, so that a send whose ack was lost is not stored anew. */
const EMPTY_ROW_MS = 30 * DAY_MS;

async function expireInChat(
  tx: Transaction,
  chatId: string,
  due: number[],
): Promise<void> {
  const { db } = tx;
  const chat = (await lockChats(tx, [chatId])).get(chatId);
  if (!chat) return;
  const rev = chat.rev + 1;
  const { numUpdatedRows } = await db
    .updateTable('messages')
    .set({ ...erasedColumns('message'), expires_at: EXPIRED, rev, changed: 1 })
    .where('chat_id', '=', chatId)
    .where('seq', 'in', due)
    .where('expires_at', '!=', EXPIRED)
    .executeTakeFirst();
  // Another server came first.
  if (numUpdatedRows === 0n) return;
  await db.updateTable('chats').set({ rev }).where('id', '=', chatId).execute();

  const carried = await db
    .selectFrom('message_attachments')
    .select('attachment_id')
    .where('chat_id', '=', chatId)
    .where('seq', 'in', due)
    .execute();
  for (const table of MESSAGE_PARTS) {
    await db
      .deleteFrom(table)
      .where('chat_id', '=', chatId)
      .where('seq', 'in', due)
      .execute();
  }
  await dropSaved(tx, eb => eb('chat_id', '=', chatId).and('seq', 'in', due));
  await releaseAttachments(
    tx,
    carried.map(row => row.attachment_id),
  );

  const told = chat.members.filter(one => one.listed && !one.blocks);
  tx.emit(
    told.map(one => one.user_id),
    'member.changed',
    { chatId },
  );
}

/** Erases the messages whose time has come. Several servers may run it at once. */
export async function expireMessages(ctx: Context): Promise<void> {
  for (let more = true; more;) {
    const due = await ctx.db
      .selectFrom('messages')
      .select(['chat_id', 'seq'])
      .where('expires_at', '>', EXPIRED)
      .where('expires_at', '<=', ctx.now())
      .limit(BATCH)
      .execute();
    for (const [chatId, rows] of groupBy(due, row => row.chat_id)) {
      await transact(ctx, tx =>
        expireInChat(
          tx,
          chatId,
          rows.map(row => row.seq),
        ),
      );
    }
    more = due.length === BATCH;
  }
}

export const expireOnTime = (ctx: Context): void =>
  every(ctx, EVERY_MS, () => expireMessages(ctx));

/** For the purge, which also runs where no server does, as after a restore. */
export async function eraseExpiredMessages(ctx: Context): Promise<void> {
  await expireMessages(ctx);
  await ctx.db
    .deleteFrom('messages')
    .where('expires_at', '=', EXPIRED)
    .where('created_at', '<', ctx.now() - EMPTY_ROW_MS)
    .execute();
}
