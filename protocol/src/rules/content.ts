// What a message says, as one value. Code that only passes content on asks this
// file, and names no kind.
import type { Mention, Message } from '../api/messages';
import type { ErrorCode } from '../errors';
import { fitsIn, isBlank } from '../fields';
import { LIMITS } from '../limits';

/** The fields that give content its kind, as sends and messages carry them. */
export interface KindFields {
  wishId?: string | null;
}

/** A send, a message, or anything on its way from one to the other. */
export interface Content<File = unknown> extends KindFields {
  text?: string | null;
  mentions?: Mention[];
  attachments?: File[];
}

export type ContentKind = { kind: 'plain' } | { kind: 'wish'; wishId: string };

export function kindOf({ wishId }: KindFields): ContentKind {
  return wishId ? { kind: 'wish', wishId } : { kind: 'plain' };
}

/** Those fields alone, as a send or a forward takes them. */
export function kindFieldsOf({ wishId }: KindFields): KindFields & {
  wishId: string | null;
} {
  return { wishId: wishId ?? null };
}

/** Laid over a message, it leaves nothing of what was said. */
export const NO_CONTENT = {
  text: null,
  mentions: undefined,
  attachments: [],
  reactions: [],
  quotedMessageId: null,
  wishId: null,
} satisfies Partial<Message>;

/** Why this cannot be a message. Only plain content with no files needs text. */
export function contentProblem(content: Content): ErrorCode | null {
  const text = content.text ?? '';
  if (!fitsIn(text, LIMITS.messageText)) return 'message_too_long';
  const bare = kindOf(content).kind === 'plain' && !content.attachments?.length;
  return bare && isBlank(text) ? 'empty_message' : null;
}
