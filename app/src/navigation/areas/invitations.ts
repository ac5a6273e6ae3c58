import { type Entries, lazyScreen } from '../entry';

export const invitationScreens: Entries = {
  Invitation: {
    component: lazyScreen(
      'InvitationScreen',
      () => import('../../screens/invitations/InvitationScreen'),
    ),
    path: 'invitation',
  },
  Invitations: {
    component: lazyScreen(
      'InvitationsScreen',
      () => import('../../screens/invitations/InvitationsScreen'),
    ),
    path: 'settings/invitations',
  },
  Host: {
    component: lazyScreen(
      'HostScreen',
      () => import('../../screens/host/HostScreen'),
    ),
    path: 'settings/host',
  },
  Residents: {
    component: lazyScreen(
      'ResidentsScreen',
      () => import('../../screens/host/ResidentsScreen'),
    ),
    path: 'settings/host/people',
  },
};
