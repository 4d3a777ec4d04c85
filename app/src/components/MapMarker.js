import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { FONTS, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const MARKER_SIZE = TOUCH_SIZE;

const DISC_SIZE = 34;
const SELECTED_DISC_SIZE = 42;
const HALO_OPACITY_HEX = "33";

/** A marker's picture on either platform's map: a short `label` or an `icon` on a disc. */
export const MapMarker = memo(function MapMarker({
  label,
  icon,
  tone = "primary",
  isSelected,
}) {
  const { colors, tones } = useTheme();
  const { text, background } = tones[tone];
  const haloColor = isSelected ? background : background + HALO_OPACITY_HEX;
  return (
    <View style={[styles.halo, { backgroundColor: haloColor }]}>
      <View
        style={[
          styles.disc,
          isSelected && styles.selectedDisc,
          { backgroundColor: background, borderColor: colors.card },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={isSelected ? 22 : 18} color={text} />
        ) : (
          <Text color={text} allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </View>
  );
});

const createCircleStyle = (size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: "center",
  justifyContent: "center",
});

const styles = StyleSheet.create({
  halo: createCircleStyle(MARKER_SIZE),
  disc: { ...createCircleStyle(DISC_SIZE), borderWidth: 2 },
  selectedDisc: createCircleStyle(SELECTED_DISC_SIZE),
  label: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
});
