import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesRules } from './scripts/eslint/hermesRules.mjs';
import { importConfigs } from './scripts/eslint/importConfigs.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_FILES = ['{bench,dev,e2e,scripts,test}/**', '*.config.*'];

export default defineConfig(
  globalIgnores(['android/', 'dist/', 'ios/', '.expo/']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A Playwright fixture calls a function named `use`, which is not React's.
    ignores: ['e2e/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: ['**/*.{ts,tsx}'], ignores: [...TOOLING_FILES, ...TEST_FILES], rules: hermesRules },
  importConfigs.map(config => ({ ...config, ignores: [...(config.ignores ?? []), ...TEST_FILES] })),
  {
    // A fake is async without awaiting, so that it rejects where it would otherwise throw.
    files: ['{dev,test}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked, jest.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
);
