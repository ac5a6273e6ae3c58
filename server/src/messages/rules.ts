import { type ErrorCode, LIMITS, mayPost } from '@kith/protocol';
import { reachProblem } from '../access/consent';
import { type LockedChat, memberOf, peerOf } from '../chats/lock';

/** Why a user may not write in a chat at all. In a group, membership is enough. */
export function writeProblem(
  chat: LockedChat,
  userId: string,
): ErrorCode | null {
  const member = memberOf(chat, userId);
  if (!member) return 'not_a_member';
  if (chat.type === 'group') return null;
  return peerOf(chat, userId) ? reachProblem(member) : 'account_deleted';
}

/** Where only admins post, the others can still react and vote. */
export function postProblem(
  chat: LockedChat,
  userId: string,
): ErrorCode | null {
  const role = memberOf(chat, userId)?.role ?? 'member';
  return mayPost({ role, onlyAdminsPost: Boolean(chat.only_admins_post) })
    ? null
    : 'only_admins_post';
}

/** Until a request is accepted only its sender can write, so the seq is their count. */
export const requestProblem = (
  chat: LockedChat,
  userId: string,
): ErrorCode | null =>
  peerOf(chat, userId)?.request && chat.last_seq >= LIMITS.requestMessages
    ? 'request_pending'
    : null;
