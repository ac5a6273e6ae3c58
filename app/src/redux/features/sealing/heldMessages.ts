import type { Message } from '@kith/protocol';
import type { RootState } from '../../state';

/** The copies of a chat's messages that the device holds. */
export function heldMessages(
  { messages, chats }: RootState,
  chatId: string,
): Message[] {
  const history = messages.byChat[chatId];
  return [
    history?.latest.messages,
    history?.view?.messages,
    Object.values(history?.quoted ?? {}),
    chats.byId[chatId]?.lastMessage,
  ]
    .flat()
    .filter(message => message != null);
}
