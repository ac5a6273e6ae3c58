import { words } from './words';

export const chats = words({}, {});
