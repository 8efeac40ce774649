const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const shipped = ['./index.ts', './src', './functions/src', './scripts'];
const viewDirectories = ['screens', 'components', 'deferred', 'primitives', 'navigation', 'theme'].map(
  (name) => `./src/ui/${name}`,
);

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', 'dist']),
  expo,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: shipped, from: ['./dev', './test', './bench'], message: 'An entry under dev/ hands this in.' },
            { target: './src/domain', from: ['./src/data', './src/ui'] },
            { target: ['./src/data', './functions/src'], from: './src/ui' },
            { target: './functions/src', from: './src/data' },
            { target: './src', from: './functions' },
            { target: viewDirectories, from: './src/data', message: 'Reach data through a hook.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'functions/src/**', 'scripts/**'],
    ignores: ['src/data/firebase/queries.ts', 'functions/src/store/documents.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(where|orderBy|collectionGroup)$/]',
          message: 'Declare the query in src/domain/storage/queries.ts, where its index is checked.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|firebase|node:)' }] }],
    },
  },
]);
