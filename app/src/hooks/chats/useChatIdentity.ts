import type { Chat } from '@kith/protocol';
import { useShownName } from '../circle/useShownName';

export type ChatFace = Pick<
  Chat,
  'id' | 'peer' | 'request' | 'title' | 'photoUrl'
>;

/** The title and picture that a chat goes by. A request's picture is never fetched. */
export function useChatIdentity(chat: ChatFace | undefined): {
  title: string;
  /** Picks the avatar's colour: the other person's id, or the group's. */
  avatarId: string;
  avatarUrl: string | null;
} {
  const peerName = useShownName(chat?.peer?.id, chat?.peer);
  if (!chat) return { title: '', avatarId: '', avatarUrl: null };
  const { peer, request, title, photoUrl } = chat;
  return {
    title: peer ? peerName : (title ?? ''),
    avatarId: peer?.id ?? chat.id,
    avatarUrl: request ? null : (peer?.avatarUrl ?? photoUrl),
  };
}
