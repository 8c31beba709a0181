import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

/** One row of the import rule in docs/architecture.md. An import that matches `forbidden` is an error. */
const layer = (files, message, forbidden) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: forbidden.map((pattern) => ({ message, ...pattern })) },
    ],
  },
});

const otherWorkspaces = { regex: '^@pet-care/(?!core$)|^(\\.\\./)+(core|server|mobile)/' };

export default typescript.config(
  { ignores: ['dist', '.cache', 'test-results', 'mobile/{.expo,ios,android}'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['mobile/{app,src}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['mobile/test/**', 'mobile/*.config.js', 'mobile/plugins/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  layer(['core/src/**'], 'The core imports only zod, the time library and the file-type library.', [
    { regex: '^(?!\\.|zod$|moment-timezone|magic-bytes\\.js$)' },
    otherWorkspaces,
  ]),
  layer(['server/src/**'], 'Of the workspaces, the server imports only the core.', [{ regex: '^@/' }, otherWorkspaces]),
  layer(['mobile/src/state/**'], 'The engine is plain TypeScript: it reaches the device through its ports.', [
    { regex: '^(?!\\./|@pet-care/core$|zod$|zustand/vanilla$)' },
  ]),
  layer(['mobile/src/lib/**'], 'An adapter imports only the core and the types of the ports.', [
    { regex: '^@/(?!state/ports$)|^\\.\\./' },
    { regex: '^@/state/ports$', allowTypeImports: true },
    otherWorkspaces,
  ]),
  layer(['mobile/src/components/**'], 'A component imports state, lib, the theme and the core, and no route.', [
    { regex: '^\\.\\./' },
    otherWorkspaces,
  ]),
  layer(['mobile/app/**', 'mobile/index.ts'], 'Of the workspaces, the app imports only the core.', [otherWorkspaces]),
  {
    files: ['mobile/{app,src}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap would open the screen twice. Use navigate.' },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'The clock is passed in.' }],
    },
  },
);
