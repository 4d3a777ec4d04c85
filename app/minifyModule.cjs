const minifyWithTerser = require("metro-minify-terser");

// They are published minified, and Terser would spend a sixth of the build on them.
const BASEMAP_FILE_NAME = /(world_50m|countries-10m)\.json$/;

/** Metro's default minifier, for every module but the basemaps. */
module.exports = (options) =>
  BASEMAP_FILE_NAME.test(options.filename)
    ? { code: options.code }
    : minifyWithTerser(options);
