import type { Chat } from '@kith/protocol';
import type { ReactElement, ReactNode } from 'react';
import { useChat } from '../../hooks/chats/useChat';
import { useAppSelector } from '../../hooks/redux';
import { selectChatsLoaded } from '../../redux/features/chats/chatSelectors';
import { ChatGone } from '../chats/ChatGone';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  chatId: string;
  title: string;
  canvas?: boolean;
  children(chat: Chat): ReactNode;
}

/** A screen about a group, which the user can lose at any moment. */
export function GroupScreen({
  chatId,
  children,
  ...screen
}: Props): ReactElement {
  const chat = useChat(chatId);
  const loaded = useAppSelector(selectChatsLoaded);
  const missing = loaded ? <ChatGone /> : <Skeleton />;
  return (
    <Screen {...screen}>
      {chat?.type === 'group' ? children(chat) : missing}
    </Screen>
  );
}
