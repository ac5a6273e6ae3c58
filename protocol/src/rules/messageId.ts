// A chat's id is a UUID that ends in eight zeros, and a message's id is the same
// UUID with its seq in their place. So a quote says where its original stands,
// and the server needs no index from ids to messages.
const PREFIX = 28;
const SEQ_DIGITS = 8;

/** What the ids of all its messages start with. */
export const chatPrefixOf = (chatId: string): string => chatId.slice(0, PREFIX);

export const messageIdOf = (chatId: string, seq: number): string =>
  chatPrefixOf(chatId) + seq.toString(16).padStart(SEQ_DIGITS, '0');

/** Turns a random UUID into the id of a new chat. */
export const chatIdFrom = (uuid: string): string => messageIdOf(uuid, 0);

export interface MessageKey {
  chatId: string;
  seq: number;
}

export const parseMessageId = (id: string): MessageKey => ({
  chatId: chatIdFrom(id),
  // Capped, so that a made-up id still fits a database integer.
  seq: Math.min(parseInt(id.slice(PREFIX), 16), 2 ** 31 - 1),
});
