import { accountRoutes } from './accounts';
import { cardRoutes } from './cards';
import { chatRoutes } from './chats';
import { circleRoutes } from './circle';
import { connectionRoutes } from './connections';
import { goalRoutes } from './goals';
import { mediaRoutes } from './media';
import { messageRoutes } from './messages';
import { wishRoutes } from './wishes';

/** Every HTTP call, by name. */
export const routes = {
  ...accountRoutes,
  ...circleRoutes,
  ...chatRoutes,
  ...connectionRoutes,
  ...messageRoutes,
  ...mediaRoutes,
  ...wishRoutes,
  ...goalRoutes,
  ...cardRoutes,
} as const;

export type RouteName = keyof typeof routes;
