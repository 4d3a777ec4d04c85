import { getDistanceM } from "@portolan/rules/geometry.js";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "~/components/IconButton";
import { PlaceDetails } from "~/containers/Places/PlaceDetails";
import { PlaceRow } from "~/containers/Places/PlaceRow";
import { useHardwareBack } from "~/hooks/useHardwareBack";
import { useFormat } from "~/i18n/useFormat";

export function SelectedPlace({ place, scope: { position, origin }, onClose }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  useHardwareBack(onClose);

  const start =
    position && origin.kind !== "town" ? { ...position, kind: "user" } : origin;
  const distanceLabel =
    start &&
    t(`places.distance.${start.kind}`, {
      distance: formatDistance(getDistanceM(start, place)),
      town: start.town,
    });
  return (
    <ScrollView aria-live="polite">
      <PlaceRow
        place={place}
        maxLines={undefined}
        style={styles.title}
        trailing={
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={onClose}
          />
        }
      />
      <View style={styles.details}>
        <PlaceDetails place={place} distanceLabel={distanceLabel} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: 4 },
  details: { paddingHorizontal: 16, paddingBottom: 12 },
});
