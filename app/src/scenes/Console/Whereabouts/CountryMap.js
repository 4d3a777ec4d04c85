import { getCountryBounds } from "@portolan/rules/countries/facts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { getBoundsCenter } from "@portolan/rules/geometry.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Map } from "~/containers/Map/Map";
import { formatHeadcount } from "./formatHeadcount";

// A marker stands for a whole country, so a closer view would suggest a place.
const MAX_FIT_ZOOM = 5;
const MAX_EXACT_COUNT = 9999;

const formatMarkerCount = (count) =>
  count > MAX_EXACT_COUNT ? `${Math.round(count / 1000)}k` : String(count);

/** A marker for each country, with its headcount, in the colour of its worst alert. */
export function CountryMap({ countries, selectedCountry, onSelect }) {
  const { t, i18n } = useTranslation();
  const markers = useMemo(
    () =>
      (countries ?? []).map((summary) => ({
        id: summary.country,
        ...getBoundsCenter(getCountryBounds(summary.country)),
        name: `${getCountryName(summary.country, i18n.language)}, ${formatHeadcount(summary, t)}`,
        label: formatMarkerCount(summary.presentCount + summary.arrivingCount),
        tone: summary.worstAlert
          ? `severity${summary.worstAlert.severity}`
          : "primary",
      })),
    [countries, t, i18n.language],
  );

  return (
    <Map
      label={t("rollCalls.whereabouts.map")}
      markers={markers}
      selectedMarkerId={selectedCountry}
      fitBounds={
        selectedCountry ? getCountryBounds(selectedCountry) : undefined
      }
      fitKey={selectedCountry ?? markers.length}
      maxFitZoom={MAX_FIT_ZOOM}
      style={styles.map}
      onMarkerPress={onSelect}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 2 } });
