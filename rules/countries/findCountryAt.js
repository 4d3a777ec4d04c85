import { featuresContaining } from "@rapideditor/country-coder";
import { COUNTRY_CODES } from "../fields.js";

// By Wikidata id: regions that country-coder assigns differently, or to no country.
const COUNTRY_BY_REGION_ID = {
  Q7835: "UA", // Crimea
  Q23681: "CY", // Northern Cyprus
  Q9143535: "CY", // Akrotiri
  Q9206745: "CY", // Dhekelia
};

/**
 * Tests a position against bundled polygons, which include coastal waters.
 * @returns {string|null} one of COUNTRY_CODES, or null on the open sea
 */
export const findCountryAt = ({ lat, lng }) =>
  // Features come smallest first, so Hong Kong precedes China.
  featuresContaining([lng, lat])
    .map(
      ({ properties }) =>
        COUNTRY_BY_REGION_ID[properties.id] ?? properties.iso1A2,
    )
    .find((code) => COUNTRY_CODES.includes(code)) ?? null;
