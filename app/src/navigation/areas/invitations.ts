import { type Entries, later } from '../entry';

export const invitationScreens: Entries = {
  Invitation: {
    component: later(
      'InvitationScreen',
      () => import('../../screens/invitations/InvitationScreen'),
    ),
    path: 'invitation',
  },
  Invitations: {
    component: later(
      'InvitationsScreen',
      () => import('../../screens/invitations/InvitationsScreen'),
    ),
    path: 'settings/invitations',
  },
  Host: {
    component: later(
      'HostScreen',
      () => import('../../screens/host/HostScreen'),
    ),
    path: 'settings/host',
  },
  Residents: {
    component: later(
      'ResidentsScreen',
      () => import('../../screens/host/ResidentsScreen'),
    ),
    path: 'settings/host/people',
  },
};
