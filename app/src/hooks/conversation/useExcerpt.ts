import type { Attachment, Message } from '@kith/protocol';
import { useTranslate } from '../../context/LanguageContext';
import { useMessageWording } from '../chats/useMessageWording';
import { useNames } from '../circle/useShownName';
import { useQuoted } from '../useQuoted';
import { useThreadScope } from './useThreadScope';

/** More than two lines hold, and little enough to read aloud. */
const EXCERPT = /^.{0,200}/su;

interface Excerpt {
  message: Message | null | undefined;
  name: string;
  text: string;
  picture?: Attachment;
}

/** Who wrote a message and how it begins, or what stands in for that. */
export function useExcerpt(messageId: string): Excerpt {
  const t = useTranslate();
  const { myId, request } = useThreadScope();
  const message = useQuoted(messageId);
  const nameOf = useNames(message ? [message.senderId] : []);
  const wording = useMessageWording(message);
  if (!message) {
    const text = t(
      message === null ? 'conversation.unavailable' : 'common.loading',
    );
    return { message, name: '', text };
  }
  return {
    message,
    name:
      message.senderId === myId ? t('common.you') : nameOf(message.senderId),
    text: EXCERPT.exec(wording)![0],
    picture: request ? undefined : message.attachments[0],
  };
}
