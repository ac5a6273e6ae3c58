import { type Entries, lazyScreen } from '../entry';

export const circleScreens: Entries = {
  Circle: {
    component: lazyScreen(
      'CircleScreen',
      () => import('../../screens/circle/CircleScreen'),
    ),
    path: 'circle',
  },
  Connect: {
    component: lazyScreen(
      'ConnectScreen',
      () => import('../../screens/circle/ConnectScreen'),
    ),
    path: 'connect',
    tab: 'Circle',
  },
  Archived: {
    component: lazyScreen(
      'ArchivedScreen',
      () => import('../../screens/circle/ArchivedScreen'),
    ),
    path: 'circle/archived',
    tab: 'Circle',
  },
};
