const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults plus inlineRequires, which evaluates a module on first use, not at launch. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
