const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for an entry point: the release app here, or one of those under dev/. */
module.exports = function metroConfigFor(entryRoot) {
  const config = getDefaultConfig(entryRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('pmtiles', 'pbf');
  return config;
};
