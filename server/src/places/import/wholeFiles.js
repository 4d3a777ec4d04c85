import { readFile, stat } from "node:fs/promises";

// CSV and GeoJSON files are parsed in memory, which these limits bound.
const MAX_FILE_SIZE_MB = 50;
export const MAX_RECORD_COUNT = 200_000;

/** Reads a CSV or GeoJSON file, or throws without reading one that is too large. */
export async function readWholeFile(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_SIZE_MB * 1e6) {
    throw new Error(
      `File exceeds ${MAX_FILE_SIZE_MB} MB: split it, or import an .osm.pbf extract`,
    );
  }
  return readFile(filePath);
}
