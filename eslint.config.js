const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const JEST_FILES = ['**/*.test.js'];
const APP_SOURCES = ['./src', './App.js', './index.js'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  universeNative,
  {
    languageOptions: {
      // Import attributes, which Node requires for JSON, are newer than the preset's syntax.
      ecmaVersion: 2025,
      // Expo installs URL on the phone.
      globals: { URL: 'readonly' },
    },
    rules: {
      // `prettier --check` covers formatting.
      'prettier/prettier': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'server/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/preview/**', 'test/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
  },
  {
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './domain', from: ['./src', './server', './dev', './test'] },
            { target: './server', from: ['./src', './dev', './test'] },
            { target: APP_SOURCES, from: ['./server', './dev', './test'] },
            { target: './dev', from: './test' },
            {
              target: ['./App.js', './src/*.js', './src/!(adapters)/**'],
              from: './src/adapters',
              message: 'Only index.js imports adapters. Use useAdapters().',
            },
          ],
        },
      ],
    },
  },
]);
