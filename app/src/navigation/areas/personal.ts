import type { Entries } from '../entry';

export const personalScreens: Entries = {};
