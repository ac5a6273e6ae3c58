import type { Db } from './tables';

type Name =
  | 'epoch'
  | 'eventGap'
  | 'fingerprint'
  | 'mail'
  | 'lastBackup'
  | 'registration'
  | 'sms';

export async function readMeta(db: Db, name: Name): Promise<string> {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value ?? '';
}

export async function writeMeta(
  db: Db,
  name: Name,
  value: string,
  { replace } = { replace: true },
): Promise<void> {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict(conflict =>
      replace
        ? conflict.column('name').doUpdateSet({ value })
        : conflict.doNothing(),
    )
    .execute();
}
