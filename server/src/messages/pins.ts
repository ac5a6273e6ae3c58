import { LIMITS, mayPin, type Message } from '@kith/protocol';
import { isFolded, pinsIn, requireMembership } from '../access/chats';
import { peerOf } from '../chats/lock';
import { messageViews } from '../chats/messageView';
import type { Db } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import {
  acceptByActing,
  lockTarget,
  revise,
  rewriteProblem,
  type Target,
} from './revision';

/** The newest pin first. */
export async function listPins(
  db: Db,
  userId: string,
  chatId: string,
): Promise<Message[]> {
  await requireMembership(db, userId, chatId);
  const rows = await pinsIn(db, userId, [chatId])
    .where(eb => eb.not(isFolded))
    .selectAll('m')
    .execute();
  return messageViews(db, rows);
}

/** No one can unpin what they cannot see, so in a full chat the oldest such pin gives way. */
async function makeRoom(
  tx: Transaction,
  { chat, member }: Target,
): Promise<void> {
  const userId = member.user_id;
  const pins = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('chat_id', '=', chat.id)
    .where('pinned_rev', 'is not', null)
    .orderBy('pinned_rev')
    .execute();
  if (pins.length < LIMITS.pins) return;
  const seen = await pinsIn(tx.db, userId, [chat.id])
    .where(eb => eb.not(isFolded))
    .select('m.seq')
    .execute();
  const row = pins.find(pin => !seen.some(({ seq }) => seq === pin.seq));
  if (!row || peerOf(chat, userId)?.blocks) throw new Refusal('too_many_pins');
  await revise(tx, { chat, row }, { pinned_rev: null });
}

export async function setPinned(
  tx: Transaction,
  userId: string,
  messageId: string,
  pinned: boolean,
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const { chat, member } = target;
  if (
    !mayPin({ role: member.role, onlyAdminsPin: Boolean(chat.only_admins_pin) })
  ) {
    throw new Refusal('only_admins_pin');
  }
  if (Boolean(target.message.pinned) === pinned) return target.message;
  const problem = rewriteProblem(target);
  if (problem) throw new Refusal(problem);
  if (pinned) await makeRoom(tx, target);
  const message = await revise(tx, target, {
    pinned_rev: pinned ? chat.rev + 1 : null,
  });
  await acceptByActing(tx, target);
  return message;
}
