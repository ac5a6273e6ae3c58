import { words } from './words';

export const notifications = words({}, {});
