const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];

// `data` is the bundled content, and `wasm` is expo-sqlite's browser build.
config.resolver.assetExts.push('data', 'wasm');

module.exports = config;
