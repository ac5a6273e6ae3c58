import { accountRoutes } from './accounts';
import { cardRoutes } from './cards';
import { chatRoutes } from './chats';
import { circleRoutes } from './circle';
import { connectionRoutes } from './connections';
import { emailRoutes } from './email';
import { deviceLinkRoutes } from './deviceLinks';
import { goalRoutes } from './goals';
import { groupRoutes } from './groups';
import { historyRoutes } from './history';
import { hostRoutes } from './host';
import { invitationRoutes } from './invitations';
import { mediaRoutes } from './media';
import { messageChangeRoutes } from './messageChanges';
import { newsRoutes } from './news';
import { sealingRoutes } from './sealing';
import { searchRoutes } from './search';
import { wishRoutes } from './wishes';

/** Every HTTP call, by name. */
export const routes = {
  ...accountRoutes,
  ...emailRoutes,
  ...deviceLinkRoutes,
  ...circleRoutes,
  ...chatRoutes,
  ...groupRoutes,
  ...connectionRoutes,
  ...historyRoutes,
  ...messageChangeRoutes,
  ...searchRoutes,
  ...mediaRoutes,
  ...sealingRoutes,
  ...wishRoutes,
  ...goalRoutes,
  ...cardRoutes,
  ...hostRoutes,
  ...invitationRoutes,
  ...newsRoutes,
} as const;

export type RouteName = keyof typeof routes;
