import { normalizeSearchText } from "@portolan/rules/searchText.js";

const TYPE_BY_OSM_TAG = new Map([
  ["hospital", "hospital"],
  ["police", "police"],
  ["aerodrome", "airport"],
  ["embassy", "embassy"],
  ["consulate", "embassy"],
  ["diplomatic", "embassy"],
]);

// A "type" column is free text. Patterns apply to normalised text, in order.
const PATTERN_BY_TYPE = {
  hospital: /\b(hospitals?|hopita(l|ux)|hospitalier)\b/,
  police: /\b(police|commissariat|gendarmerie)\b/,
  airport: /\b(airport|aeroport|aerodrome)s?\b/,
  embassy: /\b(embass|ambassade|consul(at|ar)|high commission|nunciature)/,
};
const PATTERN_BY_SKIP_REASON = {
  closed: /\b(closed|disused|abandoned|fermee?|non operational)\b/,
  pharmacy: /\b(pharmac|chemist)/,
  heliport: /\bheli(port|pad|station)/,
  other_type: /\b(veterin|animal|residence)/,
};

const AFFIRMATIVE = /^(yes|true|oui|1)$/i;
const MINOR_AIRFIELD = /small|airstrip|airfield|private|military|gliding/i;

const findMatchingKey = (patternByKey, text) =>
  Object.keys(patternByKey).find((key) => patternByKey[key].test(text));

const isClosed = ({ status, disused }) =>
  AFFIRMATIVE.test(disused) ||
  PATTERN_BY_SKIP_REASON.closed.test(normalizeSearchText(status));

/** The reason to leave out a place of `type` that would be of no help to a traveller. */
function findExclusion(type, fields) {
  if (isClosed(fields)) return "closed";
  if (type === "airport" && !fields.iata) {
    const isMinor = MINOR_AIRFIELD.test(fields.type + fields.aerodromeType);
    return isMinor ? "minor_airfield" : null;
  }
  const isResidence = /residence/.test(fields.diplomatic + fields.embassyType);
  return isResidence ? "other_type" : null;
}

/**
 * Decides what a record is from its OpenStreetMap tags or its "type" label.
 * @param {string} [defaultType] for a record with no tag and no recognised label
 * @returns {{type?: string, skipReason: string|null}}
 */
export function classifyFields(fields, defaultType) {
  const { amenity, aeroway, office, healthcare, diplomatic } = fields;
  if (fields.formerUse && !amenity && !aeroway) return { skipReason: "closed" };

  const tag = amenity || aeroway || office || healthcare || diplomatic;
  const label = normalizeSearchText(tag || fields.type);
  const skipReason = findMatchingKey(PATTERN_BY_SKIP_REASON, label);
  if (skipReason) return { skipReason };

  const type = tag
    ? TYPE_BY_OSM_TAG.get(label)
    : (findMatchingKey(PATTERN_BY_TYPE, label) ?? defaultType);
  if (!type) return { skipReason: label ? "other_type" : "no_type" };
  return { type, skipReason: findExclusion(type, fields) };
}
