const androidPreset = require('jest-expo/android/jest-preset');

const { paths } = require('./tsconfig.json').compilerOptions;

/** Tests that need neither React Native nor its mocks, and so start much faster without them. */
const LOGIC_TEST_PATTERN =
  '/(app/(Domain|Stores|Subscribers|Utils)|dev/(Fakes|SampleData)|test/native)/.*\\.test\\.ts$';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  '@notifee',
  'lucide-react-native',
];

const aliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

const babelTransform = androidPreset.transform['\\.[jt]sx?$'];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(server|android|dev/dist|dev/package.json)'],
  transform: { ...androidPreset.transform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testRegex: LOGIC_TEST_PATTERN,
      moduleNameMapper: aliases,
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpTests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', LOGIC_TEST_PATTERN],
      moduleNameMapper: {
        ...aliases,
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/setUpTests.ts',
        '<rootDir>/test/setup/mockNativeLibraries.ts',
      ],
    },
  ],
};
