import { words } from './words';

export const wallet = words({}, {});
