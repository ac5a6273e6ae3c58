import { foldText, mayPost } from '@kith/protocol';
import { useMemo } from 'react';
import { selectChatsByActivity } from '../../redux/features/chats/chatSelectors';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectBlockedIds } from '../../redux/features/session/sessionSelectors';
import { useContacts } from '../circle/useContacts';
import { useNameOf } from '../circle/useShownName';
import { useAppSelector } from '../redux';

/** A chat, or someone in the Circle with whom there is none yet. */
export interface Recipient {
  /** The person's for a direct chat, so that a choice outlasts the chat's creation. */
  id: string;
  chatId: string | null;
  name: string;
  avatarUrl: string | null;
  /** Of a group. */
  memberCount?: number;
}

interface Recipients {
  found: Recipient[];
  /** Starts the direct chats that are missing. */
  chatIdsOf(chosen: Recipient[]): Promise<string[]>;
}

/** All whom the user may write to: chats, latest first, then the rest of the Circle. */
export function useRecipients(search: string): Recipients {
  const chats = useAppSelector(selectChatsByActivity);
  const blockedIds = useAppSelector(selectBlockedIds);
  const contacts = useContacts().currentData;
  const nameOf = useNameOf();
  const [create] = groupsApi.useCreateChatMutation();

  const found = useMemo(() => {
    const peerIds = new Set(chats.map(chat => chat.peer?.id));
    const needle = foldText(search.trim());
    return [
      ...chats
        .filter(chat => !chat.request && !chat.peer?.deleted && mayPost(chat))
        .map(({ id, peer, title, photoUrl, memberCount }): Recipient =>
          peer
            ? {
                id: peer.id,
                chatId: id,
                name: nameOf(peer.id, peer),
                avatarUrl: peer.avatarUrl,
              }
            : {
                id,
                chatId: id,
                name: title ?? '',
                avatarUrl: photoUrl,
                memberCount,
              },
        ),
      ...(contacts ?? [])
        .filter(({ userId, archived }) => !archived && !peerIds.has(userId))
        .map(({ userId, name, avatarUrl }): Recipient => ({
          id: userId,
          chatId: null,
          name,
          avatarUrl,
        })),
    ].filter(
      ({ id, name }) =>
        !blockedIds.includes(id) && foldText(name).includes(needle),
    );
  }, [chats, contacts, blockedIds, nameOf, search]);

  const chatIdsOf = (chosen: Recipient[]): Promise<string[]> =>
    Promise.all(
      chosen.map(
        async ({ id: userId, chatId }) =>
          chatId ??
          (await create({ body: { type: 'direct', userId } }).unwrap()).id,
      ),
    );

  return { found, chatIdsOf };
}
