import { PERSON_STATUSES } from "@portolan/rules/rollCalls.js";
import { StyleSheet, View } from "react-native";
import { APPEARANCE_BY_STATUS } from "~/containers/RollCall/statusAppearance";
import { useTheme } from "~/theme/useTheme";

/** A decorative bar of each status's share: show the counts beside it. */
export function CountsBar({ counts }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {PERSON_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            {
              flexGrow: counts[status],
              backgroundColor:
                tones[APPEARANCE_BY_STATUS[status].tone].background,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2 },
  // One person among thousands stays visible.
  segment: { minWidth: 8, height: 8, borderRadius: 4 },
});
