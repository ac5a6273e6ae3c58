import type { Chat } from '@kith/protocol';
import { selectChat } from '../../redux/features/chats/chatSelectors';
import { useAppSelector } from '../redux';

export const useChat = (chatId: string | undefined): Chat | undefined =>
  useAppSelector(state => (chatId ? selectChat(state, chatId) : undefined));
