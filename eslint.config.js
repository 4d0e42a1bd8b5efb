const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, outermost first. Each imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'domain',
  'constants',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./src/App.tsx', ...LAYERS.slice(0, index).map((outerLayer) => `./src/${outerLayer}`)],
  message: `Imports go one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './tests', './e2e'],
  message: 'Production code receives stand-ins as arguments and never imports them.',
};

// Node and Chromium have these, so no test would detect their absence on a phone.
const apisMissingFromHermes = ['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map(
  (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
);

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    'coverage',
    'screenshots',
    '**/dist',
    '**/.expo',
    '**/test-results',
    '**/playwright-report',
    '**/*.gen.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [productionZone, ...layerZones] },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...apisMissingFromHermes],
    },
  },
  {
    files: ['index.ts', '{src,dev,tests}/**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['tests/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
