import type { MuteSpan } from '@kith/protocol';
import type { Updateable } from 'kysely';
import { addToCircle } from '../circle/contacts';
import { touchMemberships, touchUsers } from '../platform/announce';
import type { Tables } from '../platform/database/tables';
import { flag } from '../platform/database/tables/define';
import { Refusal } from '../platform/refusal';
import { DAY_MS, HOUR_MS } from '../platform/time';
import type { Work } from '../platform/transaction';
import { removeMember } from './departure';
import { lockAsMember, peerOf } from './lock';

const FOREVER = Date.UTC(9999, 0);

const MUTED_UNTIL: Record<MuteSpan, (now: number) => number | null> = {
  off: () => null,
  hours8: now => now + 8 * HOUR_MS,
  week: now => now + 7 * DAY_MS,
  always: () => FOREVER,
};

/** Changes what is one member's alone, and tells their devices. */
export async function updateMembership(
  work: Work,
  chatId: string,
  userId: string,
  change: Updateable<Tables['members']>,
): Promise<void> {
  const key = { chat_id: chatId, user_id: userId };
  await touchMemberships(work, eb => eb.and(key));
  await work.db
    .updateTable('members')
    .set(change)
    .where(eb => eb.and(key))
    .execute();
}

export async function updateSettings(
  work: Work,
  chatId: string,
  userId: string,
  { pinned, mute }: { pinned?: boolean; mute?: MuteSpan },
): Promise<void> {
  await lockAsMember(work, chatId, userId);
  if (pinned === undefined && mute === undefined) return;
  await updateMembership(work, chatId, userId, {
    pinned: pinned === undefined ? undefined : flag(pinned),
    muted_until: mute && MUTED_UNTIL[mute](work.now()),
  });
}

export async function acceptRequest(
  work: Work,
  chatId: string,
  userId: string,
): Promise<void> {
  const { chat, member } = await lockAsMember(work, chatId, userId);
  if (!member.request) return;
  const peer = peerOf(chat, userId);
  if (peer) await addToCircle(work, userId, [peer.user_id]);
  await updateMembership(work, chatId, userId, { request: 0 });
}

/** A direct request keeps its count, and comes back only with a new message. */
export async function deleteRequest(
  work: Work,
  chatId: string,
  userId: string,
): Promise<void> {
  const { chat, member } = await lockAsMember(work, chatId, userId);
  if (!member.request) throw new Refusal('not_found');
  if (chat.type === 'group') return removeMember(work, chatId, userId, userId);
  await updateMembership(work, chatId, userId, {
    listed: 0,
    visible_after: chat.last_seq,
  });
  await touchUsers(work, [userId], ['chats']);
}
