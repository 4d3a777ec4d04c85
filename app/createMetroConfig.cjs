const { getDefaultConfig } = require("expo/metro-config");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs as WebAssembly in browsers.
  config.resolver.assetExts.push("wasm");
  return config;
};
