import { borders, featuresContaining } from "@rapideditor/country-coder";
import { quantize } from "topojson-client";
import { topology } from "topojson-server";
import { COUNTRY_CODES } from "../../rules/fields.js";

// The precision of country-coder's coordinates, so quantizing moves no border.
const GRID_DEGREES = 1e-5;

// By Wikidata id: regions that country-coder assigns differently, or to no country.
const COUNTRY_BY_REGION_ID = {
  Q7835: "UA", // Crimea
  Q23681: "CY", // Northern Cyprus
  Q9143535: "CY", // Akrotiri
  Q9206745: "CY", // Dhekelia
};

/**
 * @param {string|number[]} query a country-coder region id, or `[lng, lat]`
 * @returns {string|null} one of COUNTRY_CODES
 */
export const findCountryContaining = (query) =>
  // Features come smallest first, so Hong Kong precedes China.
  featuresContaining(query)
    .map(
      ({ properties }) =>
        COUNTRY_BY_REGION_ID[properties.id] ?? properties.iso1A2,
    )
    .find((code) => COUNTRY_CODES.includes(code)) ?? null;

/** Two columns compress better, and load faster, than an array for each point. */
const toColumns = (arc) => [arc.map(([x]) => x), arc.map(([, y]) => y)];

/**
 * Country-coder's polygons as TopoJSON, each with its `country`. That is half the
 * library's download, and spares the app the tables that it builds when imported.
 */
export function createBorderTopology() {
  const features = borders.features
    .filter(({ geometry }) => geometry)
    .map((region) => ({
      ...region,
      properties: { country: findCountryContaining(region.properties.id) },
    }));
  const { arcs, ...borderTopology } = quantize(
    topology({ regions: { type: "FeatureCollection", features } }),
    { scale: [GRID_DEGREES, GRID_DEGREES], translate: [0, 0] },
  );
  return { ...borderTopology, arcs: arcs.map(toColumns) };
}
