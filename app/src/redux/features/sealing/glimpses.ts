// Checking a signature costs many times what decrypting does, so a search checks only its hits.
import { type Message, textOf } from '@kith/protocol';
import * as v from 'valibot';
import { type Peek, peekWith } from '../../../crypto';
import { attachmentOf, SealedContent } from './content';
import type { Keyring } from './sealingSlice';

/** What a message seems to say. It may be forged, so it only decides whether to open the message, and is never shown. */
export type Glimpse = Pick<Message, 'text' | 'attachments'>;

const NOTHING: Glimpse = { text: null, attachments: [] };

export function glimpsesOf(
  keys: Keyring['keys'],
  chatId: string,
  messages: Message[],
): Promise<Glimpse[]> {
  const peeks = new Map<string, Promise<Peek>>();
  async function glimpseOf(message: Message): Promise<Glimpse> {
    const envelope = message.sealed?.envelope;
    if (!envelope) return message;
    const key = keys[envelope.keyId];
    if (!key) return NOTHING;
    const peek = peeks.get(key) ?? peekWith(key);
    peeks.set(key, peek);
    const authorId = message.senderId;
    const address = { purpose: 'message', chatId, authorId, message } as const;
    try {
      const content = v.parse(
        SealedContent,
        await (
          await peek
        )(address, envelope),
      );
      return {
        text: textOf(content),
        attachments: content.attachments.map(attachmentOf),
      };
    } catch {
      // Its bubble says that it was altered.
      return NOTHING;
    }
  }
  return Promise.all(messages.map(glimpseOf));
}
