// A hidden tab stays active: an operator must hear a new case from another tab.
export const appState = {
  isActive: () => true,
  isVisible: () => !document.hidden,
  subscribe: (listener) =>
    document.addEventListener("visibilitychange", () => {
      if (!document.hidden) listener(true);
    }),
};
