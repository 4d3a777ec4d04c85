import { View } from "react-native";
import { Text } from "~/components/Text";
import { getMetresPerPoint } from "~/geography/camera";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";

const MAX_WIDTH = 80;
// A phone's map has its provider's logo in this corner, which must stay visible.
const BOTTOM_BY_DEVICE_KIND = { phone: 40, browser: 10 };

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * [5, 2, 1].find((factor) => factor * magnitude <= value);
}

export function ScaleBar({ camera }) {
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const bottom = BOTTOM_BY_DEVICE_KIND[useServices().platform.deviceKind];
  const metresPerPoint = getMetresPerPoint(camera);
  const distanceM = roundDownToStep(MAX_WIDTH * metresPerPoint);
  return (
    <View aria-hidden style={[styles.scale, { bottom }]}>
      <Text variant="caption" allowFontScaling={false} style={styles.label}>
        {formatDistance(distanceM)}
      </Text>
      <View style={[styles.bar, { width: distanceM / metresPerPoint }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scale: { position: "absolute", left: 10, pointerEvents: "none" },
  label: { marginLeft: 4, marginBottom: -3, fontSize: 11, lineHeight: 15 },
  bar: {
    height: 5,
    borderColor: colors.muted,
    borderWidth: 1,
    borderTopWidth: 0,
  },
}));
