const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// These two assets are not committed. The npm scripts make them, and a store build runs none of those.
config.resolver.assetExts.push('txt');
for (const [asset, script] of [
  ['quran/pages.txt', 'build-quran.js'],
  ['notices.txt', 'build-notices.js'],
]) {
  if (!existsSync(join(__dirname, 'assets', asset)))
    execFileSync(process.execPath, [join(__dirname, '../../scripts', script)], { stdio: 'inherit' });
}

// The app's settings are compiled into a library's file, so a cached copy must not outlive them.
config.cacheVersion = [readFileSync(require.resolve('./app.config.ts'), 'utf8'), process.env.TASMEE_API_URL].join();

// A module runs when it is first used, so the start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
