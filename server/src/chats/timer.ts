import type { ErrorCode } from '@kith/protocol';
import { reachProblem } from '../access/consent';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import {
  lockAsMember,
  type LockedChat,
  type LockedMember,
  peerOf,
} from './lock';
import { postNotice } from './notices';

/** A direct chat's timer binds both people, so both must have agreed to talk. */
function timerProblem(
  chat: LockedChat,
  member: LockedMember,
): ErrorCode | null {
  if (chat.type === 'group') {
    return member.role === 'admin' ? null : 'admins_only';
  }
  const peer = peerOf(chat, member.user_id);
  if (!peer) return 'account_deleted';
  if (member.blocks) return 'you_blocked';
  const agreed = !member.request && !peer.request && !peer.blocks;
  return agreed ? reachProblem(member) : 'timer_unavailable';
}

/** Sets after how many seconds the messages sent from here on disappear. */
export async function setTimer(
  tx: Transaction,
  chatId: string,
  userId: string,
  seconds: number | null,
): Promise<void> {
  const { chat, member } = await lockAsMember(tx, chatId, userId);
  const problem = timerProblem(chat, member);
  if (problem) throw new Refusal(problem);
  if (chat.disappear_after === seconds) return;
  await tx.db
    .updateTable('chats')
    .set({ disappear_after: seconds })
    .where('id', '=', chatId)
    .execute();
  await postNotice(
    tx,
    chatId,
    userId,
    seconds ? { kind: 'timerSet', seconds } : { kind: 'timerOff' },
  );
}
