// Date assertions must not depend on the machine's time zone.
process.env.TZ = 'Europe/Dublin';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@exodus/bytes',
  '@react-navigation',
  '@mhpdev',
  '@notifee',
  '@shopify/flash-list',
  'csv-parse',
  'd3-polygon',
  'saxen',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // The first render in a worker transforms React Native's lazily loaded modules.
  testTimeout: 300_000,
};
