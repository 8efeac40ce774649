const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The same bundling for every app entry, wherever its folder is. It swaps no module. */
module.exports = function metroConfigFor(entryFolder) {
  const config = getDefaultConfig(entryFolder);
  config.resolver.assetExts.push('wasm');
  config.watchFolders.push(...['../src', '../assets'].map((folder) => path.join(module.path, folder)));
  return config;
};
