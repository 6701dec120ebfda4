const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const developmentCode = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Production code must not import dev/ or test/.',
};
const ioLibraries = {
  regex:
    '^(axios|@react-native-async-storage/|@react-native-community/netinfo|expo-(notifications|file-system|sharing|document-picker))',
  message: 'Only src/services imports I/O libraries.',
};
const userInterfaceLibraries = {
  regex: '^(react$|react-dom|react-redux|react-i18next|react-native(?!-uuid)|@react-navigation/|expo|@expo|node:)',
  message: 'This layer must not import React, native modules or Node modules.',
};

function forbidLayers(...layerNames) {
  return {
    regex: `^\\.\\.?/(.*/)?(${layerNames.join('|')})(/|$)`,
    message: `This layer must not import from: ${layerNames.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [developmentCode, ...patterns] }] } };
}

const userInterfaceLayers = ['components', 'screens', 'navigation', 'hooks', 'theme'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts']),
  restrictImports(['App.tsx', 'src/**'], ioLibraries, forbidLayers('services')),
  restrictImports(
    ['src/{types,config,utils,scoring,reminders}/**'],
    ioLibraries,
    userInterfaceLibraries,
    forbidLayers('services', 'store', ...userInterfaceLayers),
  ),
  restrictImports(['src/services/**'], forbidLayers('store', ...userInterfaceLayers)),
  restrictImports(
    ['src/store/**'],
    ioLibraries,
    userInterfaceLibraries,
    forbidLayers('services', ...userInterfaceLayers),
  ),
  restrictImports(['src/components/**'], ioLibraries, forbidLayers('services', 'store', 'screens', 'navigation'), {
    regex: 'react-redux|useAppStore',
    message: 'Components receive data through props.',
  }),
]);
