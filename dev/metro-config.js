const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default config for a project root in dev/, which imports from the repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.join(__dirname, '..')];
  return config;
};
