import { existsSync, readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

const EXTENSIONS = ['.ts', '.tsx'];
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'bench/**', '**/scripts/**', '**/*.config.ts'];
const pluginNamed = (name) => expo.find((config) => config.plugins?.[name]).plugins[name];
const foldersIn = (path) => (existsSync(path) ? readdirSync(path) : []);

/** Other features may import what stands at the top of a feature's folder, never its `parts/`. */
const featureZones = (root) =>
  foldersIn(root).map((feature) => ({
    target: `${root}/!(${feature})/**`,
    from: `${root}/${feature}/parts/**`,
    message: 'A feature does not reach into another’s parts.',
  }));

const zones = [
  { target: 'packages/domain', from: 'apps', message: 'The domain knows neither app nor server.' },
  { target: 'apps/mobile', from: 'apps/server', message: 'Share rules through the domain.' },
  { target: 'apps/link-page', from: 'apps/server', message: 'Share rules through the domain.' },
  { target: 'apps/server', from: 'apps/mobile', message: 'Share rules through the domain.' },
  ...['components', 'core', 'sync', 'theme'].map((folder) => ({
    target: `apps/mobile/src/${folder}`,
    from: 'apps/mobile/src/features',
    message: 'Shared parts do not depend on a feature.',
  })),
  {
    target: 'apps/server/src/platform/**/!(*.test).ts',
    from: ['apps/server/src/*.ts', 'apps/server/src/!(platform)/**'],
    message: 'The platform knows no ledger and no feature.',
  },
  ...featureZones('apps/mobile/src/features'),
  ...featureZones('apps/server/src/features'),
];

const noClock = [
  { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Use the injected clock.' },
  {
    selector: 'MemberExpression[object.name="Date"][property.name="now"]',
    message: 'Use the injected clock.',
  },
];

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', '**/fixtures/', '**/*.generated.*'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, typescript.configs.stylistic],
    plugins: { import: pluginNamed('import') },
    settings: { 'import/extensions': EXTENSIONS, 'import/resolver': { node: { extensions: EXTENSIONS } } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['packages/domain/src/**', 'apps/server/src/**'],
    ignores: [...TESTS, 'apps/server/src/platform/clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...noClock] },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod$)', message: 'The domain is pure: no I/O and no React.' }] },
      ],
    },
  },
  {
    files: ['packages/domain/src/**', 'apps/mobile/src/**'],
    ignores: TESTS,
    rules: {
      // TypeScript's libraries cannot be loaded without these.
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': pluginNamed('react-hooks') },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
);
