import { getCountryName } from "@portolan/rules/countries/names.js";
import { formatCoordinates } from "@portolan/rules/geometry.js";
import { parseCoordinates } from "@portolan/rules/parseCoordinates.js";
import { getTownName } from "@portolan/rules/townNames.js";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { describePosition } from "~/geography/describePosition";
import { searchMainTowns } from "~/geography/mainTowns";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";

/** The coordinates or bundled towns that `query` names, those of `country` first. */
export function PinSearchResults({ query, country, onSelect }) {
  const { t, i18n } = useTranslation();
  const formatVicinity = useVicinityFormatter();
  const coordinates = parseCoordinates(query);
  const towns = new Set([
    ...searchMainTowns(query, { country }),
    ...searchMainTowns(query),
  ]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.results}
    >
      {!coordinates && towns.size === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title={t("reports.pin.noMatch")}
          message={t("reports.pin.noMatchHint")}
        />
      ) : (
        <Card>
          {coordinates && (
            <ListRow
              icon="crosshairs-gps"
              title={formatCoordinates(coordinates)}
              subtitle={formatVicinity(describePosition(coordinates))}
              onPress={() => onSelect(coordinates)}
            />
          )}
          {[...towns].map(({ name, country: code, lat, lng }) => (
            <ListRow
              key={`${name},${lat},${lng}`}
              icon="city-variant-outline"
              title={getTownName({ name, country: code }, i18n.language)}
              subtitle={getCountryName(code, i18n.language)}
              onPress={() => onSelect({ lat, lng })}
            />
          ))}
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: { paddingHorizontal: 16, paddingBottom: 16 },
});
