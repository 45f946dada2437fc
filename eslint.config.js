const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

/** A directory of `app/` imports only from the directories after it. */
const LAYERS = [
  'Routes',
  'Screens',
  'Components',
  'Hooks',
  'Contexts',
  'Store',
  'Services',
  'Domain',
  'Utils',
  'Constants',
  'Types',
];
const SCREENS = require('node:fs').readdirSync(`${__dirname}/app/Screens`);
const PRODUCTION_FILES = ['app/**/*.{ts,tsx}', 'App.tsx', 'index.ts', 'modules/**/*.ts'];
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/**/*.{ts,tsx}',
  'e2e/**/*.ts',
  'playwright.config.ts',
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./app/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./app/${higherLayer}`),
  })),
  ...SCREENS.map((screen) => ({
    target: `./app/Screens/${screen}`,
    from: './app/Screens',
    except: [`./${screen}`],
  })),
  { target: ['./app', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e'] },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:', '^@?[a-z]'], ['^@[A-Z]'], ['^\\.']] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Pass browser behaviour in from dev/.',
        },
      ],
    },
  },
  {
    files: ['app/{Domain,Utils,Constants,Types}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@gorhom|zustand)',
              allowTypeImports: true,
              message: 'This directory uses no React or native module at run time.',
            },
          ],
        },
      ],
    },
  },
]);
