import { formatCoordinates } from "@portolan/rules/geometry.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { useIsLargeText } from "~/components/useIsLargeText";
import { describePosition } from "~/geography/describePosition";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";
import { VicinityRow } from "./VicinityRow";

/**
 * Rows that say where a position is, for a Card or a side pane.
 * @param {{lat, lng, accuracyM?, recordedAt?}} props.position
 * @param {import("@portolan/rules/towns.js").Vicinity} [props.vicinity] the
 *   server's; by default it is worked out on the device
 */
export function PositionDetails({ position, vicinity: serverVicinity }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { copyText, openUrl } = useDeviceActions();
  const { links } = useServices().platform;
  const isLargeText = useIsLargeText();
  const now = useNow();

  const vicinity = serverVicinity ?? describePosition(position);
  const coordinates = formatCoordinates(position);
  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="content-copy"
        label={t("map.copyCoordinates")}
        onPress={() => copyText(coordinates)}
      />
      <IconButton
        icon="open-in-new"
        label={t("map.openInMaps")}
        onPress={() => openUrl(links.getMapUrl(position))}
      />
    </View>
  );

  return (
    <>
      <VicinityRow position={position} vicinity={vicinity} />
      <Divider />
      {vicinity.timeZone && (
        <>
          <ListRow
            icon="clock-outline"
            title={t("map.localTime", {
              time: formatTime(now, vicinity.timeZone),
            })}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="crosshairs-gps"
        title={coordinates}
        trailing={!isLargeText && actions}
      >
        {isLargeText && actions}
      </ListRow>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", marginVertical: -4, marginRight: -10 },
});
