import type { Message } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import { toast } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { forwardMessage } from '../../redux/features/outbox/outboxThunks';
import { ChatPickerSheet } from './ChatPickerSheet';

/** Forwards the message as it was when it was chosen: an edit since then is hidden behind this sheet. */
export function ForwardSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const [seen] = useState(message);
  return (
    <ChatPickerSheet
      title={t('conversation.menu.forward')}
      excerpt={useMessageWording(seen)}
      onClose={onClose}
      onSend={async chatIds => {
        await dispatch(forwardMessage(seen, chatIds));
        toast(t('conversation.forwardedTo', { count: chatIds.length }));
      }}
    />
  );
}
