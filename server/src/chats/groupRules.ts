import type { GroupRules } from '@kith/protocol';
import { touchMemberships } from '../platform/announce';
import { flag } from '../platform/database/tables/define';
import type { Transaction } from '../platform/transaction';

const flagIfGiven = (value: boolean | undefined) =>
  value === undefined ? undefined : flag(value);

/** The caller has locked the group as its admin. */
export async function setGroupRules(
  tx: Transaction,
  chatId: string,
  { description, onlyAdminsPost, onlyAdminsPin }: GroupRules,
): Promise<void> {
  const columns = {
    description: description === '' ? null : description,
    only_admins_post: flagIfGiven(onlyAdminsPost),
    only_admins_pin: flagIfGiven(onlyAdminsPin),
  };
  if (Object.values(columns).every(value => value === undefined)) return;
  await tx.db
    .updateTable('chats')
    .set(columns)
    .where('id', '=', chatId)
    .execute();
  await touchMemberships(tx, eb => eb('chat_id', '=', chatId));
}
