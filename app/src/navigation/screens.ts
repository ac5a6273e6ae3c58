import { chatsScreens } from './areas/chats';
import { circleScreens } from './areas/circle';
import { conversationScreens } from './areas/conversation';
import { invitationScreens } from './areas/invitations';
import { personalScreens } from './areas/personal';
import { settingsScreens } from './areas/settings';
import { type StackRoutes, TAB_NAMES, type TabName } from '../types/routes';
import type { Entries, Entry } from './entry';

/** Every screen of a signed-in user. */
export const screens: Entries = {
  ...chatsScreens,
  ...conversationScreens,
  ...circleScreens,
  ...personalScreens,
  ...settingsScreens,
  ...invitationScreens,
};

const all = Object.entries(screens);

export const tabs = TAB_NAMES.flatMap(tab =>
  all.filter(([name]) => name === tab),
) as [TabName, Entry][];

export const stacked = all.filter(
  ([name]) => !TAB_NAMES.includes(name as TabName),
) as [keyof StackRoutes, Entry][];
