import { isInBounds } from "@portolan/rules/geometry.js";
import { getFitCamera, getViewBounds, toSnappedBbox } from "./camera";

const SIZE = { width: 400, height: 300 };
const MAX_FIT_ZOOM = 15;

test("a fitted camera shows exactly the bounds' limiting side", () => {
  const bounds = { west: 5, south: 58, east: 31, north: 71 };
  const view = getViewBounds(getFitCamera(bounds, SIZE, MAX_FIT_ZOOM), SIZE);
  expect([view.south, view.north]).toEqual([
    expect.closeTo(58),
    expect.closeTo(71),
  ]);
});

test("bounds across the antimeridian are fitted tightly", () => {
  const bounds = { west: 179.9, south: -16.8, east: -179.9, north: -16.8 };
  const view = getViewBounds(getFitCamera(bounds, SIZE, MAX_FIT_ZOOM), SIZE);
  expect(isInBounds({ lat: -16.8, lng: 180 }, view)).toBe(true);
  expect(isInBounds({ lat: -16.8, lng: 179.5 }, view)).toBe(false);
});

test("a single point is fitted at the maximum zoom", () => {
  const bounds = { west: 2, south: 48, east: 2, north: 48 };
  expect(getFitCamera(bounds, SIZE, MAX_FIT_ZOOM).zoom).toBe(MAX_FIT_ZOOM);
});

test("street-level views 200 m apart request the same bbox", () => {
  const [first, second] = [36.8172, 36.819].map((lng) =>
    toSnappedBbox(getViewBounds({ lat: -1.29, lng, zoom: 18 }, SIZE), 18),
  );
  expect(first).toBe(second);
});
