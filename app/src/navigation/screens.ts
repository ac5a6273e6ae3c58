import { chatsScreens } from './areas/chats';
import { circleScreens } from './areas/circle';
import { conversationScreens } from './areas/conversation';
import { mediaScreens } from './areas/media';
import { personalScreens } from './areas/personal';
import { settingsScreens } from './areas/settings';
import type { Entries } from './entry';

/** Every screen of a signed-in user. */
export const screens: Entries = { ...chatsScreens, ...conversationScreens, ...mediaScreens, ...circleScreens, ...personalScreens, ...settingsScreens };
