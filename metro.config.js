const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// These values are compiled in, and Metro's cache would otherwise hand a build the addresses of the one before.
const compiledIn = Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_(\w+_URL|CONTACT)$/.test(name));
config.cacheVersion += JSON.stringify(compiledIn.sort());

module.exports = config;
