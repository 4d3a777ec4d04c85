import { toLookupKey } from "../../csv/toLookupKey.js";

/**
 * @typedef {object} SourceRecord One row, feature or element of an imported file.
 * @property {string} location where it is in the file, such as "Line 12"
 * @property {Record<keyof ALIASES_BY_FIELD, string>} fields "" when absent
 * @property {{lat: number, lng: number}|null} position not validated yet
 */

/** CSV headings, GeoJSON properties and OpenStreetMap tags, preferred first. */
export const ALIASES_BY_FIELD = {
  name: ["name", "nom", "official_name", "raison sociale", "title"],
  nameEn: ["name:en", "int_name"],
  nameFr: ["name:fr"],
  otherName: ["alt_name", "short_name", "keywords"],
  address: ["address", "adresse", "addr:full"],
  houseNumber: ["addr:housenumber"],
  street: ["addr:street", "street", "rue"],
  city: ["addr:city", "city", "ville", "municipality", "town", "commune"],
  phone: ["phone", "contact:phone", "telephone", "tel", "phone number"],
  date: ["last_updated", "check_date", "date"],

  type: ["type", "category", "catégorie", "fclass"],
  amenity: ["amenity"],
  healthcare: ["healthcare"],
  aeroway: ["aeroway"],
  aerodromeType: ["aerodrome:type", "aerodrome"],
  office: ["office"],
  diplomatic: ["diplomatic"],
  embassyType: ["embassy"],
  status: ["status", "statut", "operational_status"],
  disused: ["disused", "abandoned", "closed"],
  formerUse: ["disused:amenity", "abandoned:amenity", "disused:aeroway"],

  iata: ["iata", "iata_code"],
  icao: ["icao", "icao_code", "gps_code"],
  represents: ["represents", "represented country", "pays représenté"],
  operator: ["operator"],
  country: ["country"],

  osmId: ["osm_id"],
  osmType: ["osm_type"],
  wikidataId: ["QID"],
  ourAirportsId: ["ident"],
};

const KEYS_BY_FIELD = Object.entries(ALIASES_BY_FIELD).map(
  ([field, aliases]) => [field, aliases.map(toLookupKey)],
);

/** Reads GeoJSON properties or OpenStreetMap tags as a SourceRecord's `fields`. */
export function pickFields(tags) {
  const valueByKey = new Map(
    Object.entries(tags)
      .filter(([, value]) => value !== undefined && typeof value !== "object")
      .map(([key, value]) => [toLookupKey(key), String(value).trim()]),
  );
  return Object.fromEntries(
    KEYS_BY_FIELD.map(([field, keys]) => [
      field,
      keys.map((key) => valueByKey.get(key)).find(Boolean) ?? "",
    ]),
  );
}
