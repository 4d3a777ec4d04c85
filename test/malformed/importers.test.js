import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import fc from "fast-check";
import { importCapItems } from "../../server/src/alerts/cap/importCapItems.js";
import { readCapFiles } from "../../server/src/alerts/cap/readCapFiles.js";
import { importPlaces } from "../../server/src/places/import/importPlaces.js";
import { createMemberFile, importMemberFile } from "../support/memberFiles.js";
import { startTestServer } from "../support/startTestServer.js";
import { applyByteEdits, byteEdits } from "./support/byteEdits.js";
import { edgeJson, edgeText } from "./support/edgeValues.js";
import { getRunOptions } from "./support/getRunOptions.js";
import {
  createCapFeed,
  PLACES_CSV,
  PLACES_GEOJSON,
  PLACES_PBF,
} from "./support/importFiles.js";
import { listKeyPaths, mutateJson } from "./support/mutateJson.js";
import { startObservedInstance } from "./support/startObservedInstance.js";

const RUNS_PER_FORMAT = 40;
const CSV_CELL = /[^,\n]+/g;
const XML_TEXT = /(?<=>)[^<\n]+/g;

// A TypeError or a database error would not tell the host what is wrong with the file.
const REFUSAL_ERROR_NAMES = ["Error", "ApiError"];

const server = await startTestServer();
after(server.stop);
const observed = await startObservedInstance(server);
const directory = await mkdtemp(path.join(tmpdir(), "portolan-malformed-"));
after(() => rm(directory, { recursive: true }));

const textMutation = fc.oneof(
  fc.record({ edits: byteEdits }),
  fc.record({ valueIndex: fc.nat(), text: edgeText }),
);

/** Edits bytes of `content`, or replaces one of the values that `valuePattern` finds. */
function mutateText(content, valuePattern, { edits, valueIndex, text }) {
  if (edits) return applyByteEdits(content, edits);
  const matches = [...content.matchAll(valuePattern)];
  const { 0: value, index } = matches[valueIndex % matches.length];
  return content.slice(0, index) + text + content.slice(index + value.length);
}

async function checkImport(fileName, content, importFile) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  await observed.takeWrites();
  try {
    await importFile(filePath);
  } catch (error) {
    if (!REFUSAL_ERROR_NAMES.includes(error.name)) throw error;
    assert.deepEqual(await observed.takeWrites(), []);
  }
}

const importPlaceFile = (filePath) =>
  importPlaces(observed.context, filePath, { reportProgress() {} });

const importCapFile = async (filePath) =>
  importCapItems(observed.context, await readCapFiles([filePath]), {});

test("a mutated members file creates exactly the members that the reply counts", async () => {
  const { admin } = await server.createOrganisation();
  const client = admin.connectTo(observed.url);
  await fc.assert(
    fc.asyncProperty(textMutation, async (mutation) => {
      const file = mutateText(createMemberFile(3), CSV_CELL, mutation);
      const { status, body } = await importMemberFile(client, file);
      const writes = await observed.takeWrites();

      if (status === 200) {
        const userWrites = writes.filter((tableName) => tableName === "users");
        assert.equal(userWrites.length, body.created);
      } else {
        assert.deepEqual([status, writes], [400, []]);
      }
    }),
    getRunOptions(RUNS_PER_FORMAT),
  );
});

const MUTATED_CONTENT_BY_PLACE_FILE = {
  "places.csv": textMutation.map((mutation) =>
    mutateText(PLACES_CSV, CSV_CELL, mutation),
  ),
  "places.geojson": fc
    .tuple(fc.constantFrom(...listKeyPaths(PLACES_GEOJSON)), edgeJson)
    .map(([keyPath, json]) => mutateJson(PLACES_GEOJSON, keyPath, json)),
  "places.osm.pbf": byteEdits.map((edits) => applyByteEdits(PLACES_PBF, edits)),
};

for (const [fileName, mutatedContent] of Object.entries(
  MUTATED_CONTENT_BY_PLACE_FILE,
)) {
  test(`a mutated ${fileName} is imported, or refused with no write`, async () => {
    // Each import analyses the table, which is slow with the starter airports.
    await server.db.query("TRUNCATE places");
    await fc.assert(
      fc.asyncProperty(mutatedContent, (content) =>
        checkImport(fileName, content, importPlaceFile),
      ),
      getRunOptions(RUNS_PER_FORMAT),
    );
  });
}

test("a GeoJSON value that cannot convert to text causes no TypeError", async () => {
  for (const keyPath of listKeyPaths(PLACES_GEOJSON)) {
    const content = mutateJson(PLACES_GEOJSON, keyPath, '{"toString":1}');
    await checkImport("places.geojson", content, importPlaceFile);
  }
});

test("a mutated CAP feed is imported, or refused with no write", () =>
  fc.assert(
    fc.asyncProperty(textMutation, (mutation) => {
      const content = mutateText(createCapFeed(), XML_TEXT, mutation);
      return checkImport("feed.xml", content, importCapFile);
    }),
    getRunOptions(RUNS_PER_FORMAT),
  ));
