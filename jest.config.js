const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModulePackages = [
  '@gorhom/bottom-sheet',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'entities',
].join('|');

const nativeOptions = {
  resolver: 'react-native-worklets/jest/resolver',
  // Metro bundles the package's source. In its CommonJS build, worklets capture the whole of React Native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpNativeMocks.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esModulePackages}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(entities|expo/virtual)/)`],
    },
    { ...nativeOptions, displayName: 'ios', preset: 'jest-expo', testMatch: ['<rootDir>/test/**/*.test.tsx'] },
    {
      ...nativeOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/native/*.test.tsx'],
    },
  ],
};
