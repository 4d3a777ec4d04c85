import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";

/** Returns `formatPlaceKind(place)`: "Hospital", "Consulate · Italy" or "Airport · NBO". */
export function usePlaceKindFormatter() {
  const { t, i18n } = useTranslation();
  return ({ type, isConsulate, representedCountry, airportCode }) =>
    [
      t(`places.types.${isConsulate ? "consulate" : type}`),
      representedCountry && getCountryName(representedCountry, i18n.language),
      airportCode,
    ]
      .filter(Boolean)
      .join(" · ");
}
