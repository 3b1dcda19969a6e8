const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'src/ must not depend on dev/.',
};

const NATIVE_IMPORTS = {
  group: [
    './native/**',
    '../**/native/**',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-webview',
  ],
  message: 'Use the interface in src/services/; index.js passes the adapter.',
};

const ZOD_4_IMPORTS = {
  regex: '^(zod|@hookform/resolvers/zod)$',
  message:
    'Use zod/v3 and standardSchemaResolver: Metro would bundle every zod 4 locale.',
};

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'ios/',
      'playwright-report/',
      'server/',
      'src/api/generated/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_IMPORTS, ZOD_4_IMPORTS] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.toSorted.' },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: 'Hermes lacks Intl.RelativeTimeFormat.',
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
];
