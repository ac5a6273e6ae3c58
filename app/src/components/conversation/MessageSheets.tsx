import type { Chat, Message } from '@kith/protocol';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { copyAndSay } from '../../hooks/chats/copyAndSay';
import { usePendingActions } from '../../hooks/conversation/usePendingActions';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectQuoted } from '../../redux/features/messages/messageSelectors';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { queueReaction } from '../../redux/features/outbox/outboxThunks';
import { ActionSheet } from '../ui/ActionSheet';
import { EmojiSheet } from './EmojiPickers';
import { ForwardSheet } from './ForwardSheet';
import { MessageMenu } from './MessageMenu';
import { ReactorsSheet, ReceiptsSheet } from './PeopleSheets';

export interface OpenSheet {
  kind: 'pending' | 'menu' | 'emoji' | 'forward' | 'receipts' | 'reactors';
  /** Of a message, or for `pending` of an outbox item. */
  id: string;
}

function PendingMenu({
  send,
  onClose,
}: {
  send: PendingSend;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = usePendingActions(send);
  const { text, error } = send;
  return (
    <ActionSheet
      title={t(error ? 'chats.status.failed' : 'chats.status.queued')}
      onClose={onClose}
      actions={[
        error && { title: t('common.retry'), icon: RotateCw, onPress: retry },
        text !== null && {
          title: t('common.copy'),
          icon: Copy,
          onPress: () => copyAndSay(text),
        },
        {
          title: t('common.discard'),
          icon: Trash,
          destructive: true,
          onPress: discard,
        },
      ]}
    />
  );
}

interface Props {
  chat: Chat;
  sheet: OpenSheet;
  onSheet(sheet: OpenSheet | null): void;
  onEdit(message: Message): void;
}

/** The one sheet that all bubbles share. It follows its message, and closes if that goes. */
export function MessageSheets({
  chat,
  sheet: { kind, id },
  onSheet,
  onEdit,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const send = useAppSelector(state =>
    selectPendingSends(state, chat.id).find(one => one.id === id),
  );
  const message = useAppSelector(state =>
    kind === 'pending' ? undefined : selectQuoted(state, id),
  );
  const gone =
    !send && (!message || (kind !== 'menu' && Boolean(message.deleted)));
  useEffect(() => {
    if (gone) onSheet(null);
  }, [gone, onSheet]);

  const onClose = (): void => onSheet(null);
  function onReact(emoji: string | null): void {
    onClose();
    dispatch(queueReaction(id, emoji)).catch(toastError);
  }

  if (send) return <PendingMenu send={send} onClose={onClose} />;
  if (!message) return null;
  const shared = { message, onClose, onReact };
  switch (kind) {
    case 'emoji':
      return <EmojiSheet {...shared} />;
    case 'reactors':
      return <ReactorsSheet {...shared} />;
    case 'receipts':
      return <ReceiptsSheet messageId={id} onClose={onClose} />;
    case 'forward':
      return <ForwardSheet message={message} onClose={onClose} />;
    default:
      return (
        <MessageMenu
          {...shared}
          chat={chat}
          onEdit={onEdit}
          onShow={next => onSheet({ kind: next, id })}
        />
      );
  }
}
