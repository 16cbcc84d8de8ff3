const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of the dev entry in `entryDirectory`. */
exports.buildMetroConfig = (entryDirectory) => {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.dirname(require.resolve('../package.json'))];
  // Cargo's output has thousands of directories, each of which would need a file watcher.
  config.resolver.blockList = [config.resolver.blockList, /\/server\/(target|\.data)(\/|$)/].flat();
  return config;
};
