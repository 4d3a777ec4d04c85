import { StyleSheet, View } from "react-native";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";

/** An icon on a rounded square of a theme tone, to lead a ListRow. */
export function IconTile({ icon, tone = "info" }) {
  const { text, background, border } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: background, borderColor: border },
      ]}
    >
      <Icon name={icon} size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderWidth: 1,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
});
