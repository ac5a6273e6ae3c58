import { words } from './words';

export const groups = words({}, {});
