import { StyleSheet, View } from "react-native";
import { useTheme } from "~/theme/useTheme";
import { Text } from "./Text";

/** The first letters of the first and last words of a name. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

export function Avatar({ name, tone = "primary" }) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: background }]}>
      <Text variant="label" color={text} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
  },
});
