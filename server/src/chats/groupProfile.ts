import type { GroupRules } from '@kith/protocol';
import { sql } from 'kysely';
import { hasBlocked } from '../access/consent';
import { requireOwnPhoto } from '../media/attachments';
import { touchMemberships } from '../platform/announce';
import { flagIfGiven } from '../platform/database/tables/define';
import type { Transaction } from '../platform/transaction';
import { lockAsAdmin } from './lock';
import { postNotice } from './notices';

/** Members who block the admin go on seeing what stood `before`. The others see the change. */
async function keepFromBlockers(
  tx: Transaction,
  { chatId, adminId }: { chatId: string; adminId: string },
  column: 'known_title' | 'known_description' | 'photo_changed',
  before: string | 1,
): Promise<void> {
  const blocks = hasBlocked(sql.ref('members.user_id'), adminId);
  const known = sql`coalesce(${sql.ref(column)}, ${before})`;
  await tx.db
    .updateTable('members')
    .set(column, sql`case when ${blocks} then ${known} end`)
    .where('chat_id', '=', chatId)
    .execute();
}

export async function updateGroup(
  tx: Transaction,
  chatId: string,
  adminId: string,
  change: { title?: string; photoId?: string | null } & GroupRules,
): Promise<void> {
  await lockAsAdmin(tx, chatId, adminId);
  const { title, photoId, description } = change;
  const by = { chatId, adminId };
  const chat = tx.db.updateTable('chats').where('id', '=', chatId);
  const before = await tx.db
    .selectFrom('chats')
    .select(['title', 'description'])
    .where('id', '=', chatId)
    .executeTakeFirstOrThrow();

  const rules = {
    description: description === '' ? null : description,
    only_admins_post: flagIfGiven(change.onlyAdminsPost),
    only_admins_pin: flagIfGiven(change.onlyAdminsPin),
  };
  if (description !== undefined) {
    const known = before.description ?? '';
    await keepFromBlockers(tx, by, 'known_description', known);
  }
  if (Object.values(rules).some(value => value !== undefined)) {
    await chat.set(rules).execute();
    await touchMemberships(tx, eb => eb('chat_id', '=', chatId));
  }
  if (title !== undefined && title !== before.title) {
    await keepFromBlockers(tx, by, 'known_title', before.title ?? '');
    await chat.set({ title }).execute();
    await postNotice(tx, chatId, adminId, { kind: 'renamed', title });
  }
  if (photoId !== undefined) {
    await requireOwnPhoto(tx.db, adminId, photoId);
    await keepFromBlockers(tx, by, 'photo_changed', 1);
    await chat.set({ photo_id: photoId }).execute();
    await postNotice(tx, chatId, adminId, { kind: 'photoChanged' });
  }
}
