import { words } from './words';

export const media = words({}, {});
