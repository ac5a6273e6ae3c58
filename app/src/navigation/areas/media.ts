import { type Entries, later } from '../entry';

export const mediaScreens: Entries = {
  SharedMedia: {
    component: later(
      'SharedMediaScreen',
      () => import('../../screens/media/SharedMediaScreen'),
    ),
    path: 'chat/:chatId/shared',
  },
};
