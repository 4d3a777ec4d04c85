import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { Button } from "~/components/Button";
import { Dialog } from "~/components/Dialog";
import { Text } from "~/components/Text";
import { useServices } from "~/hooks/useServices";
import { RADIUS } from "~/theme/metrics";

const MESSAGE_DURATION_MS = 5000;

/** Draws the snackbar and the confirmation dialog of the feedback service. */
export function FeedbackHost() {
  const { feedback } = useServices();
  const { message, confirmation } = useStore(feedback.store);
  return (
    <>
      {message && (
        <Snackbar
          key={message.key}
          visible
          duration={MESSAGE_DURATION_MS}
          action={message.action}
          wrapperStyle={styles.snackbarWrapper}
          style={styles.snackbar}
          onDismiss={feedback.dismissMessage}
        >
          {message.text}
        </Snackbar>
      )}
      {confirmation && (
        <Dialog
          title={confirmation.title}
          dismissLabel={confirmation.dismissLabel}
          onDismiss={() => feedback.answerConfirmation(false)}
          actions={
            <Button
              isCompact
              label={confirmation.confirmLabel}
              isDestructive={confirmation.isDestructive}
              onPress={() => feedback.answerConfirmation(true)}
            />
          }
        >
          <Text>{confirmation.message}</Text>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a screen's footer.
  snackbarWrapper: { bottom: 76, maxWidth: 520, alignSelf: "center" },
  snackbar: { borderRadius: RADIUS.card },
});
