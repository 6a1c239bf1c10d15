const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate each module on first use, so start-up runs only what it needs. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
