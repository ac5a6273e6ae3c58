import type { Notice } from '@kith/protocol';
import { touchMemberships } from '../platform/announce';
import type { Transaction } from '../platform/transaction';
import { lockChat } from './lock';
import { Timeline } from './timeline';

/** Records a change to a chat in it, and tells every present member. */
export async function postNotice(
  tx: Transaction,
  chatId: string,
  senderId: string,
  notice: Notice,
): Promise<void> {
  const timeline = new Timeline(tx);
  timeline.add(await lockChat(tx, chatId), { senderId, notice });
  await timeline.store();
  await touchMemberships(tx, eb => eb('chat_id', '=', chatId));
}
