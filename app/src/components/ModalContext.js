import { createContext } from "react";

/** What the surrounding screen gives to each Modal: whether it shows, and an element to draw above it. */
export const ModalContext = createContext({ isVisible: true, overlay: null });
