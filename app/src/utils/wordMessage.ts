import {
  type Attachment,
  isOfUnknownKind,
  type KindFields,
  kindOf,
  type Message,
  type Notice,
  timerLength,
} from '@kith/protocol';
import type { TFunction } from 'i18next';
import { notices } from '../i18n/notices';
import { withoutMarkers } from './conversation/textSpans';

/** A stored message, or one that waits in the outbox. */
export type Wordable = Pick<Message, 'text'> &
  KindFields &
  Partial<
    Pick<Message, 'kind' | 'senderId' | 'notice' | 'deleted' | 'seal'>
  > & {
    attachments: Pick<Attachment, 'kind' | 'fileName'>[];
  };

interface Voice {
  t: TFunction;
  myId: string | null;
  nameOf(userId: string): string;
  /** The wish's title, or what stands in for it, as this viewer may see it. */
  wishText?: string | null;
}

const NAMED = 3;

/** Spanish has "Ana e Inés", but "Ana y Hierro". */
const SOUNDS_LIKE_I = /^h?[ií](?![aeou])/i;

export const MARKS = {
  photo: '📷',
  video: '🎥',
  file: '📎',
  voice: '🎤',
  wish: '🎁',
  poll: '📊',
};

export interface Wording {
  /** What the message carries besides words. */
  mark?: keyof typeof MARKS;
  text: string;
}

/** "Ana, Ben and Cy", or "Ana, Ben, Cy and 4 more". `total` may count people left unnamed. */
export function listNames(
  t: TFunction,
  names: string[],
  total = names.length,
): string {
  const shown = names.slice(0, NAMED);
  const count = total - shown.length;
  if (count > 0) {
    return t('chats.names.more', { names: shown.join(', '), count });
  }
  const last = shown.pop() ?? '';
  if (shown.length === 0) return last;
  const and = SOUNDS_LIKE_I.test(last) ? 'andBeforeI' : 'and';
  return t(`chats.names.${and}`, { names: shown.join(', '), last });
}

export function wordTimer(t: TFunction, seconds: number): string {
  const { unit, count } = timerLength(seconds);
  return t(`tidying.timer.${unit}`, { count });
}

function wordNotice(
  { kind, userIds = [], title, seconds }: Notice,
  senderId: string,
  { t, myId, nameOf }: Voice,
): string {
  const others = userIds.filter(id => id !== myId).map(nameOf);
  const aboutMe = others.length < userIds.length;
  const names = listNames(t, others);
  const timer = seconds && wordTimer(t, seconds);
  const values = { actor: nameOf(senderId), names, title, timer };
  const whose = senderId === myId ? 'own' : 'other';
  if (kind === 'demoted' && userIds.includes(senderId)) {
    return t(`notices.${whose}.steppedDown`, values);
  }
  if (aboutMe && whose === 'other') {
    if (kind === 'added' && names) return t('notices.toMe.addedWith', values);
    if (kind in notices.en.toMe) {
      return t(`notices.toMe.${kind as 'added'}`, values);
    }
  }
  return t(`notices.${whose}.${kind}`, values);
}

/** What Kith says in place of a message that has no words to show. */
function wordStandIn(message: Wordable, voice: Voice): string | undefined {
  const { t } = voice;
  const { notice, senderId, deleted } = message;
  if (deleted) {
    return t(
      deleted === 'account' ? 'common.deletedAccount' : 'chats.content.deleted',
    );
  }
  const problem = message.seal?.problem;
  if (problem) return t(`sealing.unopened.${problem}`);
  // What waits in the outbox has no sender yet, and a kind of the outbox's own.
  if (!senderId) return undefined;
  if (isOfUnknownKind(message)) return t('common.updateToSee');
  return notice ? wordNotice(notice, senderId, voice) : undefined;
}

/** A message's line, with its mark apart. */
export function wordingOf(message: Wordable, voice: Voice): Wording {
  const standIn = wordStandIn(message, voice);
  if (standIn) return { text: standIn };

  const { t } = voice;
  const text = withoutMarkers(message.text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  const content = kindOf(message);
  if (content.kind === 'poll') {
    return { mark: 'poll', text: content.poll.question };
  }
  if (content.kind === 'wish') {
    const title = voice.wishText ?? t('chats.content.wish');
    return { mark: 'wish', text: text || title };
  }
  const { attachments } = message;
  const [first] = attachments;
  if (!first) return { text };
  const count = attachments.length;
  const mixed = attachments.some(({ kind }) => kind !== first.kind);
  const mark = mixed ? 'file' : first.kind;
  const what =
    mark === 'file' && count === 1
      ? first.fileName
      : t(`chats.content.${mark}`, { count });
  return { mark, text: text || what };
}

export const lineOf = ({ mark, text }: Wording): string =>
  mark ? `${MARKS[mark]} ${text}` : text;

/** A message in one line, for a quote, a notice or a notification. */
export const wordMessage = (message: Wordable, voice: Voice): string =>
  lineOf(wordingOf(message, voice));
