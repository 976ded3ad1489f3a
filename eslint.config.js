const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DEVICE_ONLY_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-documents/picker',
    'expo-application',
    'expo-file-system',
    'expo-haptics',
    'expo-localization',
    'expo-splash-screen',
    'react-native-date-picker',
    'react-native-image-picker',
    'react-native-nitro-sqlite',
    'react-native-share',
    'react-native-sound',
    'react-native-zip-archive',
    '**/modules/store-billing',
  ],
  message: 'Only src/platform/native/ imports a device-only library.',
};

const REACT_LIBRARIES = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*', 'expo', 'expo-*'],
  message: 'The domain, database and service layers do not import React.',
};

const UI_LAYERS = ['screens', 'navigation', 'components'];

/** The directories under src/ that each layer must not import. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'theme', 'hooks', 'services', 'database', 'platform'],
  database: [...UI_LAYERS, 'theme', 'hooks', 'services'],
  platform: [...UI_LAYERS, 'theme', 'hooks', 'services', 'database'],
  services: [...UI_LAYERS, 'theme', 'hooks'],
  hooks: ['screens', 'components', 'database'],
  components: ['screens', 'database'],
  screens: ['database'],
};

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{src,dev,modules,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './__tests__', './e2e', './bench'] },
            { target: './src/!(platform)/**', from: './src/platform/native' },
            { target: './src/*.tsx', from: './src/platform/native' },
            ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
              target: `./src/${layer}`,
              from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Preview-specific code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_ONLY_LIBRARIES] }] },
  },
  {
    files: ['src/{domain,database,services}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_ONLY_LIBRARIES, REACT_LIBRARIES] }],
    },
  },
  {
    files: ['src/{screens,components}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/services/**'],
              allowTypeImports: true,
              message: 'Screens and components reach services through hooks.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
