import type { TickGap } from '@kith/protocol';
import { sql } from 'kysely';
import { sharedMark } from '../access/chats';
import { hasBlocked } from '../access/consent';
import { groupBy } from '../platform/collections';
import { rowsOf } from '../platform/database/rows';
import type { Flag } from '../platform/database/tables/define';
import type { Transaction } from '../platform/transaction';
import { lockChatRows } from './lock';
import { outsideGaps, parseGaps } from './tickGaps';

/** How far a member says they have read and received. Zero says nothing. */
export interface Claim {
  chatId: string;
  userId: string;
  read: number;
  delivered: number;
}

interface Marks {
  chat_id: string;
  user_id: string;
  peer_id: string | null;
  request: Flag;
  visible_after: number;
  read_seq: number;
  delivered_seq: number;
  others_read_seq: number;
  others_delivered_seq: number;
}

/** For each member, the lowest mark among the rest; 0 for one who is alone. */
function lowestOfOthers(
  members: Marks[],
  mark: 'read_seq' | 'delivered_seq',
  gaps: TickGap[],
): (member: Marks) => number {
  const [lowest, second] = members.toSorted(
    (a, b) => sharedMark(a, mark) - sharedMark(b, mark),
  );
  const [lowestSeq = 0, secondSeq = 0] = [lowest, second].map(
    member => member && outsideGaps(sharedMark(member, mark), gaps),
  );
  return member => (member === lowest ? secondSeq : lowestSeq);
}

/** Raises each member's ticks to what the others' marks allow. Answers whose rose. */
function raiseTicks(members: Marks[], gaps: TickGap[]): Marks[] {
  const undelivered = gaps.filter(gap => gap.tick === 'sent');
  const readBy = lowestOfOthers(members, 'read_seq', gaps);
  const deliveredTo = lowestOfOthers(members, 'delivered_seq', undelivered);
  return members.filter(member => {
    const before = member.others_read_seq + member.others_delivered_seq;
    member.others_read_seq = Math.max(member.others_read_seq, readBy(member));
    member.others_delivered_seq = Math.max(
      member.others_delivered_seq,
      deliveredTo(member),
    );
    return member.others_read_seq + member.others_delivered_seq > before;
  });
}

function announceTicks(tx: Transaction, chatId: string, risen: Marks[]): void {
  const alike = groupBy(
    risen,
    member => `${member.others_read_seq} ${member.others_delivered_seq}`,
  );
  for (const members of alike.values()) {
    const { others_read_seq, others_delivered_seq } = members[0] as Marks;
    tx.emit(
      members.map(member => member.user_id),
      'read.update',
      { chatId, readSeq: others_read_seq, deliveredSeq: others_delivered_seq },
    );
  }
}

async function storeMarks(tx: Transaction, members: Marks[]): Promise<void> {
  if (members.length === 0) return;
  const fresh = rowsOf(members, {
    chat_id: 'text',
    user_id: 'text',
    read_seq: 'integer',
    delivered_seq: 'integer',
    others_read_seq: 'integer',
    others_delivered_seq: 'integer',
  });
  await sql`
    update members set
      read_seq = fresh.read_seq,
      delivered_seq = fresh.delivered_seq,
      others_read_seq = fresh.others_read_seq,
      others_delivered_seq = fresh.others_delivered_seq
    from ${fresh} as fresh
    where members.chat_id = fresh.chat_id and members.user_id = fresh.user_id
  `.execute(tx.db);
}

/**
 * Takes in the claims, ignoring stale and impossible ones, and works out the
 * ticks of these chats anew. A member hears only when their own ticks rise, so
 * a message to a hundred people costs a few hundred events.
 */
export async function advanceMarks(
  tx: Transaction,
  chatIds: string[],
  claims: Iterable<Claim> = [],
): Promise<void> {
  const chats = await lockChatRows(tx.db, chatIds);
  const blocksPeer = hasBlocked(
    sql.ref('members.user_id'),
    sql.ref('members.peer_id'),
  );
  const rows = await tx.db
    .selectFrom('members')
    .select(['chat_id', 'user_id', 'read_seq', 'delivered_seq'])
    .select(['others_read_seq', 'others_delivered_seq'])
    .select(['peer_id', 'request', 'visible_after'])
    .select(blocksPeer.as('blocks'))
    .where('chat_id', 'in', chatIds)
    .where('departure', 'is', null)
    .execute();
  const gapped = await tx.db
    .selectFrom('chats')
    .select(['id', 'tick_gaps'])
    .where('id', 'in', chatIds)
    .where('tick_gaps', 'is not', null)
    .execute();
  const gapsOf = new Map(gapped.map(row => [row.id, parseGaps(row.tick_gaps)]));
  const membersOf = groupBy(rows, row => row.chat_id);
  const claimsIn = groupBy(claims, claim => claim.chatId);
  const changed = new Set<Marks>();

  for (const { id: chatId, last_seq } of chats) {
    const members = membersOf.get(chatId) ?? [];
    const byId = new Map(members.map(member => [member.user_id, member]));
    const possible = (seq: number): number => (seq <= last_seq ? seq : 0);
    for (const { userId, ...claim } of claimsIn.get(chatId) ?? []) {
      const member = byId.get(userId);
      // Marks stand still during a block: they would pass over what is withheld.
      if (!member || member.blocks) continue;
      const lastReadSeq = possible(claim.read);
      const delivered = Math.max(lastReadSeq, possible(claim.delivered));
      if (delivered > member.delivered_seq) {
        member.delivered_seq = delivered;
        changed.add(member);
      }
      if (lastReadSeq > member.read_seq) {
        member.read_seq = lastReadSeq;
        changed.add(member);
        tx.emit([userId], 'read.own', { chatId, lastReadSeq });
      }
    }
    const risen = raiseTicks(members, gapsOf.get(chatId) ?? []);
    for (const member of risen) changed.add(member);
    announceTicks(tx, chatId, risen);
  }
  await storeMarks(tx, [...changed]);
}
