// Finds the chats and messages in an answer by its route's schema, so that no call can be forgotten.
import { Chat, Message } from '@kith/protocol';

interface Schema {
  entries?: Record<string, Schema>;
  item?: Schema;
  wrapped?: Schema;
}

export interface Found {
  chats: Chat[];
  /** Each with the chat that it was given for, whatever it says of itself. */
  messages: { message: Message; chatId: string }[];
}

const holdsMessages = (schema: Schema | undefined): boolean =>
  schema !== undefined &&
  (schema === Message ||
    [schema.item, schema.wrapped, ...Object.values(schema.entries ?? {})].some(
      holdsMessages,
    ));

export function findIn(
  answer: unknown,
  schema: unknown,
  askedOf?: string,
): Found {
  const found: Found = { chats: [], messages: [] };
  function visit(value: unknown, shape: Schema, chatId?: string): void {
    if (value == null) return;
    if (shape === Message) {
      const message = value as Message;
      found.messages.push({ message, chatId: chatId ?? message.chatId });
    } else if (shape.wrapped) visit(value, shape.wrapped, chatId);
    else if (shape.item) {
      for (const one of value as unknown[]) visit(one, shape.item, chatId);
    } else {
      const chat =
        shape.entries?.lastMessage === Chat.entries.lastMessage &&
        (value as Chat);
      if (chat) found.chats.push(chat);
      for (const [name, inner] of partsOf(shape)) {
        visit(Reflect.get(value, name), inner, chat ? chat.id : chatId);
      }
    }
  }
  if (holdsMessages(schema as Schema)) visit(answer, schema as Schema, askedOf);
  return found;
}

const parts = new WeakMap<Schema, [string, Schema][]>();

/** The fields of an object that can hold messages. */
function partsOf(shape: Schema): [string, Schema][] {
  const known =
    parts.get(shape) ??
    Object.entries(shape.entries ?? {}).filter(([, inner]) =>
      holdsMessages(inner),
    );
  parts.set(shape, known);
  return known;
}
