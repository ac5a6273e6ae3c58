import { type Entries, later } from '../entry';

export const circleScreens: Entries = {
  Circle: {
    component: later(
      'CircleScreen',
      () => import('../../screens/circle/CircleScreen'),
    ),
    path: 'circle',
  },
  Connect: {
    component: later(
      'ConnectScreen',
      () => import('../../screens/circle/ConnectScreen'),
    ),
    path: 'connect',
    tab: 'Circle',
  },
  Archived: {
    component: later(
      'ArchivedScreen',
      () => import('../../screens/circle/ArchivedScreen'),
    ),
    path: 'circle/archived',
    tab: 'Circle',
  },
};
