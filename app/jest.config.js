const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-intl',
  'intl-messageformat',
  '@formatjs',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  // Metro bundles this source. The CommonJS build hides its gesture callbacks from the worklets plugin.
  moduleNameMapper: {'^react-native-gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable'},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js', '<rootDir>/../test/seedPropertyTests.ts'],
  // The preset does not compile .mjs files, which d3 ships.
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`, '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/'],
  // The first test of a file compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
  // A worker grows with each screen test.
  workerIdleMemoryLimit: '1.5GB',
};
