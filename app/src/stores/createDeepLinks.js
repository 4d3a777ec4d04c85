import { createStore } from "zustand/vanilla";

/** Holds the screen that a notification or link asked for, until a signed-in navigator opens it. */
export function createDeepLinks({ platform }) {
  const store = createStore(() => ({ pendingPath: null }));
  const setPendingPath = (pendingPath) => store.setState({ pendingPath });
  platform.notifier.onOpen(setPendingPath);
  return { store, setPendingPath };
}
