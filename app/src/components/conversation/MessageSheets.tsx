import type { Chat, Message } from '@kith/protocol';
import { type ReactElement, useEffect } from 'react';
import type { BubblePlace } from '../../hooks/conversation/useThreadScope';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectQuoted } from '../../redux/features/messages/messageSelectors';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { queueReaction } from '../../redux/features/outbox/outboxThunks';
import { haptic } from '../../services/device/haptics';
import { VotersSheet } from '../polls/VotersSheet';
import { EmojiSheet } from './EmojiPickers';
import { ForwardSheet } from './ForwardSheet';
import { MessageMenu, PendingMenu } from './MessageMenu';
import { ReactorsSheet, ReceiptsSheet } from './PeopleSheets';

/** `id` is a message's, or for `pending` an outbox item's. */
export type OpenSheet = { id: string } & (
  | { kind: 'pending' | 'menu'; place: BubblePlace }
  | { kind: 'emoji' | 'forward' | 'receipts' | 'reactors' | 'voters' }
);

interface Props {
  chat: Chat;
  sheet: OpenSheet;
  onSheet(sheet: OpenSheet | null): void;
  onEdit(message: Message): void;
}

/** The one sheet that all bubbles share. It follows its message, and closes if that goes. */
export function MessageSheets({
  chat,
  sheet,
  onSheet,
  onEdit,
}: Props): ReactElement | null {
  const { kind, id } = sheet;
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
    haptic('act');
    dispatch(queueReaction(id, emoji)).catch(toastError);
  }

  if (send && sheet.kind === 'pending') {
    return <PendingMenu send={send} place={sheet.place} onClose={onClose} />;
  }
  if (!message) return null;
  const shared = { message, onClose, onReact };
  switch (sheet.kind) {
    case 'emoji':
      return <EmojiSheet {...shared} />;
    case 'reactors':
      return <ReactorsSheet {...shared} />;
    case 'voters':
      return <VotersSheet chat={chat} message={message} onClose={onClose} />;
    case 'receipts':
      return <ReceiptsSheet messageId={id} onClose={onClose} />;
    case 'forward':
      return <ForwardSheet messages={[message]} onClose={onClose} />;
    default:
      return (
        <MessageMenu
          {...shared}
          chat={chat}
          place={sheet.place}
          onEdit={onEdit}
          onShow={next => onSheet({ kind: next, id })}
        />
      );
  }
}
