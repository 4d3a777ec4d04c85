import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/IconButton";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";

const MIN_HEIGHT_FOR_COLUMN = 190;

export function MapControls({ mapHeight, onZoom, onFit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controls = [
    { icon: "plus", label: t("map.zoomIn"), onPress: () => onZoom(1) },
    { icon: "minus", label: t("map.zoomOut"), onPress: () => onZoom(-1) },
    { icon: "fit-to-screen-outline", label: t("map.fit"), onPress: onFit },
  ];
  return (
    <View
      style={[styles.controls, mapHeight < MIN_HEIGHT_FOR_COLUMN && styles.row]}
    >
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

const useStyles = defineStyles(({ colors }) => ({
  controls: {
    position: "absolute",
    right: 10,
    bottom: 10,
    gap: 1,
    backgroundColor: colors.hairline,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  row: { flexDirection: "row" },
  button: { borderRadius: 0, backgroundColor: colors.card, outlineOffset: -4 },
}));
