import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEV_IMPORTS = {
  regex: '^(\\.\\./|\\./)+dev/',
  message: 'Shipped code must not import from dev/.',
};
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

/** Forbids `files` from importing the given directories of src/ and the given packages. */
function restrictImports(files, directories, packages = []) {
  const layerPatterns = directories.map(directory => ({
    regex: `^(\\.\\./)+${directory}/`,
    message: 'Imports point one way: screens, hooks, store and sync, modules.',
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packages, patterns: [DEV_IMPORTS, ...layerPatterns] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', '**/build', '.dev-data', 'screenshots', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.js', 'src/**', 'functions/**'], []),
  restrictImports(['src/hooks/**', 'src/components/**'], ['screens']),
  restrictImports(['src/{store,sync,api}/**'], UI_LAYERS),
  restrictImports(
    ['src/modules/**'],
    [...UI_LAYERS, 'store', 'sync', 'api', 'platform', 'i18n'],
    ['react', 'react-native'],
  ),
);
