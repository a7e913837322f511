const androidPreset = require('jest-expo/android/jest-preset');

/** Name prefixes of the packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'exifreader',
  'immer',
  'moti',
  'react-redux',
  'standard-navigation',
];

/** The tests of the layers that import no React Native, which skip the cost of its preset. */
const LOGIC_TEST_PATTERNS = [
  '**/src/{domain,store,utils}/**/*.test.ts',
  '**/{dev/scan,test/fakes,test/support}/*.test.ts',
];

/** Makes Babel compile tests as Metro compiles the app, React Compiler included. */
const caller = {
  name: 'metro',
  bundler: 'metro',
  platform: 'android',
  engine: 'hermes',
  supportsReactCompiler: true,
};

const reactNativeOptions = {
  preset: 'jest-expo/android',
  // The first pattern that matches applies.
  transform: {
    '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
    ...androidPreset.transform,
    '\\.[jt]sx?$': ['babel-jest', { caller }],
    '\\.po$': '<rootDir>/test/support/poTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: LOGIC_TEST_PATTERNS,
      transform: { '\\.[jt]s$': ['babel-jest', { caller }] },
      transformIgnorePatterns: ['/node_modules/(?!exifreader)'],
    },
    {
      ...reactNativeOptions,
      displayName: 'app',
      testMatch: [
        '**/*.test.{ts,tsx}',
        '!**/test/{android,kotlin,messages}/**',
        ...LOGIC_TEST_PATTERNS.map((pattern) => `!${pattern}`),
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    },
    {
      displayName: 'android',
      testMatch: ['<rootDir>/test/android/*.test.ts'],
    },
    {
      ...reactNativeOptions,
      displayName: 'kotlin',
      testMatch: ['<rootDir>/test/kotlin/*.test.ts'],
    },
    {
      displayName: 'messages',
      testMatch: ['<rootDir>/test/messages/*.test.ts'],
    },
  ],
};
