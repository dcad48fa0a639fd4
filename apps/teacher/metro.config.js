const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The app's settings are compiled into a library's file, so a cached copy must not outlive them.
config.cacheVersion = [readFileSync(require.resolve('./app.config.ts'), 'utf8'), process.env.TASMEE_API_URL].join();

// A module runs when it is first used, so the start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
