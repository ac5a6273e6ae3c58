import { type Person, thumbnailUrl } from '@kith/protocol';
import { type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import type { Db, Tables } from '../platform/database/tables';
import { hasBlocked, hasInCircle } from './consent';

export const PERSON_COLUMNS = [
  'users.id',
  'users.display_name',
  'users.avatar_id',
  'users.deletion_requested_at',
] as const;

type PersonColumns = Pick<
  Selectable<Tables['users']>,
  'id' | 'display_name' | 'avatar_id' | 'deletion_requested_at'
>;

export const photoUrl = (id: string | null): string | null =>
  id && thumbnailUrl(id);

export function personView(row: PersonColumns): Person {
  const deleted = row.deletion_requested_at !== null;
  return {
    id: row.id,
    displayName: deleted ? null : row.display_name,
    avatarUrl: deleted ? null : photoUrl(row.avatar_id),
    deleted,
  };
}

/**
 * Whether a user may see the name and avatar of the row `users`: their own, a
 * contact's, a blocked person's, or those of anyone who is or was in one of
 * their chats, or asks to join a group that they run.
 */
export function isKnownTo(userId: string): RawBuilder<SqlBool> {
  const other = sql.ref('users.id');
  return sql`(
    users.id = ${userId}
    or ${hasInCircle(userId, other)}
    or ${hasBlocked(userId, other)}
    or exists (
      select 1 from members them join members me on me.chat_id = them.chat_id
      where them.user_id = users.id and me.user_id = ${userId} and me.departure is null
    )
    or exists (
      select 1 from members me join applicants on applicants.chat_id = me.chat_id
      where applicants.user_id = users.id and me.user_id = ${userId}
        and me.departure is null and me.role = 'admin'
    )
  )`;
}

/** Everyone whose devices may hold this person's name. */
export async function acquaintancesOf(
  db: Db,
  userId: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select owner_id as id from contacts where user_id = ${userId}
    union select owner_id from blocks where user_id = ${userId}
    union select them.user_id from members me join members them on them.chat_id = me.chat_id
      where me.user_id = ${userId} and them.departure is null and them.listed = 1
  `.execute(db);
  return rows.map(row => row.id).filter(id => id !== userId);
}
