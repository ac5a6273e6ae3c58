import type { OwnKeys, PersonKeys, RouteRequest, routes } from '@kith/protocol';
import { memberships } from '../access/chats';
import { isKnownTo } from '../access/people';
import { lockChats } from '../chats/lock';
import { spend } from '../platform/allowance';
import { touchMemberships, touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import type { Caller } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';

export async function ownKeys(
  db: Db,
  { userId, sessionId }: Caller,
): Promise<OwnKeys> {
  const keys = await db
    .selectFrom('account_keys')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const holders = await db
    .selectFrom('sessions')
    .select('id')
    .where('user_id', '=', userId)
    .where('ended_at', 'is', null)
    .where('holds_keys', '=', 1)
    .execute();
  const boxes = await db
    .selectFrom('key_boxes')
    .select('position')
    .where('user_id', '=', userId)
    .limit(1)
    .execute();
  const others = holders.filter(({ id }) => id !== sessionId);
  return {
    identity: keys?.identity ?? null,
    backup: keys?.backup ?? null,
    vault: keys?.vault ?? null,
    vaultRev: keys?.vault_rev ?? 0,
    held: others.length < holders.length,
    otherHolders: others.length,
    inUse: boxes.length > 0,
  };
}

async function lockOwnKeys(tx: Transaction, caller: Caller): Promise<OwnKeys> {
  await lockKey(tx, `keys:${caller.userId}`);
  return ownKeys(tx.db, caller);
}

/** Nothing more may be sent under a key that the old keys can open. */
async function retireChatKeys(tx: Transaction, userId: string): Promise<void> {
  // All their chats are locked, as one may be getting sealed just now.
  const rows = await memberships(tx.db, userId).select('chat_id').execute();
  const chats = await lockChats(
    tx,
    rows.map(row => row.chat_id),
  );
  const ids = [...chats.values()]
    .filter(chat => chat.sealed_after !== null)
    .map(chat => chat.id);
  await tx.db
    .updateTable('chats')
    .set({ key_id: null })
    .where('id', 'in', ids)
    .execute();
  await touchMemberships(tx, eb => eb('chat_id', 'in', ids));
}

export async function registerKeys(
  tx: Transaction,
  caller: Caller,
  { identity, replaces }: RouteRequest<typeof routes.registerKeys>['body'],
): Promise<OwnKeys> {
  const { userId, sessionId } = caller;
  const before = await lockOwnKeys(tx, caller);
  const sessions = tx.db.updateTable('sessions').where('user_id', '=', userId);
  if (before.identity !== identity) {
    // Another device was first. The answer says so.
    if (before.identity !== replaces) return before;
    if (before.inUse) await spend(tx, { limit: 'newKeys', key: userId });
    await retireChatKeys(tx, userId);
    const keys = { identity, backup: null, vault: null };
    await tx.db
      .insertInto('account_keys')
      .values({ user_id: userId, ...keys })
      .onConflict(conflict => conflict.column('user_id').doUpdateSet(keys))
      .execute();
    await sessions.set({ holds_keys: 0 }).execute();
  } else if (before.held) return before;
  await sessions.set({ holds_keys: 1 }).where('id', '=', sessionId).execute();
  await touchUsers(tx, [userId], ['keys']);
  return ownKeys(tx.db, caller);
}

export async function updateOwnKeys(
  tx: Transaction,
  caller: Caller,
  {
    identity,
    backup,
    vault,
  }: RouteRequest<typeof routes.updateOwnKeys>['body'],
): Promise<OwnKeys> {
  const before = await lockOwnKeys(tx, caller);
  if (before.identity !== identity) throw new Refusal('keys_replaced');
  const keys = tx.db
    .updateTable('account_keys')
    .where('user_id', '=', caller.userId);
  if (backup) await keys.set({ backup }).execute();
  // If another device has written since, the answer holds its vault, to merge with.
  if (vault?.rev === before.vaultRev) {
    await keys.set({ vault: vault.box, vault_rev: vault.rev + 1 }).execute();
  }
  await touchUsers(tx, [caller.userId], ['keys']);
  return ownKeys(tx.db, caller);
}

/** Of all these people, or of those whom `viewerId` knows. */
export const keysOf = (
  db: Db,
  userIds: string[],
  viewerId?: string,
): Promise<PersonKeys[]> =>
  db
    .selectFrom('users')
    .leftJoin('account_keys', 'account_keys.user_id', 'users.id')
    .select(['users.id as userId', 'account_keys.identity'])
    .where('users.id', 'in', userIds)
    .$if(viewerId !== undefined, query =>
      query.where(isKnownTo(viewerId as string)),
    )
    .orderBy('users.id')
    .execute();

export async function eraseKeys(
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const table of ['account_keys', 'key_boxes'] as const) {
    await tx.db.deleteFrom(table).where('user_id', '=', userId).execute();
  }
}
