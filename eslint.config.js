const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');

const importRestrictions = require('./eslint.imports');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/rendered/**', 'bench/*.bench.tsx'];

module.exports = defineConfig([
  { ignores: ['dist', 'coverage', 'ios', 'android', '**/.expo'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc and Jest resolve every import; these rules would parse each dependency again.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    // Pure code has no log, and catches only what it expects. The log cannot log its own failure.
    ignores: [...TEST_FILES, 'src/utils/**', 'src/features/*/domain/**', 'src/core/errorLog.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CatchClause[param=null], CallExpression[callee.property.name='catch'] > :function[params.length=0]",
          message: 'Pass the error to logError, or rethrow it.',
        },
      ],
    },
  },
  ...importRestrictions.map((config) => ({ ...config, ignores: TEST_FILES })),
]);
