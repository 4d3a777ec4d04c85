import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useServices } from "~/hooks/useServices";
import { RADIUS } from "~/theme/metrics";

const MESSAGE_DURATION_MS = 5000;
const MIN_DURATION_MS = 2000;

/** Draws the message of `feedback.showMessage` at the bottom of its parent. */
export function MessageBar() {
  const { clock, feedback } = useServices();
  const { store, dismissMessage } = feedback;
  const message = useStore(store, (state) => state.message);
  useAnnouncement(message?.text);
  if (!message) return null;

  // Each scene mounts its own Snackbar, which would restart the full timeout.
  const remainingMs = MESSAGE_DURATION_MS - (clock.now() - message.createdAt);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        message.action ? styles.interactive : styles.passive,
      ]}
    >
      <Snackbar
        key={message.key}
        visible
        duration={Math.max(remainingMs, MIN_DURATION_MS)}
        action={message.action}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
        onDismiss={dismissMessage}
      >
        {message.text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  interactive: { pointerEvents: "box-none" },
  passive: { pointerEvents: "none" },
  wrapper: { maxWidth: 520, alignSelf: "center", paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.card },
});
