import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './frontend/hermesGaps.js';

/** Each folder may import those after it, and none before it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];

const zones = [
  ...oneWay('backend/src', ['routes', 'services', 'ledger', 'models', 'lib']),
  { target: 'backend/src/routes', from: ['backend/src/ledger', 'backend/src/models'] },
  ...oneWay('frontend/src', APP_LAYERS),
  {
    target: ['theme', 'utils', 'i18n', 'locales'].map((directory) => `frontend/src/${directory}`),
    from: APP_LAYERS.map((layer) => `frontend/src/${layer}`),
  },
  { target: 'rules', from: ['backend', 'frontend', 'dev', 'test', 'bench'] },
  {
    target: ['backend/src', 'backend/scripts', 'backend/server.js'],
    from: ['frontend', 'dev', 'test', 'bench'],
  },
  { target: ['frontend/src', 'frontend/index.js'], from: ['backend', 'dev', 'test', 'bench'] },
];

const app = ['frontend/src/**', 'frontend/index.js', 'frontend/test/**', 'dev/app/*.js'];

const HERMES_MESSAGE = 'Hermes, the engine on phones, does not implement this.';

const hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
    ...[...Object.values(MISSING_METHODS).flat(), 'formatToParts', 'formatRange'].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'frontend/android/', 'frontend/ios/'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    settings: { 'import/ignore': ['node_modules/(?!@twinlatch)', '\\.json$'] },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { ignores: [...app, 'rules/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['test/browser/**', 'test/support/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: app,
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19.2' } },
    // Only what Hermes and browsers share. A browser's own globals belong in a .web.js file.
    languageOptions: {
      globals: Object.fromEntries(
        `__DEV__ AbortController cancelAnimationFrame clearInterval clearTimeout console fetch FormData requestAnimationFrame
        performance require setInterval setTimeout TextDecoder TextEncoder URL URLSearchParams atob btoa`
          .split(/\s+/)
          .map((name) => [name, 'readonly']),
      ),
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/jsx-no-literals': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/src/**', 'frontend/index.js', 'rules/src/**'],
    ignores: ['**/*.web.js'],
    rules: { ...hermesRules, 'import/no-nodejs-modules': 'error' },
  },
  {
    // `zones` matches relative paths only, so imports by workspace name need their own rule.
    files: ['rules/src/**', 'frontend/src/**', 'backend/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@twinlatch/*', '!@twinlatch/rules'] }] },
  },
  { files: ['frontend/**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['frontend/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'react/jsx-no-literals': 'off' },
  },
];
