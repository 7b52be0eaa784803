const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for any of the repository's Expo project roots. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.join(__dirname, '..')];
  // Inline requires put off each module until its first use, so start-up runs only what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
