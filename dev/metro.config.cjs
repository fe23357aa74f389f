const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];

// expo-sqlite's browser build.
config.resolver.assetExts.push('wasm');

module.exports = config;
