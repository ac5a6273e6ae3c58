import type { ReactElement } from 'react';
import {
  type ChatFace,
  useChatIdentity,
} from '../../hooks/chats/useChatIdentity';
import { Avatar } from '../ui/Avatar';

export function ChatAvatar({
  chat,
  ...look
}: {
  chat: ChatFace;
  size: number;
  ringed?: boolean;
}): ReactElement {
  const { title, avatarUrl } = useChatIdentity(chat);
  return <Avatar name={title} url={avatarUrl} {...look} />;
}
