import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { Field } from "~/components/Field";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { LocationNotice } from "~/containers/LocationNotice";
import { PinMap } from "~/containers/Report/PinMap";
import { describePosition } from "~/geography/describePosition";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { useFormat } from "~/i18n/useFormat";

function PositionCard({ position, onMove }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const formatVicinity = useVicinityFormatter();

  function formatSource({ isPinned, accuracyM }) {
    if (isPinned) return t("reports.position.pinned");
    if (accuracyM === null) return t("reports.position.device");
    const distance = formatDistance(accuracyM);
    return t("reports.position.deviceWithin", { distance });
  }

  return (
    <Card>
      <PinMap isInteractive={false} position={position} style={styles.map} />
      <ListRow
        icon="map-marker"
        title={formatVicinity(describePosition(position))}
        subtitle={formatSource(position)}
        onPress={onMove}
      >
        <Text variant="label" color="link" style={styles.action}>
          {t("reports.position.move")}
        </Text>
      </ListRow>
    </Card>
  );
}

export function PositionField({ position, isLocating, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPinScreen = () => navigation.navigate("ReportPin");

  return (
    <Field label={t("reports.form.position")} error={error}>
      {position ? (
        <PositionCard position={position} onMove={openPinScreen} />
      ) : (
        <>
          <LocationNotice message={t("reports.position.notice")} />
          <Card>
            <ListRow
              icon="map-marker-plus-outline"
              title={t("reports.pin.title")}
              subtitle={t(
                `reports.position.${isLocating ? "locating" : "none"}`,
              )}
              onPress={openPinScreen}
            />
          </Card>
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 130 },
  action: { marginTop: 2 },
});
