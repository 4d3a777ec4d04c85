const { getDefaultConfig } = require("expo/metro-config");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs as WebAssembly in browsers.
  config.resolver.assetExts.push("wasm");
  // Evaluates a module when an import is first used, instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
