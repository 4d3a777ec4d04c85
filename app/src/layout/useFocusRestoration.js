import { useCallback, useRef } from "react";
import { Platform } from "react-native";

/**
 * A browser drops the keyboard focus when its element is hidden. Pass `recordFocus`
 * as a View's `onFocus`, and call `restoreFocus` when that View is shown again.
 */
export function useFocusRestoration() {
  const lastFocusedElement = useRef(null);

  function recordFocus(event) {
    // On a phone, focusing a field again would open the keyboard.
    if (Platform.OS === "web") lastFocusedElement.current = event.target;
  }

  const restoreFocus = useCallback(() => {
    const element = lastFocusedElement.current;
    if (!element) return;
    const { activeElement, body } = element.ownerDocument;
    if (activeElement === body) element.focus({ preventScroll: true });
  }, []);

  return { recordFocus, restoreFocus };
}
