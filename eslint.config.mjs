import reactNative from '@react-native/eslint-config/flat';
import imports from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/__tests__/**', 'e2e/**'];

const NATIVE_LIBRARIES = {
  message: 'Only src/device may use this: reach it through Services.',
  group: [
    '**/device/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-fs',
    'react-native-geolocation-service',
    'react-native-localize',
    'react-native-maps',
    'react-native-notify-kit',
    'react-native-sqlite-storage',
  ],
};

const OUTSIDE_THE_APP = {
  message: 'The app must work with dev/, tools/ and bench/ deleted.',
  group: ['**/dev/*', '**/tools/*', '**/bench/*', '**/__tests__/*'],
};

// Node has these, so tests would pass and the phone would crash.
const MISSING_ON_HERMES = ['TextDecoder', 'structuredClone', 'WebAssembly', 'Buffer'].map(name => ({
  name,
  message: 'Hermes does not have it.',
}));

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
  name,
  message: 'Requests go through the Http service, where tests can see them.',
}));

export default defineConfig(
  { ignores: ['android', 'ios', 'vendor', 'coverage', 'packages', 'test-results', '**/dist'] },
  reactNative,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strictTypeChecked],
    plugins: { import: imports },
    settings: { ...imports.flatConfigs.typescript.settings, 'import/ignore': ['node_modules'] },
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      curly: 'error',
      'no-console': 'error',
      // `void` is how no-floating-promises wants a promise marked as left alone on purpose.
      'no-void': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NATIVE_LIBRARIES, OUTSIDE_THE_APP] }],
      'no-restricted-globals': ['error', ...MISSING_ON_HERMES, ...NETWORK],
    },
  },
  {
    files: ['src/device/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [OUTSIDE_THE_APP] }],
      'no-restricted-globals': ['error', ...MISSING_ON_HERMES],
    },
  },
  {
    // This wall is the proof that a plan cannot leave the phone.
    files: ['src/transit/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            OUTSIDE_THE_APP,
            {
              regex: '^(?!\\.|valibot$|flatqueue$|es-toolkit/)',
              message: 'transit/ is plain TypeScript.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './src/transit', from: './src', except: ['./transit'] }] },
      ],
    },
  },
  {
    files: ['src/{lib,wording}/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [{ target: './src', from: ['./src/components', './src/hooks', './src/screens'] }],
        },
      ],
    },
  },
  {
    // These loops index typed arrays by positions that the builder guarantees. Hermes has no JIT,
    // so a check on every read would cost riders real time.
    files: [
      'src/transit/{planner,search,timetable,walking}/**',
      'src/storage/package/**',
      'tools/{osm,package,streets}/**',
    ],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-bitwise': ['error', { allow: ['>>'] }],
    },
  },
  {
    files: TESTS,
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
);
