import assert from "node:assert/strict";
import { test } from "node:test";
import {
  parseCoordinates,
  parseLatitude,
  parseLongitude,
} from "./parseCoordinates.js";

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
  "1°15′0″S 36°45′0″E",
  "－１．２５，３６．７５",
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

for (const [text, expected] of [
  [" −1,25 ", -1.25],
  ["- .25", -0.25],
  ["4,5 O", -4.5],
  ["36.75E", 36.75],
  ["36.75º", 36.75],
  ["36° 45' W", -36.75],
  ["36,817 22", 36.81722],
  ["4 098 472", 4_098_472],
  ["-5e-05", -0.00005],
  ["", NaN],
  ["(1.25)", NaN],
  ["0x10", NaN],
  ["0 07 W", NaN],
]) {
  test(`the longitude "${text}" is read as ${expected}`, () => {
    assert.equal(parseLongitude(text), expected);
  });
}

test("a latitude cannot have a longitude's hemisphere", () => {
  assert.equal(parseLatitude("36.75 E"), NaN);
});
