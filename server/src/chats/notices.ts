import type { Notice } from '@kith/protocol';
import { touchMemberships } from '../platform/announce';
import type { Work } from '../platform/transaction';
import { lockChat } from './lock';
import { Timeline } from './timeline';

/** Records a change to a group in its chat, and tells every present member. */
export async function postNotice(
  work: Work,
  chatId: string,
  senderId: string,
  notice: Notice,
): Promise<void> {
  const timeline = new Timeline(work);
  timeline.add(await lockChat(work, chatId), { senderId, notice });
  await timeline.store();
  await touchMemberships(work, eb => eb('chat_id', '=', chatId));
}
