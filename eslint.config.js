import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/**'];
const BACKEND = ['@billiard-club/backend', '@billiard-club/backend/*', '**/backend/**'];
const MOBILE = ['@billiard-club/mobile', '@billiard-club/mobile/*', '**/mobile/**'];

const folders = (...names) => names.flatMap((name) => [`**/${name}/*`, `@/${name}/*`]);

/** Imports run one way: mobile -> core <- backend, and downwards within each. */
const forbid = (files, group, message) => ({
  files,
  ignores: [...TESTS, 'mobile/simulation/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const OWNER_ACCESS = ['**/db/database', '**/platform', '**/security/gate'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', '**/playwright-report']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/public/**'], languageOptions: { globals: globals.serviceworker } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  forbid(
    ['core/src/**'],
    [...BACKEND, ...MOBILE, 'node:*', 'react', 'react-*'],
    'core is pure: no I/O, no React, and nothing from the packages that use it.',
  ),
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/security/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'unrestricted', message: 'Only security/ may go past the policies.' },
      ],
    },
  },
  forbid(['backend/src/**'], MOBILE, 'Share code through core.'),
  forbid(
    ['backend/src/controllers/**'],
    [...MOBILE, ...OWNER_ACCESS, ...folders('repositories')],
    'Controllers call services.',
  ),
  forbid(
    ['backend/src/services/**'],
    [...MOBILE, ...OWNER_ACCESS, ...folders('controllers'), 'fastify'],
    'Services reach the database through their Scope, and know nothing of controllers.',
  ),
  forbid(
    ['backend/src/repositories/**'],
    [...MOBILE, ...OWNER_ACCESS, ...folders('controllers', 'services', 'http')],
    'Repositories hold only queries.',
  ),
  forbid(['mobile/**'], BACKEND, 'Share code through core.'),
  forbid(
    ['mobile/screens/**'],
    [...BACKEND, '@/api/*', 'axios'],
    'Screens reach the server through hooks.',
  ),
  forbid(
    ['mobile/{hooks,components}/**'],
    [...BACKEND, '@/screens/*'],
    'Only navigation imports screens.',
  ),
  forbid(
    ['mobile/api/**'],
    [...BACKEND, '@/screens/*', '@/components/*', '@/hooks/*'],
    'The API layer knows nothing of the interface.',
  ),
);
