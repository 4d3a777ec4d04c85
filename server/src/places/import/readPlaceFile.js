import path from "node:path";
import { classifyFields } from "./classifyFields.js";
import { readCsvRecords } from "./readCsvRecords.js";
import { readGeoJsonRecords } from "./readGeoJsonRecords.js";
import { readOsmRecords } from "./readOsmRecords.js";
import { parseSourceDate, toPlace } from "./toPlace.js";

const READER_BY_EXTENSION = {
  ".pbf": readOsmRecords,
  ".geojson": readGeoJsonRecords,
  ".json": readGeoJsonRecords,
  ".csv": readCsvRecords,
  ".tsv": readCsvRecords,
  ".txt": readCsvRecords,
};

// A larger coordinate is a distance in metres, not a mistyped angle.
const MAX_PLAUSIBLE_DEGREES = 1000;
const MAX_WARNING_COUNT = 20;

function getReader(filePath) {
  const reader = READER_BY_EXTENSION[path.extname(filePath).toLowerCase()];
  if (reader) return reader;
  const extensions = Object.keys(READER_BY_EXTENSION).join(", ");
  throw new Error(`File name must end with one of ${extensions}`);
}

/** The reason why a record's position is unusable, or null. Throws for a projection. */
function findPositionProblem({ location, position }) {
  // 0, 0 is what geocoders write for an address that they did not find.
  if (!position || (position.lat === 0 && position.lng === 0)) {
    return "no_position";
  }
  const lat = Math.abs(position.lat);
  const lng = Math.abs(position.lng);
  if (Math.max(lat, lng) > MAX_PLAUSIBLE_DEGREES) {
    throw new Error(
      `${location} is at ${position.lat}, ${position.lng}, which looks like projected metres (such as Web Mercator), not degrees: export the file in WGS 84 (EPSG:4326)`,
    );
  }
  return lat <= 90 && lng <= 180 ? null : "invalid_position";
}

function findWarning({ fields }, skipReason) {
  if (skipReason === "invalid_position") {
    return "skipped, as its latitude or longitude is not valid degrees";
  }
  return fields.date && !skipReason && !parseSourceDate(fields.date)
    ? `imported without its date ${JSON.stringify(fields.date)}, which is not YYYY-MM-DD`
    : null;
}

/** Refuses a file in which a single fault makes every record unusable. */
function validateCounts(recordCount, skipCounts) {
  const { no_type = 0, no_position = 0, invalid_position = 0 } = skipCounts;
  if (recordCount === 0) throw new Error("File holds no places");
  if (no_type === recordCount) {
    throw new Error('No record has a type: add a "type" column or pass --type');
  }
  if (no_position + invalid_position === recordCount) {
    throw new Error(
      "No record has a latitude and longitude in degrees, such as -1.2864 and 36.8172",
    );
  }
}

/**
 * Reads a whole file without touching the database.
 * @param {{type?, source?, date?, reportProgress}} options
 * @returns {Promise<{places: object[], closedPlaces: object[], skipCounts: object}>}
 *   `skipCounts` is keyed by reason
 */
export async function readPlaceFile(filePath, options) {
  const { reportProgress } = options;
  const fileName = path.basename(filePath);
  const placeById = new Map();
  const closedPlaces = [];
  const skipCounts = {};
  let recordCount = 0;
  let warningCount = 0;

  /** Keeps `record`, or returns the reason to skip it. */
  function addRecord(record) {
    const positionProblem = findPositionProblem(record);
    const { type, skipReason } = classifyFields(record.fields, options.type);
    if (positionProblem) return skipReason ?? positionProblem;
    if (skipReason && skipReason !== "closed") return skipReason;

    const place = toPlace(record, { ...options, type, fileName });
    if (placeById.has(place.id)) return skipReason ?? "duplicate";
    if (skipReason) closedPlaces.push(place);
    else placeById.set(place.id, place);
    return skipReason;
  }

  for await (const record of getReader(filePath)(filePath, reportProgress)) {
    recordCount++;
    const reason = addRecord(record);
    const warning = findWarning(record, reason);
    if (warning && warningCount++ < MAX_WARNING_COUNT)
      reportProgress(`${record.location}: ${warning}`);
    if (reason) skipCounts[reason] = (skipCounts[reason] ?? 0) + 1;
  }
  validateCounts(recordCount, skipCounts);
  return { places: [...placeById.values()], closedPlaces, skipCounts };
}
