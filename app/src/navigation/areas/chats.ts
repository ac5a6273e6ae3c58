import type { Entries } from '../entry';

export const chatsScreens: Entries = {};
