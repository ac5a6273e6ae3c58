import { words } from './words';

export const wishes = words({}, {});
