import { useMemo } from "react";
import { ModalContext } from "~/components/ModalContext";
import { ModalMessageBar } from "./MessageBar";

/**
 * Draws the snackbar above any Modal among `children`.
 * @param {boolean} props.isVisible false hides those Modals, which would cover the next scene
 */
export function ModalProvider({ isVisible, children }) {
  const value = useMemo(
    () => ({ isVisible, overlay: <ModalMessageBar /> }),
    [isVisible],
  );
  return <ModalContext value={value}>{children}</ModalContext>;
}
