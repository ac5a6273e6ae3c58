import { words } from './words';

export const settings = words({}, {});
