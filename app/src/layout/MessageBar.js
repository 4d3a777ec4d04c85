import { useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useServices } from "~/hooks/useServices";
import { RADIUS } from "~/theme/metrics";

const MESSAGE_DURATION_MS = 5000;
const MIN_DURATION_MS = 2000;

function CurrentMessage({ style }) {
  const { clock, feedback } = useServices();
  const { store, dismissMessage } = feedback;
  const message = useStore(store, (state) => state.message);
  useAnnouncement(message?.text);
  if (!message) return null;

  // Each scene and modal mounts its own Snackbar, which would restart the full timeout.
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
        wrapperStyle={[styles.wrapper, style]}
        style={styles.snackbar}
        onDismiss={dismissMessage}
      >
        {message.text}
      </Snackbar>
    </View>
  );
}

/** Draws the message of `feedback.showMessage` at the bottom of its parent, unless a modal is open. */
export function MessageBar() {
  const { store } = useServices().feedback;
  const isCovered = useStore(store, (state) => state.modalIds.length > 0);
  return isCovered ? null : <CurrentMessage />;
}

/** Draws that message in the topmost modal, at the top, clear of its buttons and the keyboard. */
export function ModalMessageBar() {
  const { store, registerModal } = useServices().feedback;
  const { top } = useSafeAreaInsets();
  const id = useId();
  useEffect(() => registerModal(id), [registerModal, id]);
  const isTopmost = useStore(store, (state) => state.modalIds.at(-1) === id);
  if (!isTopmost) return null;
  return <CurrentMessage style={{ position: "relative", marginTop: top }} />;
}

const styles = StyleSheet.create({
  interactive: { pointerEvents: "box-none" },
  passive: { pointerEvents: "none" },
  wrapper: { maxWidth: 520, alignSelf: "center", paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.card },
});
