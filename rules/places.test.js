import assert from "node:assert/strict";
import { test } from "node:test";
import {
  isPlaceInReach,
  parsePlacePhone,
  roundSearchPosition,
  sortByDistance,
} from "./places.js";

test("a search position is rounded to two decimals", () => {
  assert.deepEqual(
    roundSearchPosition({ lat: -1.28641, lng: 36.81723, accuracyM: 5 }),
    { lat: -1.29, lng: 36.82 },
  );
});

test("places are sorted by their distance from the exact position", () => {
  const places = [
    { name: "far", lat: 0, lng: 0.01, distanceM: 0 },
    { name: "near", lat: 0, lng: 0.005, distanceM: 500 },
  ];
  const sorted = sortByDistance(places, { lat: 0, lng: 0.005 });
  assert.deepEqual([sorted[0].name, sorted[0].distanceM], ["near", 0]);
});

test("a distant embassy of the same country is in reach, but not a hospital", () => {
  const place = { country: "KE", distanceM: 450_000 };
  assert.equal(isPlaceInReach({ ...place, type: "embassy" }, "KE"), true);
  assert.equal(isPlaceInReach({ ...place, type: "hospital" }, "KE"), false);
});

for (const [text, expected] of [
  ["01 99 00 12 34", "+33199001234"],
  ["+33 1 99 00 12 34;+33 1 99 00 56 78", "+33199001234"],
  ["17", "17"],
  ["3.32E+10", null],
  ["unknown", null],
]) {
  test(`the French phone number "${text}" is read as ${expected}`, () => {
    assert.equal(parsePlacePhone(text, "FR"), expected);
  });
}
