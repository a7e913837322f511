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

const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

// The caller options make Babel compile tests as Metro compiles the app, React Compiler included.
const babelTransform = [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'metro', platform: 'android', supportsReactCompiler: true } },
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(android|kotlin|messages)/'],
      transform: {
        ...androidPreset.transform,
        '\\.[jt]sx?$': babelTransform,
        '\\.po$': '<rootDir>/test/support/poTransformer.js',
      },
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    },
    {
      displayName: 'android',
      testMatch: ['<rootDir>/test/android/*.test.ts'],
    },
    {
      displayName: 'kotlin',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/kotlin/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'messages',
      testMatch: ['<rootDir>/test/messages/*.test.ts'],
    },
  ],
};
