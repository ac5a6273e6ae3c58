const path = require('node:path');

const packages = path.resolve(__dirname, '../node_modules');

// Packages that ship only ES modules, JSX or Flow to React Native.
const UNCOMPILED = [
  '(@[^/]+/)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@reduxjs',
  'country-to-currency',
  'immer',
  'react-redux',
  '@bwip-js',
  'uuid',
  'hpke',
  '@scure',
];

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: 'react-native',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  testMatch,
  setupFiles: ['<rootDir>/testing/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/cleanUp.js'],
  moduleNameMapper: {
    // As Metro does. The compiled copy hides its callbacks from the worklets plugin.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${packages}/react-native-gesture-handler/src/components/$1`,
    // It offers only ES modules.
    '^@bwip-js/generic$': `${packages}/@bwip-js/generic/dist/bwip-js-gen.mjs`,
    '^mediabunny$': `${packages}/mediabunny/dist/bundles/mediabunny.cjs`,
    '^lucide-react-native/icons/(.*)$': `${packages}/lucide-react-native/dist/cjs/icons/$1.js`,
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  // Every test runs as iOS. Those named *.phones.test.* run as Android too.
  projects: [
    phone('ios', ['**/*.test.ts?(x)']),
    phone('android', ['**/*.phones.test.ts?(x)']),
  ],
  testTimeout: 60_000,
  watchman: false,
};
