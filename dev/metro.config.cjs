const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];

// The media build runs beside the bundler, and each file that it writes would start a refresh.
config.resolver.blockList.push(/content[\\/]dist[\\/]media([\\/]|$)/);

// expo-sqlite's browser build.
config.resolver.assetExts.push('wasm');

module.exports = config;
