import { words } from './words';

export const goals = words({}, {});
