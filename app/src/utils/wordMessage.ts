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

const MARKS = {
  photo: '📷',
  video: '🎥',
  file: '📎',
  voice: '🎤',
  wish: '🎁',
  poll: '📊',
};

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
  return shown.length > 0
    ? t('chats.names.and', { names: shown.join(', '), last })
    : last;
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
  const names = listNames(
    t,
    aboutMe ? [t('chats.names.you'), ...others] : others,
  );
  const timer = seconds && wordTimer(t, seconds);
  const values = { actor: nameOf(senderId), names, title, timer };
  if (kind === 'demoted' && userIds.includes(senderId)) {
    return t(
      aboutMe ? 'chats.ownNotice.steppedDown' : 'chats.steppedDown',
      values,
    );
  }
  if (senderId === myId) return t(`chats.ownNotice.${kind}`, values);
  const onlyMe = aboutMe && others.length === 0;
  return onlyMe &&
    (kind === 'added' || kind === 'promoted' || kind === 'demoted')
    ? t(`chats.noticeToMe.${kind}`, values)
    : t(`chats.notice.${kind}`, values);
}

/** A message in one line, for a preview, a quote, a notice or a notification. */
export function wordMessage(message: Wordable, voice: Voice): string {
  const { t } = voice;
  const { notice, senderId, deleted, attachments } = message;
  if (deleted) {
    return t(
      deleted === 'account' ? 'common.deletedAccount' : 'chats.content.deleted',
    );
  }
  const problem = message.seal?.problem;
  if (problem) return t(`sealing.unopened.${problem}`);
  // What waits in the outbox has no sender yet, and a kind of the outbox's own.
  if (senderId && isOfUnknownKind(message)) return t('common.updateToSee');
  if (notice && senderId) return wordNotice(notice, senderId, voice);

  const text = withoutMarkers(message.text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  const content = kindOf(message);
  if (content.kind === 'poll') return `${MARKS.poll} ${content.poll.question}`;
  if (content.kind === 'wish') {
    return `${MARKS.wish} ${text || (voice.wishText ?? t('chats.content.wish'))}`;
  }
  const [first] = attachments;
  if (!first) return text;
  const count = attachments.length;
  const mixed = attachments.some(({ kind }) => kind !== first.kind);
  const kind = mixed ? 'file' : first.kind;
  const what =
    kind === 'file' && count === 1
      ? first.fileName
      : t(`chats.content.${kind}`, { count });
  return `${MARKS[kind]} ${text || what}`;
}
