import { ChatsScreen } from '../../screens/chats/ChatsScreen';
import type { Entries } from '../entry';

export const chatsScreens: Entries = {
  Chats: { component: ChatsScreen, path: '' },
};
