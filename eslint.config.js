const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** The phone's folders, top to bottom. Imports run down this list, never up. */
const LAYERS = [
  ['shell'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['map'],
  ['ui'],
  ['hooks'],
  ['store'],
  ['services'],
  ['lib', 'theme', 'i18n'],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const PHONE = ['./src', './App.tsx', './index.ts'];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({ target, from: LAYERS.slice(0, above + 1).flat() })),
  { target: [...PHONE, './core', './server'], from: ['./dev', './__tests__', './e2e', './bench', './scripts'] },
  { target: [...PHONE, './core'], from: './server' },
  { target: ['./core', './server'], from: './src' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'data', 'dev/browser/public', 'ios', 'android', 'reports', '.stryker-tmp']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // A schema and its type share a name, and the compiler reports real clashes and missing exports.
      '@typescript-eslint/no-redeclare': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['core/**', 'server/**', 'src/**'],
    ignores: ['server/main.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take `now` as an argument, or ask the clock that was handed in.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
