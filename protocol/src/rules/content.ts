// What a message says, as one value. Code that only passes content on asks this
// file, and names no kind.
import type { Mention, Message } from '../api/messages';
import type { NewPoll, Poll } from '../api/polls';
import type { ErrorCode } from '../errors';
import { fitsIn, isBlank } from '../fields';
import { LIMITS } from '../limits';
import { pollText, withoutVotes } from './polls';

/** The fields that give content its kind, as sends and messages carry them. */
export interface KindFields {
  wishId?: string | null;
  poll?: NewPoll | Poll | null;
}

/** A send, a message, or anything on its way from one to the other. */
export interface Content<File = unknown> extends KindFields {
  text?: string | null;
  mentions?: Mention[];
  attachments?: File[];
}

export type ContentKind =
  | { kind: 'plain' }
  | { kind: 'wish'; wishId: string }
  | { kind: 'poll'; poll: NewPoll | Poll };

export function kindOf({ wishId, poll }: KindFields): ContentKind {
  if (poll) return { kind: 'poll', poll };
  return wishId ? { kind: 'wish', wishId } : { kind: 'plain' };
}

/** Those fields alone, as a send or a forward takes them. */
export const kindFieldsOf = ({
  wishId,
  poll,
}: KindFields): { wishId: string | null; poll?: NewPoll } => ({
  wishId: wishId ?? null,
  ...(poll && { poll: withoutVotes(poll) }),
});

/** Whether its sender typed its text. Any other stands in for the content, and is not sent, edited or drawn. */
export const hasOwnText = ({ poll }: KindFields): boolean => !poll;

/** What the sender typed, of a message that may be stored. */
export const ownTextOf = (content: Content): string | null =>
  hasOwnText(content) ? (content.text ?? null) : null;

/** The text that is stored with this content. */
export const textOf = ({ text, poll }: Content): string | null =>
  poll ? pollText(poll) : (text ?? null);

/** Laid over a message, it leaves nothing of what was said. */
export const NO_CONTENT = {
  text: null,
  mentions: undefined,
  attachments: [],
  reactions: [],
  quotedMessageId: null,
  wishId: null,
  kind: undefined,
  poll: undefined,
  pinned: undefined,
} satisfies Partial<Message>;

/** Why this cannot be a message. Only plain content with no files needs text. */
export function contentProblem(content: Content): ErrorCode | null {
  const text = content.text ?? '';
  if (!fitsIn(text, LIMITS.messageText)) return 'message_too_long';
  if (
    content.poll &&
    (content.wishId || content.attachments?.length || !isBlank(text))
  ) {
    return 'poll_not_alone';
  }
  const bare = kindOf(content).kind === 'plain' && !content.attachments?.length;
  return bare && isBlank(text) ? 'empty_message' : null;
}
