import type { Message } from '@kith/protocol';
import { selectNamedContacts } from '../../redux/features/circle/circleSelectors';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { useMembers } from '../groups/useMembers';
import { useAppSelector } from '../redux';

/** Whom a search can be narrowed to: the user, those who wrote its results, then the chat's members or the Circle. */
export function useSenders(
  chatId: string | undefined,
  found: Message[],
): string[] {
  const myId = useAppSelector(selectUserId) ?? '';
  const contacts = useAppSelector(selectNamedContacts);
  const { members } = useMembers(chatId);
  const others = chatId
    ? members.map(({ id }) => id)
    : contacts.map(({ userId }) => userId);
  return [...new Set([myId, ...found.map(one => one.senderId), ...others])];
}
