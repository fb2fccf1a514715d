const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/**
 * Returns the Metro configuration that the release entry and the dev entry share.
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('pmtiles', 'pbf', 'txt');
  // uniwind resolves both paths against the working directory, the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: './global.css',
    dtsFile: './uniwind-types.d.ts',
  });
}

module.exports = { createMetroConfig };
