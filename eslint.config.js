import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const FEATURE_DIRECTORIES = [
  'backup',
  'cruises',
  'favourites',
  'home',
  'map',
  'onboarding',
  'pois',
  'quests',
  'routeTracking',
  'settings',
  'trails',
  'weather',
].map((name) => `./src/${name}`);

const LAYER_DIRECTORIES = ['./src/content', './src/media'];

const ADAPTER_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@rnmapbox/maps',
  'expo-asset',
  'expo-audio',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-sharing',
  'expo-speech',
  'expo-sqlite',
  'react-native-pager-view',
];

const IMPORT_ZONES = [
  { target: './src', from: ['./dev', './tests', './scripts', './e2e'] },
  {
    target: ['./src/app', './src/shared', ...LAYER_DIRECTORIES, ...FEATURE_DIRECTORIES],
    from: './src/adapters',
  },
  {
    target: ['./src/shared', './src/adapters', ...LAYER_DIRECTORIES],
    from: ['./src/app', ...FEATURE_DIRECTORIES],
  },
  { target: ['./src/shared', './src/adapters'], from: LAYER_DIRECTORIES },
  { target: FEATURE_DIRECTORIES, from: './src/app' },
  {
    target: FEATURE_DIRECTORIES,
    from: './src/*/*Screen.js',
    message: 'Navigate to a screen by its route name.',
  },
];

const TEST_FILES = ['**/*.test.js', 'tests/**', 'e2e/**'];

export default defineConfig([
  globalIgnores(['content/dist', 'output', '.cache', '**/.expo', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      complexity: ['error', 10],
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Metro, Jest and Node report missing packages and exports; these rules parse node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '/content/dist/'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', '__DEV__', 'fetch'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^es-toolkit(.[a-z]+)?$/]',
          message: 'Metro does not tree-shake: import one function, as in es-toolkit/array/chunk.',
        },
        {
          selector:
            ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/])) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=Literal])',
          message: 'React Native reports an error for a string outside Text; a browser hides it.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', ...ADAPTER_ONLY_PACKAGES] },
  },
  {
    files: ['*.js', '**/*.cjs', 'scripts/**', 'dev/server/**', 'content/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['scripts/**', 'dev/server/**', 'e2e/**'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['**/*.test.js', 'tests/**'],
    ...jestPlugin.configs['flat/recommended'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
    },
  },
]);
