import type { Db } from '../platform/database/tables';

export async function maySeeWish(
  db: Db,
  userId: string,
  wishId: string,
): Promise<boolean> {
  const wish = await db
    .selectFrom('wishes')
    .select('id')
    .where('id', '=', wishId)
    .where('owner_id', '=', userId)
    .executeTakeFirst();
  return wish !== undefined;
}
