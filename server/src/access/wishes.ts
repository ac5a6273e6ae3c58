import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../platform/database/tables';
import { hasBlocked, hasInCircle } from './consent';

/**
 * Whether the row `wishes` is shared with someone, given by id or by column:
 * they are in its owner's Circle, neither blocks the other, and it is for the
 * whole Circle or names them.
 */
export function isSharedWith(
  viewer: RawBuilder<unknown> | string,
): RawBuilder<SqlBool> {
  const owner = sql.ref('wishes.owner_id');
  return sql`(
    ${hasInCircle(owner, viewer)}
    and not ${hasBlocked(owner, viewer)}
    and not ${hasBlocked(viewer, owner)}
    and exists (
      select 1 from users wisher
      where wisher.id = ${owner} and wisher.deletion_requested_at is null
    )
    and (wishes.visibility = 'circle' or exists (
      select 1 from wish_viewers chosen
      where chosen.wish_id = wishes.id and chosen.user_id = ${viewer}
    ))
  )`;
}

/** Whether a user may see the row `wishes`. */
export const isWishVisibleTo = (userId: string): RawBuilder<SqlBool> =>
  sql`(wishes.owner_id = ${userId} or ${isSharedWith(userId)})`;

export async function maySeeWish(
  db: Db,
  userId: string,
  wishId: string,
): Promise<boolean> {
  const wish = await db
    .selectFrom('wishes')
    .select('id')
    .where('id', '=', wishId)
    .where(isWishVisibleTo(userId))
    .executeTakeFirst();
  return wish !== undefined;
}
