import {
  type Attachment,
  type KindFields,
  type Mention,
  type Message,
  NO_CONTENT,
  withVote,
} from '@kith/protocol';
import type { Failure } from '../../../services/failure';
import type { LocalAttachment } from '../../../services/uploadTypes';

interface Queued {
  /** For a send, the `clientId` of the message that it becomes. */
  id: string;
  chatId: string;
  /** Rises with each item, whatever the device's clock does. */
  order: number;
  createdAt: string;
  /** Set once it has failed. It then waits for the user. */
  error: Failure | null;
}

export interface PendingSend extends Queued, KindFields {
  kind: 'send';
  /** To say where it was going, should the chat be gone. */
  chatTitle: string | null;
  text: string | null;
  mentions: Mention[];
  quotedMessageId: string | null;
  forwardedFromId: string | null;
  /** Only to show: the server copies a forward's content itself. */
  forwardedAttachments: Attachment[];
  attachments: LocalAttachment[];
  /** Its writer would not have it wait for an upload. */
  overtakes?: boolean;
}

export const EMPTY_SEND: Omit<PendingSend, keyof Queued> = {
  kind: 'send',
  chatTitle: null,
  text: null,
  mentions: [],
  quotedMessageId: null,
  wishId: null,
  forwardedFromId: null,
  forwardedAttachments: [],
  attachments: [],
};

export type Change = { messageId: string } & (
  | { kind: 'react'; emoji: string | null }
  | { kind: 'edit'; text: string; mentions?: Mention[] }
  | { kind: 'vote'; options: number[] }
  | { kind: 'close' }
  | { kind: 'pin'; pinned: boolean }
  | { kind: 'save'; saved: boolean }
  | { kind: 'delete'; scope: 'me' | 'everyone' }
);

export type PendingChange = Queued & Change;

export type OutboxItem = PendingSend | PendingChange;

/** How a message looks once the server has taken the change; null if it is gone. */
export function withChange(
  message: Message,
  change: PendingChange,
  userId: string,
): Message | null {
  if (change.kind === 'delete' && change.scope === 'me') return null;
  if (message.deleted) return message;
  const { poll } = message;
  switch (change.kind) {
    case 'react': {
      const { emoji } = change;
      const others = message.reactions.filter(one => one.userId !== userId);
      const reactions = emoji ? [...others, { userId, emoji }] : others;
      return { ...message, reactions };
    }
    case 'edit': {
      const { text, mentions, createdAt } = change;
      return { ...message, text, mentions, editedAt: createdAt };
    }
    case 'vote': {
      const vote = { userId, options: change.options };
      return { ...message, poll: poll && withVote(poll, vote) };
    }
    case 'close':
      return { ...message, poll: poll && { ...poll, closed: true } };
    case 'pin':
      return { ...message, pinned: change.pinned || undefined };
    case 'save':
      return message;
    case 'delete':
      return { ...message, ...NO_CONTENT, deleted: 'message' };
  }
}
