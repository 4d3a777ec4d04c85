import { View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";
import { useTheme } from "~/theme/useTheme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

/**
 * Fills a screen or pane that has nothing to show, and says what to do next.
 * @param {object} [props.action] Button props
 */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={36} color={tones.info.text} />
      </View>
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 24,
  },
  circle: {
    padding: 18,
    marginBottom: 8,
    borderRadius: 40,
    backgroundColor: tones.info.background,
  },
  text: { maxWidth: 360, textAlign: "center", textWrap: "balance" },
  action: { marginTop: 12 },
}));
