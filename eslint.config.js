const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, lacks this.';

const NO_TOOLING = {
  regex: '^(\\.\\./)+(dev|test|e2e|scripts)/|^\\./(dev|test|e2e|scripts)/',
  message: 'The release must work with dev/, test/, e2e/ and scripts/ deleted.',
};
const NO_KEYCHAIN = {
  group: ['expo-secure-store'],
  message: 'Only app/services/device/keychain.js uses the keychain.',
};
const NO_SQL = {
  group: ['expo-sqlite', '**/services/database/*'],
  message: 'Interface code reads the database through the store.',
};
const PURE_ONLY = {
  regex: '^(react|expo|@expo|@react|@reduxjs)|/(services|store|components|screens|hooks|context)/',
  message: 'app/domain and app/utils are pure: no React, Expo or service.',
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const APP_SYNTAX_BANS = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > MemberExpression.callee > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
    message: `Iterator helpers: ${HERMES_MESSAGE}`,
  },
  {
    selector: 'Identifier[name="__DEV__"], Literal[value="web"]',
    message: 'app/ has no development or browser branch. Pass a stand-in from dev/.',
  },
];
const COLOR_LITERAL_BAN = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours are defined in app/constants.',
};

module.exports = defineConfig([
  globalIgnores(['ios', 'dist', 'screenshots', 'test-results', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**', 'index.js'],
    rules: {
      ...restrictImports(NO_TOOLING, NO_KEYCHAIN),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
        ].map((ban) => ({ ...ban, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...APP_SYNTAX_BANS, COLOR_LITERAL_BAN],
    },
  },
  { files: ['app/constants/**'], rules: { 'no-restricted-syntax': ['error', ...APP_SYNTAX_BANS] } },
  { files: ['app/{domain,utils}/**'], rules: restrictImports(NO_TOOLING, PURE_ONLY) },
  {
    files: ['app/{screens,components,navigation,hooks}/**'],
    rules: restrictImports(NO_TOOLING, NO_KEYCHAIN, NO_SQL),
  },
  { files: ['app/services/device/keychain.js'], rules: restrictImports(NO_TOOLING) },
  {
    files: ['{scripts,test,e2e,plugins,targets}/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
