import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { isPointInPolygon } from "geolib";
import { createPlaceImporter } from "../../../../test/support/createPlaceImporter.js";
import { encodeOsmPbf } from "../../../../test/support/encodeOsmPbf.js";

const { importContent, listPlaces, clearPlaces, close } =
  await createPlaceImporter();
beforeEach(clearPlaces);
after(close);

const HOSPITAL_TAGS = { amenity: "hospital", name: "Acacia" };
const POINT = { type: "Point", coordinates: [36.8, -1.3] };
// Its centroid is outside it.
const L_SHAPED_RING = [
  [36, 1],
  [37, 1],
  [37, 1.1],
  [36.1, 1.1],
  [36.1, 2],
  [36, 2],
  [36, 1],
];

const encodeGeoJson = (properties, geometry, members) =>
  JSON.stringify({
    type: "FeatureCollection",
    features: [{ type: "Feature", properties, geometry }],
    ...members,
  });
const importFeature = (...args) =>
  importContent("places.geojson", encodeGeoJson(...args));

const RING_NODES = L_SHAPED_RING.slice(0, -1).map(([lng, lat], index) => ({
  type: "node",
  id: index + 1,
  lat,
  lng,
}));
const encodeExtract = (...elements) =>
  encodeOsmPbf([...RING_NODES, ...elements], new Date("2026-03-05T10:00Z"));
const importExtract = (...elements) =>
  importContent("extract.osm.pbf", encodeExtract(...elements));

async function assertOnePlaceInRing() {
  const [{ lat, lng }, ...others] = await listPlaces();
  assert.ok(isPointInPolygon({ lat, lng }, L_SHAPED_RING));
  assert.deepEqual(others, []);
}

test("a hospital mapped as a polygon is imported at a point of it", async () => {
  const polygon = { type: "Polygon", coordinates: [L_SHAPED_RING] };
  await importFeature(HOSPITAL_TAGS, polygon);
  await assertOnePlaceInRing();
});

test("a hospital mapped as a way is imported at a point of it", async () => {
  const nodeIds = [1, 2, 3, 4, 5, 6, 1];
  await importExtract({ type: "way", id: 1, nodeIds, tags: HOSPITAL_TAGS });
  await assertOnePlaceInRing();
});

test("a hospital mapped as a relation is imported at a point of it", async () => {
  await importExtract(
    { type: "way", id: 1, nodeIds: [1, 2, 3, 4, 5] },
    { type: "way", id: 2, nodeIds: [5, 6, 1] },
    { type: "relation", id: 1, wayIds: [1, 2], tags: HOSPITAL_TAGS },
  );
  await assertOnePlaceInRing();
});

test("an unnamed node is kept, with the extract's source and date", async () => {
  const tags = { amenity: "police" };
  await importExtract({ type: "node", id: 9, lat: 1, lng: 36, tags });
  const [{ type, source, sourceDate }] = await listPlaces();
  assert.deepEqual(
    [type, source, sourceDate],
    ["police", "OpenStreetMap", "2026-03-05"],
  );
});

test("one OpenStreetMap element in two formats is one place", async () => {
  const tags = HOSPITAL_TAGS;
  await importExtract({ type: "node", id: 9, lat: 1, lng: 36, tags });
  await importFeature({ ...tags, osm_id: 9, osm_type: "nodes" }, POINT);
  assert.equal((await listPlaces()).length, 1);
});

test("characters that PostgreSQL cannot store are dropped from a name", async () => {
  await importFeature({ amenity: "police", name: "Post\0 7\ud800" }, POINT);
  assert.equal((await listPlaces())[0].name, "Post 7");
});

const MERCATOR_POINT = { type: "Point", coordinates: [4098472, -143213] };
const LAMBERT_CRS = { crs: { properties: { name: "EPSG:2154" } } };

for (const [fileName, content, expectedMessage] of [
  ["metres.geojson", encodeGeoJson(HOSPITAL_TAGS, MERCATOR_POINT), /Mercator/],
  ["lambert.geojson", encodeGeoJson(HOSPITAL_TAGS, POINT, LAMBERT_CRS), /2154/],
  ["truncated.geojson", '{"features": [', /not valid UTF-8 JSON/],
  ["array.json", "[]", /not a GeoJSON/],
  ["truncated.osm.pbf", encodeExtract().subarray(0, -5), /truncated/],
  ["empty.osm.pbf", "", /not an OpenStreetMap PBF/],
  ["html.osm.pbf", "\0\0\0\x04<html></html>", /not an OpenStreetMap PBF/],
  ["places.xlsx", "PK", /must end with/],
]) {
  test(`${fileName} is refused with its cause`, async () => {
    await assert.rejects(importContent(fileName, content), expectedMessage);
  });
}
