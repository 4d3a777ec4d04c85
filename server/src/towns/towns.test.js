import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TRANSLATED_TOWNS } from "@portolan/rules/translatedTowns.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { describePositions } from "./describePositions.js";
import { findTown } from "./queries.js";

const TILE_URL = "https://tiles.example.com/{z}/{x}/{y}.png";
const server = await startTestServer({ variables: { MAP_TILE_URL: TILE_URL } });
after(server.stop);
const { traveller } = await server.createOrganisation();

const describePosition = async (lat, lng) =>
  (await traveller.get(`/vicinity?lat=${lat}&lng=${lng}`)).body;

async function listTownNames(query) {
  const { body } = await traveller.get(`/towns?${query}`);
  return body.items.map((town) => town.name);
}

test("positions are described in order by town, country and time zone", async () => {
  const vicinities = await describePositions(server.db, [
    { lat: -1.2864, lng: 36.8172 },
    { lat: 48.8606, lng: 2.3376 },
  ]);
  assert.deepEqual(
    vicinities.map((it) => [it.town.name, it.country, it.timeZone]),
    [
      ["Nairobi", "KE", "Africa/Nairobi"],
      ["Paris", "FR", "Europe/Paris"],
    ],
  );
});

test("a position on the open sea has no town or country", async () => {
  const { town, country } = await describePosition(-40, -120);
  assert.deepEqual([town, country], [null, null]);
});

test("a position is never described by a town across a border", async () => {
  const { town, country } = await describePosition(-4.285, 15.275);
  assert.deepEqual([town.name, country], ["Brazzaville", "CG"]);
});

test("findTown ignores case and accents", async () => {
  const town = await findTown(server.db, "BR", " SAO paulo");
  assert.equal(town.name, "São Paulo");
});

test("findTown accepts a French name", async () => {
  const town = await findTown(server.db, "IT", "Venise");
  assert.equal(town.name, "Venice");
});

test("a search matches a French name", async () => {
  assert.deepEqual(await listTownNames("country=EG&q=caire"), ["Cairo"]);
});

test("every translated town is in the towns table", async () => {
  const missingTowns = await server.db.queryRows(
    `SELECT * FROM json_to_recordset($1) AS translated (country text, name text)
     EXCEPT SELECT country, name FROM towns`,
    [JSON.stringify(TRANSLATED_TOWNS)],
  );
  assert.deepEqual(missingTowns, []);
});

test("findTown returns null for a town of another country", async () => {
  assert.equal(await findTown(server.db, "FR", "Nairobi"), null);
});

test("a search lists the most populous match first", async () => {
  const names = await listTownNames("country=FR&q=etien");
  assert.equal(names[0], "Saint-Étienne");
});

test("a bbox across the antimeridian lists towns on both sides", async () => {
  const names = await listTownNames("bbox=177,-22,-171,-13");
  assert.ok(names.includes("Suva") && names.includes("Apia"));
});

for (const query of ["", "bbox=1,2,3", "bbox=,,,", "bbox=0,9,1,2", "q=%00"]) {
  test(`the query "${query}" is refused`, async () => {
    assert.equal((await traveller.get(`/towns?${query}`)).status, 400);
  });
}

test("a restart does not load the towns again", async () => {
  const countTowns = () => server.db.queryRow("SELECT count(*) FROM towns");
  const expected = await countTowns();
  await server.restart();
  assert.deepEqual(await countTowns(), expected);
});

test("the map settings give the deployer's tile URL", async () => {
  const { body } = await traveller.get("/map-settings");
  assert.deepEqual(body, { tileUrl: TILE_URL });
});

test("a position at either pole has no town", async () => {
  assert.equal((await describePosition(90, 0)).town, null);
  assert.equal((await describePosition(-90, 0)).town, null);
});
