const appConfig = require("../app/app.config.cjs");

const { name, slug, scheme, version, userInterfaceStyle, experiments } =
  appConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  extra: { ...appConfig.extra, serverPort: process.env.DEV_SERVER_PORT },
  web: { ...appConfig.web, favicon: "../app/assets/favicon.png" },
};
