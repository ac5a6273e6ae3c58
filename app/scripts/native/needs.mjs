/**
 * What each native library needs from the projects, by its install guide and
 * source. A library that is linked but not listed here fails the checks.
 */
export const NEEDS = {
  '@d11/react-native-fast-image': { android: ['INTERNET'] },
  '@dr.pogodin/react-native-fs': {},
  '@notifee/react-native': {
    android: [
      'POST_NOTIFICATIONS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_REMOTE_MESSAGING',
    ],
    handlers: ['Notifications'],
  },
  '@react-native-camera-roll/camera-roll': { ios: ['PhotoLibraryAdd'] },
  '@react-native-clipboard/clipboard': {},
  '@react-native-community/netinfo': {
    android: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'],
    ios: ['LocalNetwork'],
  },
  '@react-native-documents/picker': {},
  '@react-native-documents/viewer': {},
  '@sayem314/react-native-keep-awake': {},
  '@sentry/react-native': {},
  'react-native-background-fetch': {
    android: ['RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
  },
  'react-native-bootsplash': {},
  'react-native-compressor': {},
  'react-native-contacts': {
    android: ['READ_CONTACTS'],
    ios: ['Contacts'],
    handlers: ['Contacts'],
  },
  'react-native-create-thumbnail': {},
  'react-native-date-picker': {},
  'react-native-device-info': {},
  'react-native-edge-to-edge': {},
  'react-native-gesture-handler': {},
  'react-native-get-random-values': {},
  'react-native-haptic-feedback': { android: ['VIBRATE'] },
  'react-native-image-picker': {
    ios: ['PhotoLibrary', 'Camera', 'Microphone'],
  },
  'react-native-keyboard-controller': {},
  'react-native-keychain': {},
  'react-native-mmkv': {},
  'react-native-nitro-modules': {},
  'react-native-nitro-sound': {
    android: ['RECORD_AUDIO'],
    ios: ['Microphone'],
    handlers: ['Microphone'],
  },
  'react-native-permissions': {},
  'react-native-quick-base64': {},
  'react-native-quick-crypto': {},
  'react-native-reanimated': {},
  'react-native-safe-area-context': {},
  'react-native-screens': {},
  'react-native-share': { ios: ['PhotoLibraryAdd'] },
  'react-native-svg': {},
  'react-native-video': {},
  'react-native-vision-camera': {
    android: ['CAMERA'],
    ios: ['Camera'],
    handlers: ['Camera'],
  },
  'react-native-worklets': {},
};

/** Everything of one kind that the libraries need, sorted. */
export const needed = kind =>
  [...new Set(Object.values(NEEDS).flatMap(needs => needs[kind] ?? []))].sort();
