import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before, describe, test } from "node:test";
import { parse } from "csv-parse/sync";
import { createOSMStream } from "osm-pbf-parser-node";
import { createPlaceImporter } from "../../../../test/support/createPlaceImporter.js";
import {
  getExternalDataPath,
  NEEDS_EXTERNAL_DATA,
} from "../../../../test/support/externalData.js";

const isExpectedElement = ({ amenity, healthcare } = {}) =>
  ["hospital", "police", "embassy"].includes(amenity || healthcare);

const readRows = (filePath, delimiter) =>
  parse(readFileSync(filePath), {
    delimiter,
    columns: true,
    relax_column_count: true,
    relax_quotes: true,
  });

const countFeatures = (filePath) =>
  JSON.parse(readFileSync(filePath)).features.filter(({ properties }) =>
    isExpectedElement(properties.tags ?? properties),
  ).length;

async function countElements(filePath) {
  let count = 0;
  for await (const { tags } of createOSMStream(filePath)) {
    if (isExpectedElement(tags)) count++;
  }
  return count;
}

const countAirports = (filePath) =>
  readRows(filePath, ",").filter(
    (row) =>
      ["large_airport", "medium_airport"].includes(row.type) ||
      (row.type === "small_airport" && row.iata_code),
  ).length;

const countMissions = (filePath) =>
  new Set(
    readRows(filePath, ";")
      .filter((row) => row.latitude)
      .filter((row) => /embassy|consul|commission|nunciature/i.test(row.type))
      .map((row) => row.QID),
  ).size;

const COUNTER_BY_FILE_NAME = {
  "fr-airports-ourairports-2024.csv": countAirports,
  "ke-health-hotosm-points-2025.geojson": countFeatures,
  "ke-health-hotosm-polygons-2025.geojson": countFeatures,
  "ke-west-pokot-osmtogeojson-2019.geojson": countFeatures,
  "mc-monaco-2016.osm.pbf": countElements,
  "world-embassies-wikidata-2022.csv": countMissions,
};

describe("published files", NEEDS_EXTERNAL_DATA, () => {
  let importer;
  before(async () => {
    importer = await createPlaceImporter();
  });
  after(() => importer.close());

  for (const [fileName, countPlaces] of Object.entries(COUNTER_BY_FILE_NAME)) {
    test(`${fileName} imports the places that it holds`, async () => {
      const filePath = getExternalDataPath("places", fileName);
      await importer.clearPlaces();
      const { created } = await importer.importFile(filePath);
      assert.equal(created, await countPlaces(filePath));
    });
  }
});
