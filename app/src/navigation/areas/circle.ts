import type { Entries } from '../entry';

export const circleScreens: Entries = {};
