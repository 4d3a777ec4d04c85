import { feature } from "topojson-client";
import whichPolygon from "which-polygon";
import { BORDER_TOPOLOGY } from "./generated/borders.js";

// Each arc is stored as a column of x and a column of y.
const arcs = BORDER_TOPOLOGY.arcs.map(([xs, ys]) =>
  xs.map((x, index) => [x, ys[index]]),
);
const findRegionAt = whichPolygon(
  feature({ ...BORDER_TOPOLOGY, arcs }, "regions"),
);

/**
 * Tests a position against bundled polygons, which include coastal waters.
 * @returns {string|null} one of COUNTRY_CODES, or null on the open sea
 */
export const findCountryAt = ({ lat, lng }) =>
  findRegionAt([lng, lat])?.country ?? null;
