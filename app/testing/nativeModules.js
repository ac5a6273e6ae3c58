// Stand-ins for native code. Each is built only when a test first imports it.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-quick-crypto', () => ({
  install: () => (globalThis.crypto = require('node:crypto').webcrypto),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => require('./fakeNotifee'));
jest.mock('react-native-background-fetch', () =>
  require('./fakeBackgroundFetch'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: () => null }));
jest.mock('react-native-contacts', () => ({
  getAllWithoutPhotos: jest.fn(async () => []),
}));
jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(props => require('react').createElement('FastImage', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
);
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../node_modules/@react-native-documents/picker/src/errors',
  ),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(() => ({ id: 'back' })),
  useCodeScanner: scanner => scanner,
}));
jest.mock('react-native-keychain', () => {
  const secrets = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => secrets.get(service) ?? false,
    setGenericPassword: async (_, password, { service }) =>
      secrets.set(service, { password }),
    resetGenericPassword: async ({ service }) => secrets.delete(service),
  };
});
