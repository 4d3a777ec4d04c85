import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { getDistanceM } from "@portolan/rules/geometry.js";
import {
  createOwnPlace,
  insertPlaces,
  OWN_PLACE,
} from "../../../test/support/places.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);
const { traveller, admin, createMember } = await server.createOrganisation();

const NAIROBI = "lat=-1.29&lng=36.82";

/** 1,200 police stations on a sunflower spiral around a point of the equator. */
const buildSpiral = (centerLng, name) =>
  Array.from({ length: 1200 }, (_, index) => {
    const radius = Math.sqrt(index + 1) / 20;
    const lng = centerLng + radius * Math.cos(index * 2.4);
    return {
      type: "police",
      name: `${name} ${index % 10 === 0 ? "Marine" : "Post"}`,
      lat: radius * Math.sin(index * 2.4),
      lng: lng > 180 ? lng - 360 : lng,
    };
  });

await insertPlaces(server, [
  { name: "Hôpital Sainte-Thérèse", lat: -1.3, lng: 36.8 },
  { name: "Acacia Medical Centre", lat: -1.301, lng: 36.801 },
  { name: "Городская больница", nameEn: "City Hospital", lat: 55.7, lng: 37.6 },
  { type: "embassy", representedCountry: "DE", lat: -1.2, lng: 36.7 },
  ...buildSpiral(180, "Pacific"),
  ...buildSpiral(0, "Atlantic"),
]);

const fetchPage = async (query, client = traveller) =>
  (await client.get(`/poi?${encodeURI(query)}`)).body;
const listNames = ({ items }) => items.map((place) => place.name);

describe("search", () => {
  for (const [text, expected] of [
    ["THERESE sain", "Hôpital Sainte-Thérèse"],
    ["hopital acacia", "Acacia Medical Centre"],
    ["ambassade d'Allemagne", "Embassy – Germany"],
    ["БОЛЬН", "Городская больница"],
    ["cdg", "Charles de Gaulle International Airport"],
    ["') | !acaci:*", "Acacia Medical Centre"],
  ]) {
    test(`"${text}" finds ${expected}`, async () => {
      const page = await fetchPage(`${NAIROBI}&q=${text}`);
      assert.equal(page.items[0].name, expected);
    });
  }

  test("the middle of a word finds nothing", async () => {
    assert.deepEqual((await fetchPage(`${NAIROBI}&q=erese`)).items, []);
  });

  test("an unnamed place is named in the reader's language", async () => {
    const reader = await createMember({ locale: "fr" });
    const page = await fetchPage(`${NAIROBI}&type=embassy`, reader);
    assert.deepEqual(listNames(page), ["Ambassade – Allemagne"]);
  });

  test("the reply names the types that the country lacks", async () => {
    const { country, missingTypes } = await fetchPage(NAIROBI);
    assert.deepEqual([country, missingTypes], ["KE", ["police"]]);
  });

  for (const query of [
    "lat=91&lng=0",
    "lat=1",
    "type=bank",
    "q=\0",
    "zoom=3",
    "cursor=e30",
  ]) {
    test(`${JSON.stringify(query)} is refused`, async () => {
      assert.equal((await fetchPage(query)).error.code, "invalid");
    });
  }
});

describe("two pages match a plain great-circle scan", () => {
  for (const [title, origin, text] of [
    ["across the antimeridian", { lat: 0.3, lng: 179.98 }, ""],
    ["on the equator", { lat: 0, lng: 0 }, ""],
    ["for a word that is common nearby", { lat: 0, lng: -180 }, "Marine"],
    ["for a word that occurs only far away", { lat: 10, lng: 170 }, "Atlantic"],
  ]) {
    test(title, async () => {
      const rows = await server.db.queryRows(
        "SELECT name, lat, lng FROM places WHERE type = 'police'",
      );
      const expected = rows
        .filter((row) => row.name.includes(text))
        .map((row) => getDistanceM(origin, row))
        .sort((a, b) => a - b)
        .slice(0, 100);

      const query = `type=police&lat=${origin.lat}&lng=${origin.lng}&q=${text}`;
      const first = await fetchPage(query);
      const second = await fetchPage(`${query}&cursor=${first.next}`);
      const places = [...first.items, ...second.items];
      assert.deepEqual(
        places.map((place) => place.distanceM),
        expected,
      );
    });
  }
});

describe("clusters", () => {
  const fetchHospitalClusters = async (zoom) =>
    (await fetchPage(`type=hospital&bbox=36.79,-1.31,36.81,-1.29&zoom=${zoom}`))
      .clusters;

  test("close places are grouped when zoomed out", async () => {
    const [{ count, place }, ...others] = await fetchHospitalClusters(10);
    assert.deepEqual([count, place, others], [2, null, []]);
  });

  test("close places are separate when zoomed in", async () => {
    const clusters = await fetchHospitalClusters(17);
    assert.equal(clusters.filter((cluster) => cluster.place).length, 2);
  });

  test("a bbox across the antimeridian counts each place once", async () => {
    const { clusters } = await fetchPage(
      "type=police&bbox=177,-3,-177,3&zoom=7",
    );
    assert.equal(
      clusters.reduce((sum, { count }) => sum + count, 0),
      1200,
    );
  });
});

describe("nearest places", () => {
  const fetchNearest = async (query) =>
    (await traveller.get(`/poi/nearest?${query}`)).body;

  test("a town has its country's embassy, but no distant hospital", async () => {
    const { items } = await fetchNearest("country=KE&town=mombasa");
    const types = new Set(items.map((place) => place.type));
    assert.deepEqual([...types], ["embassy", "airport"]);
  });

  test("an unknown town has none", async () => {
    assert.deepEqual((await fetchNearest("country=KE&town=Site+B")).items, []);
  });
});

describe("an organisation's own places", () => {
  test("an edit replaces the words by which a place is found", async () => {
    const { id } = await createOwnPlace(admin, { name: "Jacaranda clinic" });
    await admin.put(`/places/${id}`, { ...OWN_PLACE, name: "Baobab clinic" });
    const page = await fetchPage(`${NAIROBI}&q=clinic`);
    assert.deepEqual(listNames(page), ["Baobab clinic"]);
    assert.deepEqual((await fetchPage(`${NAIROBI}&q=jacaranda`)).items, []);
  });

  test("deleting a place twice succeeds", async () => {
    const { id } = await createOwnPlace(admin);
    await admin.delete(`/places/${id}`);
    assert.equal((await admin.delete(`/places/${id}`)).status, 200);
    const { body } = await admin.get("/places");
    assert.ok(body.items.every((place) => place.id !== id));
  });

  test("an imported place cannot be overwritten", async () => {
    const [{ id }] = (await fetchPage(`${NAIROBI}&q=cdg`)).items;
    assert.equal((await admin.put(`/places/${id}`, OWN_PLACE)).status, 404);
  });

  test("coverage counts the organisation's own places", async () => {
    await createOwnPlace(admin, { lat: 0.31, lng: 32.58 });
    const { body } = await admin.get("/places/coverage");
    const uganda = body.items.find(({ country }) => country === "UG");
    assert.deepEqual(uganda.missingTypes, ["embassy", "police"]);
  });
});
