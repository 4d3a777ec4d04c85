import { getCountryName } from "@portolan/rules/countries/names.js";
import { getTownName } from "@portolan/rules/townNames.js";
import { useTranslation } from "react-i18next";
import { getTownOptions } from "~/i18n/getTownOptions";
import { useFormat } from "~/i18n/useFormat";

const MAX_NEAR_DISTANCE_M = 15_000;

/** Returns `formatVicinity(vicinity)`: "Near Nairobi, Kenya" or "40 km from Voi, Kenya". */
export function useVicinityFormatter() {
  const { t, i18n } = useTranslation();
  const { formatDistance } = useFormat();

  const formatTown = ({ name, distanceM }, country) =>
    t(distanceM <= MAX_NEAR_DISTANCE_M ? "map.nearTown" : "map.fromTown", {
      ...getTownOptions(getTownName({ name, country }, i18n.language)),
      distance: formatDistance(distanceM),
    });

  return function formatVicinity(
    { town, country },
    { isCountryNamed = true } = {},
  ) {
    const parts = [
      town && formatTown(town, country),
      isCountryNamed && country && getCountryName(country, i18n.language),
    ];
    return parts.filter(Boolean).join(", ") || t("map.noCountry");
  };
}
