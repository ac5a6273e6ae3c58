import { words } from './words';

export const conversation = words({}, {});
