import { findInteriorPoint } from "./findInteriorPoint.js";
import { pickFields } from "./sourceFields.js";
import { MAX_RECORD_COUNT, readWholeFile } from "./wholeFiles.js";

const WGS84_CRS_NAME = /(CRS84|\b4326)$/;
const OSM_REFERENCE = /^(node|way|relation)\/\d+$/;

const LINE_GETTERS = new Map([
  ["Point", (point) => [[point]]],
  ["MultiPoint", (points) => points.map((point) => [point])],
  ["LineString", (line) => [line]],
  ["MultiLineString", (lines) => lines],
  ["Polygon", (rings) => rings],
  ["MultiPolygon", (polygons) => polygons.flat()],
]);

const getText = (value) => (typeof value === "string" ? value : "");

const isVertex = (value) =>
  Number.isFinite(value?.[0]) && Number.isFinite(value[1]);
const isLine = (value) => Array.isArray(value) && value.every(isVertex);

function getPosition(geometry) {
  if (!Array.isArray(geometry?.coordinates)) return null;
  const lines = LINE_GETTERS.get(geometry.type)?.(geometry.coordinates);
  return lines?.every(isLine) ? findInteriorPoint(lines) : null;
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`File is not valid UTF-8 JSON: ${error.message}`);
  }
}

function listFeatures(document) {
  const crsName = getText(document?.crs?.properties?.name);
  if (crsName && !WGS84_CRS_NAME.test(crsName)) {
    throw new Error(
      `Coordinates are in the projection ${crsName}, not degrees: export the file in WGS 84 (EPSG:4326)`,
    );
  }
  if (document?.type === "Feature") return [document];
  if (Array.isArray(document?.features)) return document.features;
  throw new Error("File is not a GeoJSON Feature or FeatureCollection");
}

function getFields(feature) {
  const properties = feature?.properties ?? {};
  // osmtogeojson nests the tags, and puts the element's type where ours would be.
  const fields = pickFields(properties.tags ?? properties);
  const osmReference = [feature?.id, properties["@id"], properties.id].find(
    (id) => OSM_REFERENCE.test(getText(id)),
  );
  return {
    ...fields,
    osmId: osmReference ?? fields.osmId,
    date: fields.date || getText(properties.meta?.timestamp),
  };
}

/** @returns {AsyncIterable<import("./sourceFields.js").SourceRecord>} */
export async function* readGeoJsonRecords(filePath) {
  const features = listFeatures(parseJson(await readWholeFile(filePath)));
  if (features.length > MAX_RECORD_COUNT) {
    throw new Error(`File has over ${MAX_RECORD_COUNT} features: split it`);
  }
  for (const [index, feature] of features.entries()) {
    yield {
      location: `Feature ${index + 1}`,
      fields: getFields(feature),
      position: getPosition(feature?.geometry),
    };
  }
}
