import type { Message } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import { toast } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { forwardMessage } from '../../redux/features/outbox/outboxThunks';
import { ChatPickerSheet } from './ChatPickerSheet';

/** Forwards messages as they were when they were chosen: an edit since then is hidden behind this sheet. */
export function ForwardSheet({
  messages,
  onSent,
  onClose,
}: {
  messages: Message[];
  onSent?(): void;
  onClose(): void;
}): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const [seen] = useState(messages);
  const first = useMessageWording(seen[0]);
  return (
    <ChatPickerSheet
      title={t('conversation.menu.forward')}
      excerpt={
        seen.length > 1
          ? t('tidying.select.messages', { count: seen.length })
          : first
      }
      sealed={seen.some(one => one.seal)}
      onClose={onClose}
      onSend={async chatIds => {
        await Promise.all(
          seen.map(one => dispatch(forwardMessage(one, chatIds))),
        );
        onSent?.();
        toast(t('conversation.forwardedTo', { count: chatIds.length }));
      }}
    />
  );
}
