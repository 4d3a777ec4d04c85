const { cp } = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return config;
}

async function copyRules(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    config.modRequest.projectRoot,
  );
  await cp(
    path.join(__dirname, `${RESOURCE_NAME}.xml`),
    path.join(resourceDirectory, "xml", `${RESOURCE_NAME}.xml`),
  );
  return config;
}

/** From Android 12, `allowBackup: false` no longer stops a copy of the app's data to a new phone. */
module.exports = function withoutDeviceTransfer(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), [
    "android",
    copyRules,
  ]);
};
