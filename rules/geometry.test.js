import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getBounds,
  getBoundsCenter,
  getDistanceM,
  isInBounds,
  splitAtAntimeridian,
} from "./geometry.js";

const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lng: 179.9 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lng: -179.9 };
const PACIFIC_BOUNDS = { west: 170, south: -20, east: -160, north: -10 };

test("distance takes the short way across the antimeridian", () => {
  const distanceM = getDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN);
  assert.equal(Math.round(distanceM / 1000), 21);
});

test("zero is a valid latitude and longitude", () => {
  const distanceM = getDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 1 });
  assert.equal(Math.round(distanceM / 1000), 111);
});

test("bounds stay tight across the antimeridian", () => {
  assert.deepEqual(getBounds([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN]), {
    west: 179.9,
    south: -16.8,
    east: -179.9,
    north: -16.8,
  });
});

test("no positions have no bounds", () => {
  assert.equal(getBounds([]), null);
});

test("the centre of bounds across the antimeridian is wrapped", () => {
  assert.deepEqual(getBoundsCenter(PACIFIC_BOUNDS), { lat: -15, lng: -175 });
});

test("bounds across the antimeridian hold only positions near it", () => {
  assert.equal(isInBounds(EAST_OF_ANTIMERIDIAN, PACIFIC_BOUNDS), true);
  assert.equal(isInBounds({ lat: -15, lng: 0 }, PACIFIC_BOUNDS), false);
});

test("a line is split where it crosses the antimeridian", () => {
  const start = { lat: 0, lng: 179 };
  const end = { lat: 4, lng: -177 };
  assert.deepEqual(splitAtAntimeridian([start, end]), [
    [start, { lat: 1, lng: 180 }],
    [{ lat: 1, lng: -180 }, end],
  ]);
});
