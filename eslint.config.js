import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Each folder may import those after it, and none before it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const zones = [
  ...oneWay('backend/src', ['routes', 'services', 'ledger', 'models', 'lib']),
  { target: 'backend/src/routes', from: ['backend/src/ledger', 'backend/src/models'] },
  ...oneWay('frontend/src', ['navigation', 'screens', 'components', 'hooks', 'store', 'services']),
  { target: 'rules', from: ['backend', 'frontend', 'dev', 'test'] },
  {
    target: ['backend/src', 'backend/scripts', 'backend/server.js'],
    from: ['frontend', 'dev', 'test', 'bench'],
  },
  { target: ['frontend/src', 'frontend/index.js'], from: ['backend', 'dev', 'test', 'bench'] },
];

const app = ['frontend/src/**', 'frontend/index.js', 'frontend/test/**', 'dev/app/*.js'];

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
  { files: ['frontend/**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['frontend/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'react/jsx-no-literals': 'off' },
  },
];
