const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/rendered/**', 'bench/*.bench.tsx'];

const NO_TOOLING = {
  group: ['**/dev/**', '**/test/**', '@test/**', '**/bench/**'],
  message: 'Production code must not import dev/, test/ or bench/.',
};
const NO_INFRASTRUCTURE = {
  group: ['**/infrastructure/**'],
  message: 'Reach infrastructure through the Services interface.',
};
const NO_SCREENS = { group: ['**/screens/**'], message: 'Only the navigators import screens.' };
const NO_COMPONENTS = {
  group: ['**/components/**'],
  message: 'Application and domain code must not import components.',
};
const NO_RUNTIME = {
  regex: '^(react|expo|@expo|@react-|zustand|i18next|@/core/|@/i18n/)|/application/',
  message: 'Domain code is pure: no React, Expo, storage or clock.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] },
  };
}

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
  restrictImports(['src/**', 'App.tsx', 'index.ts'], []),
  restrictImports(['src/screens/**'], [NO_INFRASTRUCTURE]),
  restrictImports(['src/components/**'], [NO_INFRASTRUCTURE, NO_SCREENS]),
  restrictImports(
    ['src/features/*/application/**'],
    [NO_INFRASTRUCTURE, NO_SCREENS, NO_COMPONENTS],
  ),
  restrictImports(
    ['src/features/*/domain/**', 'src/utils/**'],
    [NO_INFRASTRUCTURE, NO_SCREENS, NO_COMPONENTS, NO_RUNTIME],
  ),
]);
