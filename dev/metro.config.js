const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Without this, edits to the app's own folders go unseen.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
