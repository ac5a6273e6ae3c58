import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { Avatar } from '../ui/Avatar';

export function ChatAvatar({
  chat,
  ...look
}: {
  chat: Chat;
  size: number;
  ringed?: boolean;
}): ReactElement {
  const { title, avatarUrl } = useChatIdentity(chat);
  return <Avatar name={title} url={avatarUrl} {...look} />;
}
