import { type Entries, lazyScreen } from '../entry';

export const settingsScreens: Entries = {
  Settings: {
    component: lazyScreen(
      'SettingsScreen',
      () => import('../../screens/settings/SettingsScreen'),
    ),
    path: 'settings',
  },
  EditProfile: {
    component: lazyScreen(
      'EditProfileScreen',
      () => import('../../screens/settings/EditProfileScreen'),
    ),
    path: 'settings/profile',
  },
  Reach: {
    component: lazyScreen(
      'ReachScreen',
      () => import('../../screens/settings/ReachScreen'),
    ),
    path: 'settings/notifications',
  },
  Blocked: {
    component: lazyScreen(
      'BlockedScreen',
      () => import('../../screens/settings/BlockedScreen'),
    ),
    path: 'settings/blocked',
  },
  LinkDevice: {
    component: lazyScreen(
      'LinkDeviceScreen',
      () => import('../../screens/settings/LinkDeviceScreen'),
    ),
    path: 'settings/link',
  },
  ChangeNumber: {
    component: lazyScreen(
      'ChangeNumberScreen',
      () => import('../../screens/settings/ChangeNumberScreen'),
    ),
    path: 'settings/number',
  },
  SealedChats: {
    component: lazyScreen(
      'SealedChatsScreen',
      () => import('../../screens/sealing/SealedChatsScreen'),
    ),
    path: 'settings/sealed',
  },
  RecoveryCode: {
    component: lazyScreen(
      'RecoveryCodeScreen',
      () => import('../../screens/sealing/RecoveryCodeScreen'),
    ),
    path: 'settings/recovery',
  },
  Unlock: {
    component: lazyScreen(
      'UnlockScreen',
      () => import('../../screens/sealing/UnlockScreen'),
    ),
    path: 'settings/unlock',
  },
  Verify: {
    component: lazyScreen(
      'VerifyScreen',
      () => import('../../screens/sealing/VerifyScreen'),
    ),
    path: 'verify/:userId',
  },
  Sessions: {
    component: lazyScreen(
      'SessionsScreen',
      () => import('../../screens/settings/SessionsScreen'),
    ),
    path: 'settings/devices',
  },
};
