const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const PRODUCTION_FILES = ['index.ts', 'App.tsx', 'app/**', 'modules/**'];

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['Routes'],
  ['Screens'],
  ['Components', 'Hooks'],
  ['Contexts'],
  ['Subscribers'],
  ['Stores'],
  ['Services'],
  ['Constants', 'Utils'],
  ['Domain'],
];

const toPaths = (directories) => directories.map((directory) => `./app/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run one way: see docs/architecture.md.',
}));

/** Zones, unlike import patterns, also apply to `require` and `import()`. */
const boundaryZones = [
  {
    target: '.',
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'Production code does not import development or test code.',
  },
  {
    target: ['./app', './modules'],
    from: ['./App.tsx', './index.ts'],
    message: 'Only an entry point imports the root component.',
  },
];

const BUNDLE_SIZE_PATHS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/hanken-grotesk',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath to keep the bundle small.',
}));
const ADAPTER_PATTERN = {
  regex: '(/createDevice\\w+$)|(^(\\.{1,2}/)+modules/)',
  message: 'Only index.ts and createDeviceServices import a device adapter or a native module.',
};
const FRAMEWORK_PATTERN = {
  regex: '^(react|expo|@react|zustand)',
  message: 'Domain code is pure TypeScript.',
};

const PLATFORM_PATTERN = {
  regex: '^(react|expo|@react|@notifee)',
  message: 'Stores and subscribers reach the platform through AppServices.',
};

const restrictImports = (patterns) => ({
  'no-restricted-imports': ['error', { paths: BUNDLE_SIZE_PATHS, patterns }],
});

module.exports = defineConfig([
  globalIgnores(['android', 'server', '**/dist', '**/.expo', 'bench/build', '**/*.generated.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 320],
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Stores and services are closures, so their methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([ADAPTER_PATTERN]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use DeviceClock.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Use DeviceClock.',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'app/Services/**/createDevice*', 'modules/**'],
    ignores: TEST_FILES,
    rules: restrictImports([]),
  },
  {
    files: ['app/{Stores,Subscribers}/**'],
    ignores: TEST_FILES,
    rules: restrictImports([ADAPTER_PATTERN, PLATFORM_PATTERN]),
  },
  {
    files: ['app/Domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports([ADAPTER_PATTERN, FRAMEWORK_PATTERN]),
  },
  {
    files: ['app/Routes/**'],
    // `getComponent` loads each screen with `require`, so that start-up evaluates only Home.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
