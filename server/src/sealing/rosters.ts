// Devices check every roster for themselves. These checks only keep honest ones in step.
import type { RosterChain, Roster, RouteRequest, routes } from '@kith/protocol';
import { requireMembership } from '../access/chats';
import {
  lockAsMember,
  type LockedChat,
  type LockedMember,
} from '../chats/lock';
import { postNotice } from '../chats/notices';
import { recountTicks } from '../chats/recount';
import { writeProblem } from '../messages/rules';
import { spend } from '../platform/allowance';
import { touchMemberships } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { keysOf } from './accountKeys';

const headOf = (
  db: Db,
  chatId: string,
): Promise<{ id: string; position: number; roster: string } | undefined> =>
  db
    .selectFrom('rosters')
    .select(['id', 'position', 'roster'])
    .where('chat_id', '=', chatId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();

export async function listRosters(
  db: Db,
  userId: string,
  chatId: string,
  after: string | undefined,
): Promise<RosterChain> {
  // Read first, so that a change while the rest is read leaves the device behind, and not wrong.
  const me = await requireMembership(db, userId, chatId);
  const head = await headOf(db, chatId);
  const rows = await db
    .selectFrom('rosters')
    .leftJoin('key_boxes', join =>
      join
        .onRef('key_boxes.chat_id', '=', 'rosters.chat_id')
        .onRef('key_boxes.position', '=', 'rosters.position')
        .on('key_boxes.user_id', '=', userId),
    )
    .select(['roster', 'box'])
    .where('rosters.chat_id', '=', chatId)
    .where('rosters.position', '<=', head?.position ?? 0)
    .where('rosters.position', '>=', eb =>
      eb
        .selectFrom('key_boxes')
        .select(own => own.fn.min('position').as('first'))
        .where('chat_id', '=', chatId)
        .where('user_id', '=', userId),
    )
    .where('rosters.position', '>', eb =>
      eb
        .selectFrom('rosters as held')
        .select(held =>
          held.fn
            .coalesce(held.fn.max('held.position'), held.lit(0))
            .as('position'),
        )
        .where('held.chat_id', '=', chatId)
        .where('held.id', '=', after ?? ''),
    )
    .orderBy('rosters.position')
    .execute();
  const members = await db
    .selectFrom('members')
    .innerJoin('chats', 'chats.id', 'members.chat_id')
    .select(['user_id', 'key_id'])
    .where('chat_id', '=', chatId)
    .where('departure', 'is', null)
    .execute();
  return {
    rosters: rows.map(({ roster, box }) => ({
      roster: JSON.parse(roster) as Roster,
      box,
    })),
    headId: head?.id ?? null,
    headIsCurrent: members[0]?.key_id === head?.id,
    members: await keysOf(
      db,
      members.map(member => member.user_id),
    ),
    lastSeq: me.last_seq,
    memberRev: me.rev,
  };
}

function requireRight(
  chat: LockedChat,
  member: LockedMember,
  roster: Roster,
  before: string[] | null,
): void {
  const problem = writeProblem(chat, member.user_id);
  if (problem) throw new Refusal(problem);
  if (before && !before.includes(member.user_id)) {
    throw new Refusal('not_let_in');
  }
  const widens =
    !before || roster.members.some(one => !before.includes(one.userId));
  if (widens && chat.type === 'group' && member.role !== 'admin') {
    throw new Refusal('admins_only');
  }
}

/** Whether it lists only present members, with their present keys; and in a direct chat, both. */
async function fitsMembers(
  db: Db,
  chat: LockedChat,
  roster: Roster,
): Promise<boolean> {
  const present = await keysOf(
    db,
    chat.members.map(member => member.user_id),
  );
  const listed = new Map(roster.members.map(one => [one.userId, one.identity]));
  const fitting = present.filter(
    one => listed.get(one.userId) === one.identity,
  );
  return (
    fitting.length === roster.members.length &&
    (chat.type === 'group' || fitting.length === present.length)
  );
}

/** What was sealed while these members waited for a key can never open for them, so they see from here on. */
async function hideUnreadable(
  tx: Transaction,
  chat: LockedChat,
  userIds: string[],
): Promise<void> {
  const { last_seq } = chat;
  const { numUpdatedRows } = await tx.db
    .updateTable('members')
    .set({
      visible_after: last_seq,
      read_seq: last_seq,
      delivered_seq: last_seq,
    })
    .where('chat_id', '=', chat.id)
    .where('user_id', 'in', userIds)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('messages')
          .select('seq')
          .where('messages.chat_id', '=', chat.id)
          .whereRef('seq', '>', 'members.visible_after')
          .where('envelope', 'is not', null),
      ),
    )
    .executeTakeFirst();
  if (numUpdatedRows > 0) await recountTicks(tx, chat.id);
}

export async function addRoster(
  tx: Transaction,
  userId: string,
  chatId: string,
  { roster, boxes }: RouteRequest<typeof routes.addRoster>['body'],
): Promise<void> {
  const { chat, member } = await lockAsMember(tx, chatId, userId);
  const head = await headOf(tx.db, chatId);
  if (head?.id === roster.id) return;
  const memberIds = roster.members.map(one => one.userId);
  if (
    roster.signerId !== userId ||
    !memberIds.includes(userId) ||
    boxes.length !== memberIds.length
  ) {
    throw new Refusal('invalid', {
      message: 'A roster lists its signer, and has a box for each member',
    });
  }
  if (
    roster.previousId !== (head?.id ?? null) ||
    (!head && roster.sealedAfter !== chat.last_seq) ||
    !(await fitsMembers(tx.db, chat, roster))
  ) {
    throw new Refusal('stale_key');
  }
  const before = head
    ? (JSON.parse(head.roster) as Roster).members.map(one => one.userId)
    : null;
  requireRight(chat, member, roster, before);
  await spend(tx, { limit: 'rosters', key: userId });

  const place = { chat_id: chatId, position: (head?.position ?? 0) + 1 };
  await tx.db
    .insertInto('rosters')
    .values({ ...place, id: roster.id, roster: JSON.stringify(roster) })
    .execute();
  await tx.db
    .insertInto('key_boxes')
    .values(
      boxes.map((box, at) => ({
        ...place,
        user_id: memberIds[at] as string,
        box,
      })),
    )
    .execute();
  await tx.db
    .updateTable('chats')
    .set({
      key_id: roster.id,
      sealed_after: chat.sealed_after ?? chat.last_seq,
    })
    .where('id', '=', chatId)
    .execute();
  if (!before) return postNotice(tx, chatId, userId, { kind: 'sealed' });
  await hideUnreadable(
    tx,
    chat,
    memberIds.filter(id => !before.includes(id)),
  );
  await touchMemberships(tx, eb => eb('chat_id', '=', chatId));
}
