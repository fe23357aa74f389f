const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro compiles .json files into the bundle, so the bundled content.json has this extension.
config.resolver.assetExts.push('data');

module.exports = config;
