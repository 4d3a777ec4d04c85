import { useContext } from "react";
import { Modal as NativeModal } from "react-native";
import { ModalContext } from "./ModalContext";

/** A layer over the whole window, system bars included. Other props go to React Native's Modal. */
export function Modal({ label, onDismiss, children, ...props }) {
  const { isVisible, overlay } = useContext(ModalContext);
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onDismiss}
      {...props}
    >
      {children}
      {overlay}
    </NativeModal>
  );
}
