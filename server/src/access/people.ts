import { type Person, thumbnailUrl } from '@kith/protocol';
import {
  type AliasedRawBuilder,
  type RawBuilder,
  type Selectable,
  sql,
  type SqlBool,
} from 'kysely';
import type { Db, Tables } from '../platform/database/tables';
import { hasBlocked, hasInCircle } from './consent';

type ProfileColumns = [
  AliasedRawBuilder<string | null, 'display_name'>,
  AliasedRawBuilder<string | null, 'avatar_id'>,
];

/**
 * The name and photo of the row `users` as a viewer sees them. Someone whom they
 * block keeps the name that they had then, and a newer photo is not shown.
 */
export function profileColumns(viewerId: string): ProfileColumns {
  const block = sql`from blocks where blocks.owner_id = ${viewerId} and blocks.user_id = users.id`;
  const name = sql<
    string | null
  >`coalesce((select known_name ${block}), users.display_name)`;
  const avatar = sql<string | null>`
    case when (select photo_changed ${block}) = 1 then null else users.avatar_id end`;
  return [name.as('display_name'), avatar.as('avatar_id')];
}

export const personColumns = (
  viewerId: string,
): ['users.id', 'users.deletion_requested_at', ...ProfileColumns] => [
  'users.id',
  'users.deletion_requested_at',
  ...profileColumns(viewerId),
];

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

/** The id of the account that has this number. */
export async function holderOf(
  db: Db,
  phone: string,
): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return user?.id;
}
