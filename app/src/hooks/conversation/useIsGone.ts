import { useState } from 'react';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import { selectThread } from '../../redux/features/messages/messageSelectors';
import { useChat } from '../chats/useChat';
import { useAppSelector } from '../redux';

/** Whether a chat was lost while open, or the server does not know it. */
export function useIsGone(chatId: string): boolean {
  const chat = useChat(chatId);
  const [heldId, setHeldId] = useState(chat?.id);
  if (chat && heldId !== chatId) setHeldId(chatId);
  const refused = useAppSelector(
    state =>
      selectConnection(state) === 'online' &&
      selectThread(state, chatId).status === 'failed',
  );
  return !chat && (heldId === chatId || refused);
}
