import { createHash } from "node:crypto";
import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { findCountryByName } from "@portolan/rules/countries/names.js";
import { dateSchema } from "@portolan/rules/fields.js";
import {
  MAX_PLACE_TEXT_LENGTH,
  parsePlacePhone,
} from "@portolan/rules/places.js";
import { normalizeSearchText } from "@portolan/rules/searchText.js";

const IATA_CODE = /^[A-Z]{3}$/i;

/** One storable line of text, or null when `text` is blank. */
const cleanText = (text) =>
  text
    .slice(0, MAX_PLACE_TEXT_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim() || null;

/** Reads an ISO 8601 date or timestamp. Other spellings can be read two ways, so give null. */
export const parseSourceDate = (text) =>
  (text && dateSchema.safeParse(text.slice(0, 10)).data) || null;

/** The public data set that a record comes from, and its key there. */
function findPublicIdentity({ osmId, osmType, wikidataId, ourAirportsId }) {
  // Exporters write "node/1", "n1", or "1" beside the type "nodes".
  const osmMatch = (osmType + osmId).match(/^([nwr]?)\D*(\d+)$/i);
  if (osmMatch) {
    const key = `osm:${osmMatch[1].toLowerCase()}${osmMatch[2]}`;
    return { source: "OpenStreetMap", key };
  }
  if (wikidataId) {
    const key = `wikidata:${wikidataId.split("/").at(-1)}`;
    return { source: "Wikidata", key };
  }
  if (ourAirportsId) {
    return { source: "OurAirports", key: `ourairports:${ourAirportsId}` };
  }
  return {};
}

const getContentKey = ({ type, name, representedCountry, lat, lng }) =>
  [
    type,
    normalizeSearchText(name ?? ""),
    representedCountry,
    lat.toFixed(4),
    lng.toFixed(4),
  ].join(":");

function getAddress({ address, houseNumber, street, city }) {
  const line = address || (street && `${houseNumber} ${street}`);
  const parts = line.includes(city) ? [line] : [line, city];
  return cleanText(parts.filter(Boolean).join(", "));
}

function describeMission(fields, hostCountry) {
  const { represents, operator, country, diplomatic, type, name } = fields;
  // `country` is the sending state in OpenStreetMap, and the host in most tables.
  const representedCountry = [represents, operator, country]
    .map(findCountryByName)
    .find((code) => code && code !== hostCountry);
  return {
    representedCountry,
    isConsulate: /consul/i.test(diplomatic || `${type} ${name}`),
    // An unnamed mission of a region or an order is known by its operator.
    ...(!name && !representedCountry && { name: cleanText(operator) }),
  };
}

/**
 * Builds the place to store. Its `id` is a hash of its identity, so importing it
 * again, from this file or another export of the same source, replaces it.
 * @param {import("./sourceFields.js").SourceRecord} record with a valid position
 * @param {string} [options.source] overrides the public source that the fields reveal
 * @param {string} [options.fileName] the source when neither is known
 * @param {string} [options.date] for a record without a date of its own
 */
export function toPlace({ fields, position }, options) {
  const { type } = options;
  const identity = findPublicIdentity(fields);
  const country = findCountryAt(position);
  const hasIataCode = type === "airport" && IATA_CODE.test(fields.iata);
  const place = {
    ...position,
    type,
    country,
    name: cleanText(fields.name),
    nameEn: cleanText(fields.nameEn),
    nameFr: cleanText(fields.nameFr),
    keywords: cleanText(`${fields.icao} ${fields.otherName}`),
    address: getAddress(fields),
    phone: fields.phone ? parsePlacePhone(fields.phone, country) : null,
    airportCode: hasIataCode ? fields.iata.toUpperCase() : null,
    source: options.source ?? identity.source ?? options.fileName,
    sourceDate: parseSourceDate(fields.date) ?? options.date,
    ...(type === "embassy" && describeMission(fields, country)),
  };
  // An IATA code identifies an airport across sources.
  const key = hasIataCode
    ? `iata:${place.airportCode}`
    : (identity.key ?? getContentKey(place));
  const id = createHash("sha256").update(key).digest("hex").slice(0, 32);
  return { ...place, id };
}
