import { type Entries, later } from '../entry';

export const settingsScreens: Entries = {
  Settings: {
    component: later(
      'SettingsScreen',
      () => import('../../screens/settings/SettingsScreen'),
    ),
    path: 'settings',
  },
  EditProfile: {
    component: later(
      'EditProfileScreen',
      () => import('../../screens/settings/EditProfileScreen'),
    ),
    path: 'settings/profile',
  },
  Reach: {
    component: later(
      'ReachScreen',
      () => import('../../screens/settings/ReachScreen'),
    ),
    path: 'settings/notifications',
  },
  Blocked: {
    component: later(
      'BlockedScreen',
      () => import('../../screens/settings/BlockedScreen'),
    ),
    path: 'settings/blocked',
  },
  LinkDevice: {
    component: later(
      'LinkDeviceScreen',
      () => import('../../screens/settings/LinkDeviceScreen'),
    ),
    path: 'settings/link',
  },
  ChangeNumber: {
    component: later(
      'ChangeNumberScreen',
      () => import('../../screens/settings/ChangeNumberScreen'),
    ),
    path: 'settings/number',
  },
  Sessions: {
    component: later(
      'SessionsScreen',
      () => import('../../screens/settings/SessionsScreen'),
    ),
    path: 'settings/devices',
  },
};
