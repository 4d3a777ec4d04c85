import {
  parseLatitude,
  parseLongitude,
} from "@portolan/rules/parseCoordinates.js";
import { readTable } from "../../csv/readTable.js";
import { ALIASES_BY_FIELD } from "./sourceFields.js";
import { MAX_RECORD_COUNT, readWholeFile } from "./wholeFiles.js";

const LAYOUT = {
  columns: {
    ...ALIASES_BY_FIELD,
    lat: ["latitude", "lat", "latitude_deg", "y"],
    lng: ["longitude", "lng", "lon", "long", "longitude_deg", "x"],
  },
  required: ["lat", "lng"],
  maxRowCount: MAX_RECORD_COUNT,
  // A GIS export can hold an area's whole outline in one cell.
  maxRowLength: 1_000_000,
};

/** @returns {AsyncIterable<import("./sourceFields.js").SourceRecord>} */
export async function* readCsvRecords(filePath) {
  const { rows } = await readTable(await readWholeFile(filePath), LAYOUT);
  for (const { line, cells, hasExtraCells } of rows) {
    if (hasExtraCells) {
      throw new Error(
        `Line ${line} has more cells than the header: quote values that contain the delimiter`,
      );
    }
    const { lat, lng } = cells;
    yield {
      location: `Line ${line}`,
      fields: cells,
      position:
        lat || lng
          ? { lat: parseLatitude(lat), lng: parseLongitude(lng) }
          : null,
    };
  }
}
