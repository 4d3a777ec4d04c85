import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribeToKeyboard(listener) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((event) =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether the on-screen keyboard is open. Always false in a browser. */
export const useIsKeyboardVisible = () =>
  useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
