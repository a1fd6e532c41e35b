const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const BROWSER_ONLY = [
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'WebAssembly',
  'window',
];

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
    // These pass tsc and work in a browser, then crash a phone.
    files: ['src/**'],
    ignores: ['src/platform/web/**'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_ONLY],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'throwIfAborted' },
        { object: 'signal', property: 'reason' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        },
      ],
    },
  },
  {
    files: ['*.js', '*.cjs', '{dev,test,e2e,bench,scripts,plugins}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
