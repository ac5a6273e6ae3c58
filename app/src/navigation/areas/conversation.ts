import type { Entries } from '../entry';

export const conversationScreens: Entries = {};
