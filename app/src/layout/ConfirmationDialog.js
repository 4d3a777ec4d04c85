import { useStore } from "zustand";
import { Button } from "~/components/Button";
import { Dialog } from "~/components/Dialog";
import { Text } from "~/components/Text";
import { useServices } from "~/hooks/useServices";
import { ModalProvider } from "./ModalProvider";

/** Draws the question of `feedback.confirm`. */
export function ConfirmationDialog() {
  const { store, answerConfirmation } = useServices().feedback;
  const confirmation = useStore(store, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, dismissLabel, isDestructive } =
    confirmation;
  return (
    <ModalProvider isVisible>
      <Dialog
        title={title}
        dismissLabel={dismissLabel}
        actions={
          <Button
            isCompact
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => answerConfirmation(true)}
          />
        }
        onDismiss={() => answerConfirmation(false)}
      >
        <Text>{message}</Text>
      </Dialog>
    </ModalProvider>
  );
}
