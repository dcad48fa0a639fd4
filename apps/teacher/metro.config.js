const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser, where fonts are WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
