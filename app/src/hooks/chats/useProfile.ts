import type { Chat, Person } from '@kith/protocol';
import { selectDirectChatId } from '../../redux/features/chats/chatSelectors';
import { selectBlockedIds } from '../../redux/features/session/sessionSelectors';
import { formatPhone } from '../../utils/formatPhone';
import { useContacts } from '../circle/useContacts';
import { useShownName } from '../circle/useShownName';
import { useAppSelector } from '../redux';
import { usePerson } from '../usePerson';
import { useChat } from './useChat';

interface Profile {
  /** Undefined until known; null for someone whom the user may not see. */
  person: Person | null | undefined;
  name: string;
  /** Known only of people in the Circle. */
  phone: string | undefined;
  chat: Chat | undefined;
  blocked: boolean;
}

export function useProfile(userId: string): Profile {
  const chat = useChat(
    useAppSelector(state => selectDirectChatId(state, userId)),
  );
  const contact = useContacts().currentData?.find(one => one.userId === userId);
  const lookedUp = usePerson(userId);
  const person =
    chat?.peer ??
    lookedUp ??
    (contact ? { ...contact, id: userId, deleted: false } : lookedUp);
  return {
    person,
    name: useShownName(userId, person),
    phone: contact && formatPhone(contact.phone),
    chat,
    blocked: useAppSelector(state => selectBlockedIds(state).includes(userId)),
  };
}
