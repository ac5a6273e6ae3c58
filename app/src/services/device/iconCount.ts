import notifee from '@notifee/react-native';

/** For iOS. Android's launchers count an app's notifications instead. */
export const showIconCount = (count: number): Promise<void> =>
  notifee.setBadgeCount(count);
