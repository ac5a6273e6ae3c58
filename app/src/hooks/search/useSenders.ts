import type { Message } from '@kith/protocol';
import { selectContactsById } from '../../redux/features/circle/circleSelectors';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { useMembers } from '../groups/useMembers';
import { useAppSelector } from '../redux';

/** Whom a search can be narrowed to: the user, those who wrote its results, then the chat's members or the Circle. */
export function useSenders(
  chatId: string | undefined,
  found: Message[],
): string[] {
  const myId = useAppSelector(selectUserId) ?? '';
  const contacts = useAppSelector(selectContactsById);
  const { members } = useMembers(chatId);
  const others = chatId ? members.map(({ id }) => id) : contacts.keys();
  return [...new Set([myId, ...found.map(one => one.senderId), ...others])];
}
