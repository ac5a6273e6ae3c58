import { chatsScreens } from './areas/chats';
import { circleScreens } from './areas/circle';
import { conversationScreens } from './areas/conversation';
import { mediaScreens } from './areas/media';
import { personalScreens } from './areas/personal';
import { settingsScreens } from './areas/settings';
import type { StackRoutes, TabName } from '../types/routes';
import type { Entries, Entry } from './entry';

/** Every screen of a signed-in user. */
export const screens: Entries = {
  ...chatsScreens,
  ...conversationScreens,
  ...mediaScreens,
  ...circleScreens,
  ...personalScreens,
  ...settingsScreens,
};

const TAB_ORDER: string[] = ['Chats', 'Wishes', 'Goals', 'Circle', 'Wallet'];

const all = Object.entries(screens);

export const tabs = TAB_ORDER.flatMap(tab =>
  all.filter(([name]) => name === tab),
) as [TabName, Entry][];

export const stacked = all.filter(([name]) => !TAB_ORDER.includes(name)) as [
  keyof StackRoutes,
  Entry,
][];
