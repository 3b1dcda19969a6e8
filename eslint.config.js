const reactNativeConfig = require('@react-native/eslint-config/flat');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');

/** Each directory of src/ may import only those before it, which rules out cycles. */
const LAYERS = [
  'types',
  'assets',
  'config',
  'locales',
  'styles',
  'utils',
  'services',
  'domain',
  'api',
  'context',
  'hooks',
  'offline',
  'preferences',
  'reminders',
  'account',
  'walks',
  'recording',
  'gpx',
  'prayer',
  'history',
  'community',
  'groups',
  'components',
  'screens',
  'navigation',
  'native',
];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: LAYERS.slice(0, index + 1).map(lowerLayer => `src/${lowerLayer}`),
  from: `src/${layer}`,
  except: layer === 'navigation' ? ['./types.ts'] : [],
  message: `Only the directories after ${layer} in LAYERS may import it.`,
}));

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'src/ must not depend on dev/.',
};

const NATIVE_IMPORTS = {
  group: [
    './native/**',
    '../**/native/**',
    '@mhpdev/react-native-speech',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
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
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx'] }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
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
