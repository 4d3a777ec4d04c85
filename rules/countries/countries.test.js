import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { borders } from "@rapideditor/country-coder";
import { findCountryContaining } from "../../scripts/geography/createBorderTopology.js";
import { COUNTRY_CODES } from "../fields.js";
import { getBoundsCenter, isInBounds } from "../geometry.js";
import {
  getCallingCode,
  getCountryBounds,
  getCountryTimeZones,
  getDrivingSide,
  getEmergencyNumbers,
} from "./facts.js";
import { findCountryAt } from "./findCountryAt.js";
import {
  findCountryByName,
  getCountryFlag,
  getCountryName,
  searchCountries,
} from "./names.js";

describe("findCountryAt", () => {
  for (const [name, lat, lng, expected] of [
    ["Changi", 1.3644, 103.9915, "SG"],
    ["Manhattan", 40.758, -73.9855, "US"],
    ["Geneva", 46.2044, 6.1432, "CH"],
    ["Victoria Island, Lagos", 6.4281, 3.4219, "NG"],
    ["Hong Kong airport", 22.308, 113.9185, "HK"],
    ["Réunion", -21.1151, 55.5364, "RE"],
    ["Simferopol", 44.9521, 34.1024, "UA"],
    ["Melilla", 35.2923, -2.9381, "ES"],
    ["Tenerife", 28.2916, -16.6291, "ES"],
    ["Kyrenia", 35.3364, 33.3182, "CY"],
    ["Pristina", 42.6629, 21.1655, "XK"],
    ["the South Pacific", -40, -120, null],
  ]) {
    test(`${name} is in ${expected ?? "no country"}`, () => {
      assert.equal(findCountryAt({ lat, lng }), expected);
    });
  }

  test("answers as country-coder does, a few metres from each border point", () => {
    const coordinates = borders.features
      .flatMap(({ geometry }) => geometry?.coordinates.flat(2) ?? [])
      .map(([lng, lat]) => [lng + 0.0000317, lat + 0.0000173]);
    const mismatches = coordinates.filter(
      ([lng, lat]) =>
        findCountryAt({ lat, lng }) !== findCountryContaining([lng, lat]),
    );
    assert.ok(coordinates.length > 10_000);
    assert.deepEqual(mismatches, []);
  });
});

test("every country has both names, bounds and a time zone", () => {
  const incompleteCodes = COUNTRY_CODES.filter(
    (code) =>
      !getCountryName(code, "en") ||
      !getCountryName(code, "fr") ||
      !Object.values(getCountryBounds(code)).every(Number.isFinite) ||
      getCountryTimeZones(code).length === 0,
  );
  assert.deepEqual(incompleteCodes, []);
});

test("a flag is the country's emoji", () => {
  assert.equal(getCountryFlag("KE"), "🇰🇪");
});

test("a country search ignores accents and language", () => {
  assert.deepEqual(searchCountries("egypte", "en"), ["EG"]);
});

test("a country search lists names that start with the query first", () => {
  assert.deepEqual(searchCountries("guinea", "en"), ["GN", "GW", "GQ", "PG"]);
});

test("a country is found by name, alias or code", () => {
  for (const text of ["COTE D'IVOIRE", "Ivory Coast", " ci ", "CIV"]) {
    assert.equal(findCountryByName(text), "CI");
  }
  assert.equal(findCountryByName("Atlantis"), null);
});

test("mainland bounds are centred inside the country", () => {
  for (const code of ["FR", "US", "ES", "PT", "EC", "AU", "RU", "NZ", "FJ"]) {
    assert.equal(findCountryAt(getBoundsCenter(getCountryBounds(code))), code);
  }
});

test("mainland bounds exclude distant islands", () => {
  const honolulu = { lat: 21.3, lng: -157.86 };
  assert.equal(isInBounds(honolulu, getCountryBounds("US")), false);
});

test("the general emergency number comes first", () => {
  assert.deepEqual(
    ["KE", "US", "PL", "AU", "NG"].map((code) => getEmergencyNumbers(code)[0]),
    ["999", "911", "112", "000", "112"],
  );
});

test("a reserved range is not listed as emergency numbers", () => {
  assert.deepEqual(getEmergencyNumbers("GA"), ["18", "1730"]);
});

test("a country has its own calling code and driving side, not a territory's", () => {
  assert.deepEqual(
    ["FR", "GB", "US"].map((it) => [getCallingCode(it), getDrivingSide(it)]),
    [
      ["+33", "right"],
      ["+44", "left"],
      ["+1", "right"],
    ],
  );
});
