const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/providers',
  'src/api',
  'src/services',
  'src/storage',
  'src/lib',
  'src/types',
];
const TEST_FILES = ['test/**', 'bench/**', '**/*.test.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@|\\.{1,2})(/\\.\\.)*/(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|es-toolkit|@expo/vector-icons|@expo-google-fonts/kanit)$',
  message: 'Import a subpath: Metro bundles every module of a barrel file.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|firebase)',
  message: 'src/lib is shared with the functions and must not import React, Expo or Firebase.',
};

const UNSUPPORTED_INTL_SYNTAX = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatToParts|formatRange|formatRangeToParts)$/]',
    message: 'Hermes on iOS lacks NumberFormat.formatToParts and the formatRange methods.',
  },
  {
    selector: "Literal[value='narrowSymbol']",
    message: "Hermes treats currencyDisplay 'narrowSymbol' as 'symbol'. Use currency-symbol-map.",
  },
  {
    selector:
      'Property[key.name=/^(compactDisplay|notation|roundingIncrement|roundingMode|signDisplay|trailingZeroDisplay)$/]',
    message: 'Hermes does not support this Intl.NumberFormat option on both platforms.',
  },
];

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const layerPatterns = forbiddenDirectories.map((directory) => ({
    regex: `^@/${directory}/`,
    message: `${files} must not import from ${directory}/.`,
  }));
  const parentPattern = { regex: '^\\.\\./', message: 'Use the @/ alias.' };
  const patterns = [
    DEVELOPMENT_IMPORTS,
    BARREL_IMPORTS,
    parentPattern,
    ...layerPatterns,
    ...extraPatterns,
  ];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/build/', '**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // Joi, Papa and fast-check document their API as members of the default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...UNSUPPORTED_INTL_SYNTAX] },
  },
  restrictImports('index.tsx', ['functions']),
  restrictImports('functions/src/**', LAYERS.slice(0, LAYERS.indexOf('src/lib'))),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      `${layer}/**`,
      ['functions', ...LAYERS.slice(0, index)],
      layer === 'src/lib' ? [FRAMEWORK_IMPORTS] : [],
    ),
  ),
]);
