const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      '**/.expo',
      '.cache',
      'public/pdfjs',
      'dev/public',
      'test-results',
      'playwright-report',
    ],
  },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['*.js', '*.cjs', '{dev,test,e2e,bench,scripts,plugins}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
