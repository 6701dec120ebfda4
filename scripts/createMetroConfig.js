const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(require.resolve('../package.json'));

/** The configuration of the app, of dev/ and of benchmark/app/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated at its first use. One that must run at launch needs a bare import, as in App.tsx.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return { ...config, watchFolders: [repositoryRoot] };
}

module.exports = { createMetroConfig };
