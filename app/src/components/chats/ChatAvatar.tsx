import type { ReactElement } from 'react';
import {
  type ChatFace,
  useChatIdentity,
} from '../../hooks/chats/useChatIdentity';
import { Avatar } from '../ui/Avatar';

export function ChatAvatar({
  chat,
  size,
}: {
  chat: ChatFace;
  size: number;
}): ReactElement {
  const { title, avatarId, avatarUrl } = useChatIdentity(chat);
  return <Avatar id={avatarId} name={title} url={avatarUrl} size={size} />;
}
