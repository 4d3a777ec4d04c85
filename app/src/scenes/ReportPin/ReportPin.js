import { getCountryBounds } from "@portolan/rules/countries/facts.js";
import { formatCoordinates } from "@portolan/rules/geometry.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Icon } from "~/components/Icon";
import { IconButton } from "~/components/IconButton";
import { SearchField } from "~/components/SearchField";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { PinMap } from "~/containers/Report/PinMap";
import { describePosition } from "~/geography/describePosition";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useDraftPosition } from "~/hooks/useDraftPosition";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { Screen } from "~/layout/Screen";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { PinSearchResults } from "./PinSearchResults";

function PinSummary({ pin }) {
  const formatVicinity = useVicinityFormatter();
  const vicinity = formatVicinity(describePosition(pin));
  useAnnouncement(vicinity);
  return (
    <View role="status" aria-live="polite" style={styles.summary}>
      <Icon name="map-marker" color="link" />
      <View style={styles.flexible}>
        <Text variant="strong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {vicinity}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatCoordinates(pin)}
        </Text>
      </View>
    </View>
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
    </>
  );

  return (
    <Screen
      layout="column"
      title={t("reports.pin.title")}
      actions={
        automaticPosition && (
          <IconButton
            icon="crosshairs-gps"
            tone="header"
            label={t("reports.pin.useDevice")}
            onPress={() => savePin(undefined)}
          />
        )
      }
      footer={!isSearching && footer}
    >
      <View style={styles.search}>
        <SearchField
          label={t("reports.pin.search")}
          value={query}
          onChange={setQuery}
        />
        {!isSearching && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t("reports.pin.hint")}
          </Text>
        )}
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
          style={styles.flexible}
          onMapPress={setCandidate}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
  flexible: { flex: 1 },
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
});
