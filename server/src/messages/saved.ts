import {
  LIMITS,
  type Message,
  type MessageKey,
  messageIdOf,
  parseMessageId,
} from '@kith/protocol';
import {
  type Expression,
  type ExpressionBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import {
  findVisible,
  isFolded,
  visibleAmong,
  visibleMessages,
} from '../access/chats';
import { lockAsMember } from '../chats/lock';
import { messageViews } from '../chats/messageView';
import { touchUsers } from '../platform/announce';
import type { Db, Tables } from '../platform/database/tables';
import { inPages, type List } from '../platform/pages';
import { found, Refusal } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';

/** Of what the user saved, what they may still see, the latest first. */
async function savedIds(db: Db, userId: string): Promise<{ id: string }[]> {
  const rows = await db
    .selectFrom('saved_messages as saved')
    .select(['saved.chat_id', 'saved.seq'])
    .where('saved.user_id', '=', userId)
    .where(eb =>
      eb.exists(
        visibleMessages(db, userId)
          .select('m.seq')
          .where(
            sql<SqlBool>`me.chat_id = saved.chat_id and m.seq = saved.seq and not ${isFolded}`,
          ),
      ),
    )
    .orderBy('saved.saved_at', 'desc')
    .orderBy('saved.seq', 'desc')
    .execute();
  return rows.map(row => ({ id: messageIdOf(row.chat_id, row.seq) }));
}

export const listSavedMessages = async (
  db: Db,
  userId: string,
): Promise<List<Message>> =>
  inPages(await savedIds(db, userId), async ids =>
    messageViews(db, await visibleAmong(db, userId, ids.map(parseMessageId))),
  );

export async function addToSaved(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<void> {
  const key = parseMessageId(messageId);
  await lockAsMember(tx, key.chatId, userId);
  const row = found(await findVisible(tx.db, userId, key));
  if (row.notice || row.deleted) throw new Refusal('message_unavailable');
  await lockKey(tx, `saved:${userId}`);
  const others = (await savedIds(tx.db, userId)).filter(
    ({ id }) => id !== messageId,
  );
  if (others.length >= LIMITS.savedMessages) {
    throw new Refusal('too_many_saved');
  }
  await tx.db
    .insertInto('saved_messages')
    .values({
      chat_id: row.chat_id,
      seq: row.seq,
      user_id: userId,
      saved_at: tx.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await touchUsers(tx, [userId], ['saved']);
}

/** Takes the matching entries off their lists, and off the devices that keep those. */
export async function dropSaved(
  tx: Transaction,
  which: (
    eb: ExpressionBuilder<Tables, 'saved_messages'>,
  ) => Expression<SqlBool>,
): Promise<void> {
  const dropped = await tx.db
    .deleteFrom('saved_messages')
    .where(which)
    .returning('user_id')
    .execute();
  await touchUsers(
    tx,
    [...new Set(dropped.map(row => row.user_id))],
    ['saved'],
  );
}

export function removeFromSaved(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<void> {
  const { chatId, seq } = parseMessageId(messageId);
  return dropSaved(tx, eb => eb.and({ chat_id: chatId, seq, user_id: userId }));
}

/** For when its words have changed, so that no device keeps the old ones. */
export async function refreshSaved(
  tx: Transaction,
  { chatId, seq }: MessageKey,
): Promise<void> {
  const savers = await tx.db
    .selectFrom('saved_messages')
    .select('user_id')
    .where(eb => eb.and({ chat_id: chatId, seq }))
    .execute();
  await touchUsers(
    tx,
    savers.map(row => row.user_id),
    ['saved'],
  );
}
