import { randomUUID } from 'node:crypto';
import type { World } from '../world';

/** Well-formed uses of every event, aimed at Ana's things. `ownChatId` is a chat of the sender's. */
export function everyEvent(
  { group, message, file, wish }: World,
  ownChatId: string,
) {
  const chatId = group.id;
  const send = fields => ({
    clientId: randomUUID(),
    chatId: ownChatId,
    ...fields,
  });
  return {
    'message.send': [
      send({ chatId, text: 'Hello', mentions: [] }),
      send({ forwardedFromId: message.id }),
      send({ text: 'Hello', quotedMessageId: message.id }),
      send({ attachmentIds: [file.id] }),
      send({ wishId: wish.id }),
      send({ chatId, poll: { question: 'Well?', options: ['Yes', 'No'] } }),
    ],
    read: [{ chatId, lastReadMessageId: message.id }],
    delivered: [{ chatId, seq: message.seq }],
    typing: [{ chatId }],
    heartbeat: [{}],
  };
}
