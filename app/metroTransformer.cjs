const expoTransformer = require(
  require("expo/metro-config").unstable_transformerPath,
);

const BASEMAP_FILE_NAME = /(world_50m|countries-10m)\.json$/;

const toParseCall = (json) =>
  Buffer.from(`JSON.parse(${JSON.stringify(json.toString())})`);

/**
 * Expo's transformer, but the basemaps become strings instead of object literals.
 * A browser loads them twice as fast, and the minifier has nothing to walk through.
 */
exports.transform = (config, projectRoot, fileName, source, options) =>
  expoTransformer.transform(
    config,
    projectRoot,
    fileName,
    BASEMAP_FILE_NAME.test(fileName) ? toParseCall(source) : source,
    options,
  );
