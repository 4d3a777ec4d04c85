import { formatCoordinates } from "@portolan/rules/geometry.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { describePosition } from "~/geography/describePosition";
import { formatPlusCode } from "~/geography/formatPlusCode";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { usePosition } from "~/hooks/usePosition";
import { LocationNotice } from "./LocationNotice";
import { Map } from "./Map/Map";
import { VicinityRow } from "./VicinityRow";

function CopyableRow({ title, copyLabel, ...props }) {
  const { copyText } = useDeviceActions();
  return (
    <ListRow
      title={title}
      trailing={
        <IconButton
          icon="content-copy"
          label={copyLabel}
          style={styles.copyButton}
          onPress={() => copyText(title)}
        />
      }
      {...props}
    />
  );
}

function PositionCard({ position, hasMap }) {
  const { t } = useTranslation();
  const name = t("assistance.position.title");
  const marker = { ...position, id: "own", name, label: t("common.you") };

  return (
    <Card>
      {hasMap && (
        <Map isInteractive={false} markers={[marker]} style={styles.map} />
      )}
      <VicinityRow position={position} vicinity={describePosition(position)} />
      <CopyableRow
        icon="crosshairs-gps"
        title={formatCoordinates(position)}
        subtitle={t("assistance.position.coordinates")}
        copyLabel={t("map.copyCoordinates")}
      />
      <CopyableRow
        icon="map-marker-plus"
        title={formatPlusCode(position)}
        subtitle={t("assistance.position.plusCode")}
        copyLabel={t("assistance.position.copyPlusCode")}
      />
    </Card>
  );
}

/**
 * The device's position, to read aloud or copy.
 * @param {string} props.deniedMessage what having no location means on this screen
 */
export function OwnPosition({ hasMap, deniedMessage }) {
  const { t } = useTranslation();
  const { position, permission, isLocating } = usePosition();
  const canLocate = permission?.status === "granted" && permission.isEnabled;

  return (
    <>
      <SectionTitle title={t("assistance.position.title")} />
      <LocationNotice message={deniedMessage} />
      {position && <PositionCard position={position} hasMap={hasMap} />}
      {!position && canLocate && (
        <Card>
          <ListRow
            icon="crosshairs-question"
            title={t(
              `assistance.position.${isLocating ? "locating" : "unknown"}`,
            )}
            subtitle={t("assistance.position.noSignal")}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
  copyButton: { marginVertical: -4, marginRight: -10 },
});
