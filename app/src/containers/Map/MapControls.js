import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/IconButton";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";

const MIN_HEIGHT_FOR_ONE_GROUP = 190;
const MIN_HEIGHT_FOR_ZOOM_COLUMN = 118;

function ControlGroup({ controls, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {controls.map((control) => (
        <IconButton
          key={control.icon}
          color="text"
          style={styles.button}
          {...control}
        />
      ))}
    </View>
  );
}

/** Zoom and Recentre, in the side margins that fitted content leaves clear. */
export function MapControls({ mapHeight, onZoom, onFit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoomControls = [
    { icon: "plus", label: t("map.zoomIn"), onPress: () => onZoom(1) },
    { icon: "minus", label: t("map.zoomOut"), onPress: () => onZoom(-1) },
  ];
  const fitControl = {
    icon: "fit-to-screen-outline",
    label: t("map.fit"),
    onPress: onFit,
  };

  if (mapHeight >= MIN_HEIGHT_FOR_ONE_GROUP) {
    return (
      <ControlGroup
        controls={[...zoomControls, fitControl]}
        style={styles.bottomRight}
      />
    );
  }
  return (
    <>
      <ControlGroup
        controls={zoomControls}
        style={[
          styles.bottomRight,
          mapHeight < MIN_HEIGHT_FOR_ZOOM_COLUMN && styles.row,
        ]}
      />
      <ControlGroup controls={[fitControl]} style={styles.topLeft} />
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: {
    position: "absolute",
    gap: 1,
    backgroundColor: colors.hairline,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  bottomRight: { right: 10, bottom: 10 },
  row: { flexDirection: "row" },
  topLeft: { top: 10, left: 10 },
  button: { borderRadius: 0, backgroundColor: colors.card, outlineOffset: -4 },
}));
