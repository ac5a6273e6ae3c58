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
  SealedChats: {
    component: later(
      'SealedChatsScreen',
      () => import('../../screens/sealing/SealedChatsScreen'),
    ),
    path: 'settings/sealed',
  },
  RecoveryCode: {
    component: later(
      'RecoveryCodeScreen',
      () => import('../../screens/sealing/RecoveryCodeScreen'),
    ),
    path: 'settings/recovery',
  },
  Unlock: {
    component: later(
      'UnlockScreen',
      () => import('../../screens/sealing/UnlockScreen'),
    ),
    path: 'settings/unlock',
  },
  Verify: {
    component: later(
      'VerifyScreen',
      () => import('../../screens/sealing/VerifyScreen'),
    ),
    path: 'verify/:userId',
  },
  Sessions: {
    component: later(
      'SessionsScreen',
      () => import('../../screens/settings/SessionsScreen'),
    ),
    path: 'settings/devices',
  },
};
