const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro configuration shared by the production entry point and the two under dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Inline requires defer each module until its first use, so startup evaluates one screen,
  // one language and no refrigerant table.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
