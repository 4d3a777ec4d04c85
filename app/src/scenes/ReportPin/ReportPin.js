import { getCountryBounds } from "@portolan/rules/countries/facts.js";
import { formatCoordinates } from "@portolan/rules/geometry.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { ListRow } from "~/components/ListRow";
import { SearchField } from "~/components/SearchField";
import { Text } from "~/components/Text";
import { PinMap } from "~/containers/Report/PinMap";
import { describePosition } from "~/geography/describePosition";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useDraftPosition } from "~/hooks/useDraftPosition";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { Screen } from "~/layout/Screen";
import { PinSearchResults } from "./PinSearchResults";

function PinSummary({ pin }) {
  const formatVicinity = useVicinityFormatter();
  return (
    <ListRow
      role="status"
      icon="map-marker"
      title={formatVicinity(describePosition(pin))}
      subtitle={formatCoordinates(pin)}
      style={styles.summary}
    />
  );
}

/** Places the draft's pin by map, town or coordinates. The last two need no network. */
export function ReportPin() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useCurrentCountry();
  const { position, automaticPosition, setPin } = useDraftPosition();
  const [candidate, setCandidate] = useState(position);
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";

  function selectResult(result) {
    Keyboard.dismiss();
    setCandidate(result);
    setQuery("");
  }

  function savePin(pin) {
    setPin(pin && { lat: pin.lat, lng: pin.lng });
    navigation.popTo("ReportRisk");
  }

  const footer = (
    <>
      {candidate && <PinSummary pin={candidate} />}
      <Button
        label={t("reports.pin.confirm")}
        disabled={!candidate}
        onPress={() => savePin(candidate)}
      />
      {automaticPosition && position.isPinned && (
        <Button
          variant="text"
          icon="crosshairs-gps"
          label={t("reports.pin.useDevice")}
          onPress={() => savePin(undefined)}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="column"
      title={t("reports.pin.title")}
      footer={!isSearching && footer}
    >
      <View style={styles.search}>
        <SearchField
          label={t("reports.pin.search")}
          value={query}
          onChange={setQuery}
        />
        {!isSearching && <Text variant="caption">{t("reports.pin.hint")}</Text>}
      </View>
      {isSearching ? (
        <PinSearchResults
          query={query}
          country={country}
          onSelect={selectResult}
        />
      ) : (
        <PinMap
          position={candidate}
          fitBounds={
            !candidate && country ? getCountryBounds(country) : undefined
          }
          style={styles.map}
          onMapPress={setCandidate}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
  map: { flex: 1 },
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
