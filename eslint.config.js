const pluginQuery = require('@tanstack/eslint-plugin-query');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'jest/**'];

// A layer imports only from its own level and the levels after it.
const LAYERS = [['app'], ['components'], ['hooks'], ['api', 'stores'], ['services', 'ui', 'lib']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

// These pass tsc, Jest and Chromium, and throw on a phone.
const HERMES_MESSAGE = 'The runtime of a phone (Hermes) does not provide it.';
const MISSING_GLOBALS = ['crypto', 'document', 'localStorage', 'navigator', 'window'].map(
  (name) => ({ name, message: HERMES_MESSAGE }),
);
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig(
  globalIgnores([
    'server/',
    'ios/',
    'android/',
    '**/dist/',
    '**/.expo/',
    'playwright-report/',
    'src/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, pluginQuery.configs['flat/recommended']],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // tsc already checks what these rules check, and they parse every dependency again.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Both props are deprecated on Apple Maps only; the app uses Google Maps.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['minZoomLevel', 'maxZoomLevel'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Code for the browser belongs in dev/.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['./src', './index.tsx'], from: ['./dev', './server', './e2e', './jest'] },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright requires a destructuring pattern even in a fixture with no dependency.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
