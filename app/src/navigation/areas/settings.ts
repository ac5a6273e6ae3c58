import type { Entries } from '../entry';

export const settingsScreens: Entries = {};
