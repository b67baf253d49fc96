import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import appRules from './apps/mobile/eslint.rules.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const NO_APPS = {
  regex: '^@tajhiz/(api|mobile|office)(/|$)|(^|/)apps/|^(\\.\\./)+(api|mobile|office)/src/',
  message: 'Apps import packages, and nothing imports an app.',
};
const BY_NAME = {
  regex: '^\\.\\./.*packages/|^(\\.\\./)+(contract|look|rules|specs)/src',
  message: 'Import a package by its name.',
};
const PURE = {
  regex:
    '^(node:|react|expo|axios|fastify|@fastify/|kysely|pg($|-)|@electric-sql/|@tajhiz/(contract|look))',
  message: 'Rules and specs are pure: no React, HTTP, SQL or Node.',
};

/** typescript-eslint's twin of the rule, so that it adds to the app's own list of imports. */
function boundary(files, ...patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    '**/*.generated.ts',
    'apps/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  boundary(
    ['apps/**', 'packages/**'].map((folder) => `${folder}/*.{ts,tsx}`),
    NO_APPS,
    BY_NAME,
  ),
  { ...boundary(['packages/{rules,specs}/**/*.ts'], NO_APPS, BY_NAME, PURE), ignores: TESTS },
  {
    files: ['apps/api/src/**/*.ts'],
    ignores: ['apps/api/src/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Take the time from the clock, so that tests can move it.',
        },
      ],
    },
  },
  appRules,
);
