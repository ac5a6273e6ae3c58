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
  const { title, avatarId, avatarUrl } = useChatIdentity(chat);
  return <Avatar id={avatarId} name={title} url={avatarUrl} {...look} />;
}
