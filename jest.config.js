const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModulePackages = ['immer', 'react-redux', '@reduxjs/toolkit', '@shopify/flash-list', 'entities'].join('|');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(entities|expo/virtual)/)`],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpNativeMocks.js'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${esModulePackages}|`),
      ),
    },
  ],
};
