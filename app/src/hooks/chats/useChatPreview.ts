import { type Chat, type Tick, tickOf } from '@kith/protocol';
import { useTranslate } from '../../context/LanguageContext';
import { selectDraft } from '../../redux/features/drafts/draftsSlice';
import type { ShownMessage } from '../../redux/features/messages/shown';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { selectTypists } from '../../redux/features/typing/typingSlice';
import {
  listNames,
  type Wordable,
  type Wording,
} from '../../utils/wordMessage';
import { useAppSelector } from '../redux';
import { useWording } from './useMessageWording';
import { useNames } from '../circle/useShownName';

export type SendStatus = Tick | 'queued' | 'failed';

interface Preview extends Wording {
  kind: 'typing' | 'draft' | 'message';
  /** For the user's own message. */
  status?: SendStatus;
}

export const wordableOf = (send: PendingSend): Wordable => ({
  ...send,
  attachments: [...send.attachments, ...send.forwardedAttachments],
});

/** A chat's second line: who is typing, else what is unsent, else the latest message. */
export function useChatPreview(chat: Chat): Preview {
  const t = useTranslate();
  const { id } = chat;
  const last: ShownMessage | null = chat.lastMessage;
  const myId = useAppSelector(selectUserId);
  const typists = useAppSelector(state => selectTypists(state, id));
  const draft = useAppSelector(state => {
    const held = selectDraft(state, id);
    return held?.voiceNote ? t('media.kinds.voice') : held?.text.trim();
  });
  const unsent = useAppSelector(state => {
    const sends = selectPendingSends(state, id);
    return sends.find(({ error }) => error) ?? sends.at(-1);
  });
  const group = chat.type === 'group';
  const nameOf = useNames(group && last ? [last.senderId, ...typists] : []);
  const wording = useWording(unsent ? wordableOf(unsent) : last);

  if (typists.length > 0) {
    const names = listNames(t, typists.map(nameOf));
    return {
      kind: 'typing',
      text: group
        ? t('chats.row.typingNamed', { names })
        : t('chats.row.typing'),
    };
  }
  if (draft && !unsent?.error) {
    return { kind: 'draft', text: draft };
  }

  const line = { ...wording, kind: 'message' } as const;
  if (unsent) return { ...line, status: unsent.error ? 'failed' : 'queued' };
  if (!last) return { ...line, text: t('chats.row.noMessages') };
  if (last.notice || last.deleted || last.folded) return line;
  if (last.senderId === myId) return { ...line, status: tickOf(last, chat) };
  if (!group) return line;
  const name = nameOf(last.senderId);
  return { ...line, text: t('chats.row.from', { name, text: line.text }) };
}
