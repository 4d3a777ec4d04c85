import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Text } from "./Text";

/** @param {{label: string, onPress: () => void}} [props.action] a link at the end */
export function SectionTitle({ title, action }) {
  return (
    <View style={styles.row}>
      <Text
        variant="section"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    marginTop: 4,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -13, marginHorizontal: -8 },
});
