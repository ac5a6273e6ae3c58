import type { MuteSpan, RouteRequest, routes } from '@kith/protocol';
import type { Updateable } from 'kysely';
import { touchMemberships } from '../platform/announce';
import type { Tables } from '../platform/database/tables';
import { flagIfGiven } from '../platform/database/tables/define';
import { DAY_MS, HOUR_MS } from '../platform/time';
import type { Transaction } from '../platform/transaction';
import { lockAsMember } from './lock';

const FOREVER = Date.UTC(9999, 0);

const MUTED_UNTIL: Record<MuteSpan, (now: number) => number | null> = {
  off: () => null,
  hours8: now => now + 8 * HOUR_MS,
  week: now => now + 7 * DAY_MS,
  always: () => FOREVER,
};

/** Changes what is one member's alone, and tells their devices. */
export async function updateMembership(
  tx: Transaction,
  chatId: string,
  userId: string,
  change: Updateable<Tables['members']>,
): Promise<void> {
  const key = { chat_id: chatId, user_id: userId };
  await touchMemberships(tx, eb => eb.and(key));
  await tx.db
    .updateTable('members')
    .set(change)
    .where(eb => eb.and(key))
    .execute();
}

export async function updateSettings(
  tx: Transaction,
  chatId: string,
  userId: string,
  settings: RouteRequest<typeof routes.updateChatSettings>['body'],
): Promise<void> {
  await lockAsMember(tx, chatId, userId);
  if (Object.keys(settings).length === 0) return;
  const { pinned, mute, archived, markedUnread } = settings;
  await updateMembership(tx, chatId, userId, {
    pinned: flagIfGiven(pinned),
    archived: flagIfGiven(archived),
    marked_unread: flagIfGiven(markedUnread),
    muted_until: mute && MUTED_UNTIL[mute](tx.now()),
  });
}
