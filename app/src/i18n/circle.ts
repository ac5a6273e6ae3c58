import { words } from './words';

export const circle = words({}, {});
