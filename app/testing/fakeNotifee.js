// notifee's own mock and validation, with a tray and Android's service as its source has them.
const { AppState, Platform } = require('react-native');
const mock = require('@notifee/react-native/jest-mock');
const validate =
  require('@notifee/react-native/dist/validators/validateNotification').default;
const validateCategory =
  require('@notifee/react-native/dist/validators/validateIOSCategory').default;

/** The phone's side, which outlasts a run of the app. */
const system = (globalThis.notifeeSystem ??= {
  tray: new Map(),
  rung: [],
  categories: [],
  badge: 0,
  savesBattery: true,
  service: null,
});
const android = Platform.OS === 'android';
let serviceTask;

function startService(notification) {
  const away = AppState.currentState === 'background';
  if (away && system.savesBattery && Platform.Version >= 31) {
    throw new Error('ForegroundServiceStartNotAllowedException');
  }
  system.service ??= serviceTask(notification);
}

const notifee = Object.assign(mock.default, {
  displayNotification: jest.fn(async given => {
    const notification = validate(given);
    const { asForegroundService, onlyAlertOnce } = given.android;
    if (asForegroundService) return startService(notification);
    const rings = android
      ? !(onlyAlertOnce && system.tray.has(given.id))
      : given.ios.sound;
    if (rings) system.rung.push(given.body);
    system.tray.set(given.id, notification);
  }),
  getDisplayedNotifications: async () =>
    [...system.tray.values()].map(notification => ({ notification })),
  cancelNotification: async id => void system.tray.delete(id),
  cancelAllNotifications: async () => system.tray.clear(),
  setNotificationCategories: async categories => {
    if (!android) system.categories = categories.map(validateCategory);
  },
  setBadgeCount: async count => {
    if (!android) system.badge = count;
  },
  isBatteryOptimizationEnabled: async () => android && system.savesBattery,
  registerForegroundService: task => void (serviceTask = task),
  stopForegroundService: async () => void (system.service = null),
});

module.exports = { ...mock, __esModule: true, default: notifee };
