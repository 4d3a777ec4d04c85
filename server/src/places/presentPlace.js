import { getCountryName } from "@portolan/rules/countries/names.js";
import { getDistanceM } from "@portolan/rules/geometry.js";
import { getTypeName } from "./getTypeName.js";

export const PLACE_COLUMNS = `id, type, name, name_en, name_fr, address, phone, lat, lng,
  country, airport_code, represented_country, is_consulate, source, source_date,
  updated_at, org_id IS NOT NULL AS is_own`;

function getDefaultName(place, locale) {
  const typeName = getTypeName(place, locale);
  return place.representedCountry
    ? `${typeName} – ${getCountryName(place.representedCountry, locale)}`
    : typeName;
}

/** Turns a row of PLACE_COLUMNS into the API's record for a reader of `locale`. */
export function presentPlace(row, { locale, origin }) {
  const { nameEn, nameFr, chordLength, ...place } = row;
  const translation = locale === "fr" ? (nameFr ?? nameEn) : nameEn;
  const name = place.name ?? translation ?? getDefaultName(place, locale);
  return {
    ...place,
    name,
    translatedName: translation === name ? null : translation,
    distanceM: origin ? getDistanceM(origin, place) : null,
  };
}
