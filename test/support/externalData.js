import path from "node:path";

const DATA_DIRECTORY = process.env.EXTERNAL_DATA_DIR;

/** False when third-party sample files are absent; tests that need them are skipped. */
export const hasExternalData = Boolean(DATA_DIRECTORY);

/** Options for a node:test test that reads third-party sample files. */
export const NEEDS_EXTERNAL_DATA = {
  skip: !hasExternalData && "EXTERNAL_DATA_DIR is not set",
};

export const getExternalDataPath = (...segments) =>
  path.resolve(DATA_DIRECTORY, ...segments);
