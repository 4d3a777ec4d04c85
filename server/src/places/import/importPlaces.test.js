import assert from "node:assert/strict";
import { truncate } from "node:fs/promises";
import { after, beforeEach, test } from "node:test";
import { createPlaceImporter } from "../../../../test/support/createPlaceImporter.js";
import { createTestClock } from "../../../../test/support/createTestClock.js";
import { runAdminCommand } from "../../../../test/support/processes.js";
import { removeImportedPlaces } from "./removeImportedPlaces.js";

const importer = await createPlaceImporter();
const { importContent, listPlaces } = importer;
beforeEach(importer.clearPlaces);
after(importer.close);

const HEADER = "name,type,latitude,longitude";
const HOSPITAL_ROW = "Acacia,hospital,-1.3,36.8";
const importRows = (rows, options) =>
  importContent("places.csv", rows.join("\n"), options);

test("the command prints its counts, and its progress on stderr", async () => {
  const content = `${HEADER}\n${HOSPITAL_ROW}`;
  const { result, stderr } = await runAdminCommand(
    { DATABASE_URL: importer.databaseUrl },
    ["places", "import", await importer.writeFixture("a.csv", content)],
  );
  assert.deepEqual([result.created, result.updated, result.skipped], [1, 0, 0]);
  assert.match(stderr, /1 of 1/);
});

test("the remove command deletes the places of one source", async () => {
  await importRows([HEADER, HOSPITAL_ROW], { source: "Old list" });
  await importRows([HEADER, "Baobab,hospital,-1.2,36.7"]);
  const args = ["places", "remove", "--source", "Old list"];
  await runAdminCommand({ DATABASE_URL: importer.databaseUrl }, args);
  assert.deepEqual(
    (await listPlaces()).map(({ name }) => name),
    ["Baobab"],
  );
});

test("removing a source restores the bundled airport that it replaced", async () => {
  const source = "Old list";
  await importRows([`${HEADER},iata`, "JKIA,airport,-1.32,36.93,NBO"], {
    source,
  });
  await removeImportedPlaces(
    { db: importer.db, clock: createTestClock() },
    { source },
  );
  assert.deepEqual(
    (await listPlaces()).map((place) => [place.airportCode, place.source]),
    [["NBO", "OurAirports"]],
  );
});

test("a second run, even of a renamed file, creates no duplicate", async () => {
  await importContent("first.csv", `${HEADER}\n${HOSPITAL_ROW}`);
  const { created, updated } = await importRows([HEADER, HOSPITAL_ROW]);
  assert.deepEqual([created, updated], [0, 1]);
});

test("a French spreadsheet's export is read", async () => {
  await importRows([
    "\uFEFFLieux agréés;;;;",
    "NOM;Catégorie;Latitude;Longitude;Téléphone\r",
    ";;;;\r",
    "Sainte-Anne;Hôpital;48,83;-2,34;01 99 00 12 34\r",
  ]);
  const [{ type, lat, lng, phone, country }] = await listPlaces();
  assert.deepEqual(
    [type, lat, lng, phone, country],
    ["hospital", 48.83, -2.34, "+33199001234", "FR"],
  );
});

test("each skipped row is counted under its reason", async () => {
  const { skipped, skippedByReason } = await importRows([
    HEADER,
    HOSPITAL_ROW,
    HOSPITAL_ROW,
    "A,Pharmacie,1,1",
    "B,heliport,1,1",
    "C,closed,1,1",
    "D,small_airport,1,1",
    "E,bank,1,1",
    "F,police,,",
    "G,police,95,1",
  ]);
  assert.equal(skipped, 8);
  assert.deepEqual(Object.keys(skippedByReason), [
    "duplicate",
    "pharmacy",
    "heliport",
    "closed",
    "minor_airfield",
    "other_type",
    "no_position",
    "invalid_position",
  ]);
});

test("a date that can be read two ways is reported, not guessed", async () => {
  const messages = [];
  await importRows([`${HEADER},date`, `${HOSPITAL_ROW},01/02/2026`], {
    reportProgress: (message) => messages.push(message),
  });
  assert.equal((await listPlaces())[0].sourceDate, null);
  assert.match(messages[0], /^Line 2: .*YYYY-MM-DD/);
});

test("the type option applies only to rows without a type", async () => {
  const rows = [HEADER, "A,,1,1", "B,police,2,2", "C,pharmacy,3,3"];
  await importRows(rows, { type: "hospital" });
  const types = (await listPlaces()).map(({ type }) => type);
  assert.deepEqual(types, ["hospital", "police"]);
});

test("a consulate belongs to its operator, not to its host country", async () => {
  await importRows([
    "operator;country;type;latitude;longitude",
    "Italy;Kenya;consulate general;-4.05;39.67",
  ]);
  const [{ representedCountry, isConsulate }] = await listPlaces();
  assert.deepEqual([representedCountry, isConsulate], ["IT", true]);
});

test("two sources' records of one airport are one place", async () => {
  await importRows([`${HEADER},iata`, "Wilson,airport,-1.32,36.81,WIL"]);
  await importRows([`${HEADER},iata_code`, "WIL,small_airport,-1.3,36.8,wil"]);
  assert.equal((await listPlaces()).length, 1);
});

test("a place that its source now marks as closed is removed", async () => {
  await importRows([`${HEADER},status`, `${HOSPITAL_ROW},open`]);
  await importRows([`${HEADER},status`, `${HOSPITAL_ROW},closed`]);
  assert.deepEqual(await listPlaces(), []);
});

for (const [fault, rows, expectedMessage] of [
  [
    "metres",
    [HEADER, HOSPITAL_ROW, "B,police,-143213,4098472"],
    /Line 3.*Mercator/,
  ],
  ["a shifted row", [HEADER, HOSPITAL_ROW, "B,police,-1,3,36,8"], /Line 3/],
  ["no latitude column", ["name,longitude", "A,1"], /"latitude"/],
  ["no type", ["name,lat,lng", "A,1,1"], /--type/],
  ["swapped coordinates", [HEADER, "A,police,36°49'E,1°17'S"], /in degrees/],
  ["no row", [HEADER], /no places/],
]) {
  test(`a file with ${fault} is refused and changes nothing`, async () => {
    await assert.rejects(importRows(rows), expectedMessage);
    assert.deepEqual(await listPlaces(), []);
  });
}

test("a file over 50 MB is refused", async () => {
  const filePath = await importer.writeFixture("huge.geojson", "");
  await truncate(filePath, 50e6 + 1);
  await assert.rejects(importer.importFile(filePath), /50 MB: split it/);
});

for (const [fileName, content] of [
  ["many.csv", HEADER + "\nA,police,1,1".repeat(200_001)],
  ["many.geojson", JSON.stringify({ features: Array(200_001).fill({}) })],
]) {
  test(`${fileName}, with over 200,000 records, is refused`, async () => {
    await assert.rejects(importContent(fileName, content), /200000 \w+: split/);
  });
}
