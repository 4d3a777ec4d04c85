import { readFile, stat } from "node:fs/promises";

const MAX_FILE_SIZE_MB = 250;

/** Reads a CSV or GeoJSON file, which is parsed in memory. */
export async function readWholeFile(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_SIZE_MB * 1e6) {
    throw new Error(
      `File exceeds ${MAX_FILE_SIZE_MB} MB: split it, or import an .osm.pbf extract`,
    );
  }
  return readFile(filePath);
}
