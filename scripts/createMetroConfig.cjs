const { getDefaultConfig } = require('expo/metro-config');

/** The Metro settings that the phone entry and the dev entry share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);

  // Metro compiles .json files into the bundle, so the bundled content.json has this extension.
  config.resolver.assetExts.push('data');

  // Babel's module transform, the default of React Native, gives less bytecode than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });

  return config;
}

module.exports = { createMetroConfig };
