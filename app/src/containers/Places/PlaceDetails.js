import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Icon } from "~/components/Icon";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="link" />
      <Text selectable style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

function SourceCredit({ place: { isOwn, source, sourceDate, updatedAt } }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const undatedKey = isOwn ? "own" : "imported";
  return (
    <Text variant="caption">
      {t(`places.source.${sourceDate ? "dated" : undatedKey}`, {
        source:
          source === "OpenStreetMap" ? t("places.credits.osmAuthors") : source,
        date: sourceDate ? formatDate(sourceDate) : formatDay(updatedAt),
      })}
    </Text>
  );
}

/**
 * What follows a place's title: its facts, Directions, Call and its source.
 * @param {string|null} props.distanceLabel such as "1.2 km from you"
 */
export function PlaceDetails({ place, distanceLabel }) {
  const { t } = useTranslation();
  const { dialNumber, openUrl } = useDeviceActions();
  const { links } = useServices().platform;
  return (
    <View style={styles.details}>
      {place.translatedName && <Fact icon="translate" text={place.name} />}
      <Fact icon="map-marker" text={place.address ?? t("places.noAddress")} />
      {distanceLabel && (
        <Fact icon="map-marker-distance" text={distanceLabel} />
      )}
      {place.phone && <Fact icon="phone" text={formatPhone(place.phone)} />}
      <Row style={styles.actions}>
        <Button
          icon="directions"
          label={t("places.directions")}
          style={styles.action}
          onPress={() => openUrl(links.getDirectionsUrl(place))}
        />
        {place.phone && (
          <Button
            variant="outlined"
            icon="phone"
            label={t("common.call")}
            style={styles.action}
            onPress={() => dialNumber(place.phone)}
          />
        )}
      </Row>
      <SourceCredit place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  fact: { flexDirection: "row", gap: 10 },
  factText: { flex: 1 },
  actions: { marginVertical: 6 },
  action: { flexGrow: 1, paddingHorizontal: 12 },
});
