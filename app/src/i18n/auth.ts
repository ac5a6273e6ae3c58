import { words } from './words';

export const auth = words({}, {});
