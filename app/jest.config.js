const { availableParallelism } = require('node:os');
const path = require('node:path');

const packages = path.resolve(__dirname, '../node_modules');

// Packages that ship ES modules or JSX, and nothing else that Node lacks.
const MODULES = [
  '@bwip-js',
  '@exodus/bytes',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  '@shopify/flash-list',
  'country-to-currency',
  'hpke',
  'immer',
  'react-native-screens',
  'react-native-svg',
  'react-redux',
  'uuid',
].join('|');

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
  transform: {
    [`node_modules/(${MODULES}).*\\.m?js$`]: '<rootDir>/testing/toCommonJs.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(@[^/]+/)?react-native|@react-native|${MODULES})`,
  ],
});

module.exports = {
  // Every test runs as iOS. Those named *.phones.test.* run as Android too.
  projects: [
    phone('ios', ['**/*.test.ts?(x)']),
    phone('android', ['**/*.phones.test.ts?(x)']),
  ],
  testTimeout: 180_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
  watchman: false,
};
