import { LIMITS, type Role } from '@kith/protocol';
import { reachProblem, relationsOf } from '../access/consent';
import { spend } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import { NO_CHOICES } from '../platform/database/tables/chats';
import { flag } from '../platform/database/tables/define';
import { Refusal } from '../platform/refusal';
import { DAY_MS } from '../platform/time';
import type { Transaction } from '../platform/transaction';
import { type LockedChat, memberOf } from './lock';
import { recountTicks } from './recount';

/** How long a declined group keeps its inviter, if a stranger, from adding that person. */
const DECLINE_HOLDS_MS = 30 * DAY_MS;

interface Newcomer {
  userId: string;
  role: Role;
  request: boolean;
}

function requireRoom(chat: LockedChat, count: number): void {
  if (chat.members.length + count > LIMITS.groupMembers) {
    throw new Refusal('group_full');
  }
}

/** The one way into a group. Newcomers see, and count for, only what comes next. */
export async function admit(
  tx: Transaction,
  chat: LockedChat,
  addedBy: string,
  newcomers: Newcomer[],
): Promise<void> {
  if (newcomers.length === 0) return;
  requireRoom(chat, newcomers.length);
  const { last } = await tx.db
    .selectFrom('members')
    .select(eb => eb.fn.max<number | null>('join_order').as('last'))
    .where('chat_id', '=', chat.id)
    .executeTakeFirstOrThrow();
  const arrival = {
    departure: null,
    declined_at: null,
    listed: 1,
    added_by: addedBy,
    joined_at: tx.now(),
    visible_after: chat.last_seq,
    read_seq: chat.last_seq,
    delivered_seq: chat.last_seq,
    ...NO_CHOICES,
  } as const;
  await tx.db
    .insertInto('members')
    .values(
      newcomers.map(({ userId, role, request }, index) => ({
        ...arrival,
        chat_id: chat.id,
        user_id: userId,
        role,
        request: flag(request),
        join_order: (last ?? 0) + 1 + index,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['chat_id', 'user_id']).doUpdateSet(eb => ({
        ...arrival,
        role: eb.ref('excluded.role'),
        request: eb.ref('excluded.request'),
        join_order: eb.ref('excluded.join_order'),
      })),
    )
    .execute();
  const userIds = newcomers.map(newcomer => newcomer.userId);
  await tx.db
    .deleteFrom('applicants')
    .where('chat_id', '=', chat.id)
    .where('user_id', 'in', userIds)
    .execute();
  await recountTicks(tx, chat.id);
  await touchUsers(tx, userIds, ['chats']);
}

/** Those who lately declined this group, or any to which this admin added them. */
async function declinersAmong(
  tx: Transaction,
  chatId: string,
  adminId: string,
  userIds: string[],
): Promise<Set<string>> {
  const rows = await tx.db
    .selectFrom('members')
    .select('user_id')
    .where('user_id', 'in', userIds)
    .where('declined_at', '>', tx.now() - DECLINE_HOLDS_MS)
    .where(eb => eb.or({ chat_id: chatId, added_by: adminId }))
    .execute();
  return new Set(rows.map(row => row.user_id));
}

/**
 * Adds people from an admin's Circle, and answers whom. For those who do not
 * know the admin, or had left, the group is a request. Those who block the admin,
 * or do not know them and have declined, are passed over,
 * with no word of why.
 */
export async function addFromCircle(
  tx: Transaction,
  chat: LockedChat,
  adminId: string,
  userIds: string[],
): Promise<string[]> {
  const wanted = userIds.filter(id => !memberOf(chat, id));
  requireRoom(chat, wanted.length);
  const relations = await relationsOf(tx.db, adminId, wanted);
  const leavers = await tx.db
    .selectFrom('members')
    .select('user_id')
    .where('chat_id', '=', chat.id)
    .where('departure', '=', 'left')
    .execute();
  const decliners = await declinersAmong(tx, chat.id, adminId, wanted);
  const newcomers = wanted.flatMap((userId): Newcomer[] => {
    const relation = relations.get(userId);
    const problem = reachProblem(relation?.mine);
    if (problem) throw new Refusal(problem);
    const stranger = !relation?.theirs.in_circle;
    if (relation?.theirs.blocks || (stranger && decliners.has(userId))) {
      return [];
    }
    const hadLeft = leavers.some(leaver => leaver.user_id === userId);
    const request = hadLeft || stranger;
    return [{ userId, role: 'member', request }];
  });
  const points = newcomers.filter(newcomer => newcomer.request).length;
  await spend(tx, { limit: 'groupRequests', key: adminId, points });
  await admit(tx, chat, adminId, newcomers);
  return newcomers.map(newcomer => newcomer.userId);
}
