import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "~/i18n/useFormat";

const MAX_NEAR_DISTANCE_M = 15_000;
const STARTS_WITH_VOWEL = /^[AEIOU]/;

/** Returns `formatVicinity(vicinity)`: "Near Nairobi, Kenya" or "40 km from Voi, Kenya". */
export function useVicinityFormatter() {
  const { t, i18n } = useTranslation();
  const { formatDistance } = useFormat();

  const formatTown = ({ name, distanceM }) =>
    t(distanceM <= MAX_NEAR_DISTANCE_M ? "map.nearTown" : "map.fromTown", {
      town: name,
      // French elides "de" before a vowel.
      context: STARTS_WITH_VOWEL.test(name.normalize("NFD"))
        ? "vowel"
        : undefined,
      distance: formatDistance(distanceM),
    });

  return function formatVicinity({ town, country }) {
    const parts = [
      town && formatTown(town),
      country && getCountryName(country, i18n.language),
    ];
    return parts.filter(Boolean).join(", ") || t("map.noCountry");
  };
}
