import type { Entries } from '../entry';

export const mediaScreens: Entries = {};
