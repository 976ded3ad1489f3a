const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Test output would otherwise trigger a refresh in the middle of a test.
config.resolver.blockList = [/[\\/](screenshots|test-results)[\\/]/].concat(
  config.resolver.blockList,
);
config.resolver.assetExts.push('wasm');

module.exports = config;
