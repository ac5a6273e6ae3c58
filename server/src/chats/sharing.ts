import { relationsOf } from '../access/consent';
import { addUnlessRemoved } from '../circle/entry';
import { flag } from '../platform/database/tables/define';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { lockAsMember } from './lock';
import { updateMembership } from './membership';
import { takePart } from './requests';

/**
 * Those who share join each other's Circles, unless one blocks the other.
 * A number that was given cannot be taken back, so stopping only keeps it from later sharers.
 */
export async function setSharing(
  tx: Transaction,
  chatId: string,
  userId: string,
  share: boolean,
): Promise<void> {
  const { chat, member } = await lockAsMember(tx, chatId, userId);
  if (chat.type === 'direct') {
    throw new Refusal('invalid', { message: 'Numbers are shared in groups' });
  }
  await updateMembership(tx, chatId, userId, { shares_number: flag(share) });
  if (!share) return;
  if (member.request) await takePart(tx, chat, userId);
  const sharers = await tx.db
    .selectFrom('members')
    .select('user_id')
    .where(eb => eb.and({ chat_id: chatId, shares_number: 1 }))
    .where('departure', 'is', null)
    .execute();
  const sharerIds = sharers.map(sharer => sharer.user_id);
  const otherIds = [...(await relationsOf(tx.db, userId, sharerIds))]
    .filter(([, { mine, theirs }]) => !mine.blocks && !theirs.blocks)
    .map(([id]) => id);
  await addUnlessRemoved(tx, [userId], otherIds);
  await addUnlessRemoved(tx, otherIds, [userId]);
}
