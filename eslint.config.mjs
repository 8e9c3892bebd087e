import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** Each layer of the app imports only from the layers after it. */
const APP_LAYERS = [
  ['App.tsx'],
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['store'],
  ['api'],
  ['platform'],
  ['utils', 'locales', 'constants'],
  ['domain/src'],
];
const APP_SOURCES = APP_LAYERS.flat();
const TOOLING = ['dev', 'test', 'bench', 'server/test'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1).flat() })),
  { target: ['index.ts', ...APP_SOURCES], from: ['server', ...TOOLING] },
  { target: 'server/src', from: [...APP_LAYERS.slice(0, -1).flat(), ...TOOLING] },
  {
    target: APP_SOURCES.filter((source) => source !== 'platform'),
    from: 'platform/device',
    message: 'Only an entry point may choose the platform.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'expo-env.d.ts',
    'server/src/db/schema.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@tonkla/**', group: 'external' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@hugeicons/core-free-icons', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import by path: Metro would bundle the whole index.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: ['**/*.ts'], ignores: TEST_FILES, rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' } },
  {
    files: ['{app,components,hooks,constants,utils}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Take colours from the theme.' },
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native allows text only in <Text>.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
]);
