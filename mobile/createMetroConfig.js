const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate a named import on first use, which keeps most libraries out of start-up. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
