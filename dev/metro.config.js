const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// SQLite and Skia run as WebAssembly in a browser.
config.resolver.assetExts.push('flac', 'wasm');

module.exports = config;
