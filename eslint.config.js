const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

/** The app's folders, top to bottom. Each may import only itself and those after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'stores',
  'data',
  'utils',
  'constants',
  'services',
  'common',
];
const FOLDERS = [...APP_LAYERS, 'native', 'plugins', 'server', 'dev', 'test', 'bench'];
const TESTS = ['**/__tests__/**', 'test/**'];
const ON_THE_PHONE = ['index.ts', 'native/**', ...APP_LAYERS.map((layer) => `${layer}/**`)];

function mayImportOnly(files, allowedFolders) {
  const forbidden = FOLDERS.filter((folder) => !allowedFolders.includes(folder));
  const patterns = [
    {
      regex: `^@/(${forbidden.join('|')})/`,
      message: 'See the import directions in docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Import from another folder through "@/".' },
  ];
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NOT_IN_HERMES = 'Hermes, the engine on the phone, lacks this.';
const hermesGaps = {
  'import/no-nodejs-modules': 'error',
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Buffer', 'Iterator', 'WebAssembly', 'Worker', 'window', 'document'].map(
      (name) => ({ name, message: NOT_IN_HERMES }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: NOT_IN_HERMES },
    { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
    { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
    { object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES },
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: NOT_IN_HERMES,
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
      message: 'Hermes lacks iterator helpers. Spread into an array first.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['var', 'android', 'ios', '**/.expo', '**/dist', 'dev/preview/public']),
  expo,
  prettier,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
        },
      ],
      // TypeScript already checks these, and they parse every imported package to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...APP_LAYERS.map((layer, index) => mayImportOnly([`${layer}/**`], APP_LAYERS.slice(index))),
  mayImportOnly(['index.ts'], [...APP_LAYERS, 'native']),
  mayImportOnly(['native/**'], ['native', 'utils', 'services', 'common']),
  mayImportOnly(['server/**'], ['server', 'common']),
  { files: ON_THE_PHONE, ignores: TESTS, rules: hermesGaps },
]);
