import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCoordinates } from "./parseCoordinates.js";

for (const text of [
  "-1.25, 36.75",
  "-1.25,36.75",
  " (-1.25  +36.75) ",
  "−1,25 ; 36,75",
  "-1,25, 36,75",
  "-1,25 36,75",
  "-1,25,36,75",
  "1.25° S, 36.75° E",
  "1.25s 36.75e",
  `1°15'00"S 36°45'00"E`,
  "1° 15’ S, 36° 45’ E",
]) {
  test(`"${text}" is read as -1.25, 36.75`, () => {
    assert.deepEqual(parseCoordinates(text), { lat: -1.25, lng: 36.75 });
  });
}

test("O is the French letter for west", () => {
  assert.deepEqual(parseCoordinates("14,5 N 17,5 O"), {
    lat: 14.5,
    lng: -17.5,
  });
});

for (const text of [
  "",
  "Nairobi",
  "48.85",
  "48,85",
  "48,8,2",
  "91, 10",
  "10, 181",
  "1°75' S 36° E",
  "36.75 E, 1.25 S",
]) {
  test(`"${text}" is not a position`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}
