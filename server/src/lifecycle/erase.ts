import { erasedColumns, MESSAGE_PARTS } from '../chats/content';
import { leaveAllChats } from '../chats/departure';
import { lockChats } from '../chats/lock';
import { eraseGoals } from '../goals/changes';
import { eraseInvitations } from '../invitations/erase';
import { dropSaved } from '../messages/saved';
import { invalidateChats } from '../platform/announce';
import type { Context } from '../platform/context';
import { NO_CHOICES } from '../platform/database/tables/chats';
import { lockKey, transact, type Transaction } from '../platform/transaction';
import { eraseKeys } from '../sealing/accountKeys';
import { eraseCards } from '../wallet/cards';
import { eraseWishes } from '../wishes/erase';

/** Their messages stay as empty places, so that a chat's numbers have no gaps. */
async function eraseFromChat(
  tx: Transaction,
  chatId: string,
  userId: string,
): Promise<void> {
  const { db } = tx;
  await lockChats(tx, [chatId]);
  const theirs = db
    .selectFrom('messages')
    .select('seq')
    .where('chat_id', '=', chatId)
    .where('sender_id', '=', userId);
  await db
    .deleteFrom('message_attachments')
    .where('chat_id', '=', chatId)
    .where('seq', 'in', theirs)
    .execute();
  let marks = 0n;
  for (const table of ['reactions', 'votes', 'sealed_marks'] as const) {
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where('chat_id', '=', chatId)
      .where(eb => eb('user_id', '=', userId).or('seq', 'in', theirs))
      .executeTakeFirst();
    marks += numDeletedRows;
  }
  await dropSaved(tx, eb =>
    eb('chat_id', '=', chatId).and('seq', 'in', theirs),
  );
  const messages = await db
    .updateTable('messages')
    .set({ ...erasedColumns('account'), notice: null })
    .where('chat_id', '=', chatId)
    .where('sender_id', '=', userId)
    // A notice holds only ids, unless it quotes a title that they wrote.
    .where(eb => eb('notice', 'is', null).or('notice', 'like', '%"title"%'))
    .executeTakeFirst();
  if (marks + messages.numUpdatedRows > 0) {
    await invalidateChats(tx, [chatId]);
  }
}

async function eraseRest(tx: Transaction, userId: string): Promise<void> {
  const { db } = tx;
  await lockKey(tx, `purge:${userId}`);
  await eraseWishes(tx, userId);
  await eraseGoals(tx, userId);
  await eraseCards(tx, userId);
  await eraseKeys(tx, userId);
  await eraseInvitations(tx, userId);
  // Others' blocks of this person stay: they must outlast registering again.
  await db
    .updateTable('blocks')
    .set({ known_name: null })
    .where('user_id', '=', userId)
    .execute();
  for (const table of [
    'contacts',
    'waiting_numbers',
    'removed_contacts',
    'connection_requests',
    'connect_codes',
    'contact_groups',
    'blocks',
  ] as const) {
    await db.deleteFrom(table).where('owner_id', '=', userId).execute();
  }
  for (const table of [
    'contacts',
    'contact_group_members',
    'removed_contacts',
    'connection_requests',
    'connect_codes',
    'hidden_messages',
    'saved_messages',
    'sessions',
  ] as const) {
    await db.deleteFrom(table).where('user_id', '=', userId).execute();
  }
  await db.deleteFrom('spending').where('key', '=', userId).execute();
  await db
    .updateTable('members')
    .set(NO_CHOICES)
    .where('user_id', '=', userId)
    .execute();
  await db
    .updateTable('users')
    .set({
      display_name: null,
      avatar_id: null,
      phone_key: null,
      suspended_at: null,
      purged_at: tx.now(),
    })
    .where('id', '=', userId)
    .execute();
}

/**
 * Erases what a deleted account left, a chat at a time, so that no one waits
 * long. Every step can be repeated, after a crash or by another server.
 */
export async function eraseAccount(
  ctx: Context,
  userId: string,
): Promise<void> {
  // Someone may have added them to a group while they were deleting the account.
  await transact(ctx, tx => leaveAllChats(tx, userId));
  const chats = await ctx.db
    .selectFrom('members')
    .select('chat_id')
    .where('user_id', '=', userId)
    .execute();
  for (const { chat_id } of chats) {
    await transact(ctx, tx => eraseFromChat(tx, chat_id, userId));
  }
  await transact(ctx, tx => eraseRest(tx, userId));
}

/** A chat that everyone has left can never be read again. */
export async function eraseAbandonedChats(ctx: Context): Promise<void> {
  const abandoned = await ctx.db
    .selectFrom('chats')
    .select('id')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('members')
            .select('user_id')
            .whereRef('chat_id', '=', 'chats.id')
            .where('departure', 'is', null),
        ),
      ),
    )
    .execute();
  for (const { id } of abandoned) {
    await transact(ctx, async tx => {
      await lockChats(tx, [id]);
      for (const table of [
        ...MESSAGE_PARTS,
        'hidden_messages',
        'messages',
        'applicants',
        'key_boxes',
        'rosters',
        'members',
      ] as const) {
        await tx.db.deleteFrom(table).where('chat_id', '=', id).execute();
      }
      await tx.db.deleteFrom('chats').where('id', '=', id).execute();
    });
  }
}
