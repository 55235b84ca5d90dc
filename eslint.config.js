const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

// Each layer of src/ may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['routes.ts'],
  ['components'],
  ['hooks', 'stores'],
  ['services'],
  ['documents'],
  ['database'],
  ['device'],
  ['i18n', 'theme'],
  ['domain'],
].map((layer) => layer.map((name) => `./src/${name}`));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'] },
  {
    target: ['./App.tsx', ...LAYERS.flat().filter((layer) => layer !== './src/device')],
    from: ['./src/device/native', './modules'],
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this on every platform.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'dev/preview/public']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', 'window', 'document', 'fetch', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles a whole index.' },
        { name: '@expo/vector-icons', message: 'Use the Icon component: it ships one font.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'toSorted'].map((property) => ({
          property,
          message: MISSING_IN_HERMES,
        })),
        ...['supportedValuesOf', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: MISSING_IN_HERMES },
      ],
    },
  },
]);
