const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only the layers after it, and `BASE_DIRECTORIES`. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'domain'];
const BASE_DIRECTORIES = ['utils', 'types', 'constants'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const ENTRY_FILES = ['index.ts', 'createApp.tsx'];
const APP_FILES = [
  ...ENTRY_FILES,
  `{${[...LAYERS, ...BASE_DIRECTORIES, 'services', 'dev']}}/**/*.{ts,tsx}`,
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function restrictImports(files, directories, packages = []) {
  const patterns = [
    {
      group: [...directories, ...TOOLING_DIRECTORIES]
        .map((directory) => `@/${directory}/*`)
        .concat(packages),
      message: 'This import runs against the layer order in docs/architecture.md.',
    },
    { group: ['../*'], message: 'Import from another directory with the @/ prefix.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layersAboveDomain = LAYERS.slice(0, -1);
const runtimePackages = ['react', 'react-native*', 'expo', 'expo-*'];

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'dev/dist-web',
    '**/.expo',
    'android',
    'ios',
    'test-results',
    'uniwind-types.d.ts',
  ]),
  expoConfig,
  { plugins: { 'import-sort': importSort }, rules: { 'import-sort/imports': 'error' } },
  // tsc checks these, and the ESLint versions parse every imported package.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...layersAboveDomain.map((layer, index) =>
    restrictImports([`${layer}/**`], [...LAYERS.slice(0, index), 'services']),
  ),
  restrictImports(['domain/**'], [...layersAboveDomain, 'services'], runtimePackages),
  restrictImports([`{${BASE_DIRECTORIES}}/**`], [...LAYERS, 'services']),
  restrictImports(['services/**'], layersAboveDomain),
  restrictImports(ENTRY_FILES, []),
  {
    files: APP_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name="toSorted"]',
          'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          'MemberExpression[object.name="Array"][property.name="fromAsync"]',
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          'Literal[regex.flags=/v/]',
          // Iterator helpers, such as `map.values().filter(...)`.
          'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          'MemberExpression[object.callee.property.name="matchAll"]',
        ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    // These files use `require` to defer the evaluation of a module.
    files: [
      'navigation/*Navigator.tsx',
      'dev/index.tsx',
      'components/ics/useIcsSharing.ts',
      'test/**/*.{ts,tsx}',
      'benchmarks/**/*.{ts,tsx}',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // These directories have their own package.json, which `npm ci` does not install.
  { files: ['benchmarks/**', 'scripts/map/**'], rules: { 'import/no-unresolved': 'off' } },
]);
