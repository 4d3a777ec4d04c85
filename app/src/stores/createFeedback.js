import { createStore } from "zustand/vanilla";

/** The app's one snackbar, confirmation dialog and browser-title count. */
export function createFeedback({ clock, events }) {
  const store = createStore(() => ({
    message: null,
    confirmation: null,
    modalIds: [],
    titleCount: 0,
  }));
  let messageCount = 0;

  function answerConfirmation(isConfirmed) {
    store.getState().confirmation?.resolve(isConfirmed);
    store.setState({ confirmation: null });
  }

  events.on("signedOut", () => {
    answerConfirmation(false);
    store.setState({ message: null, titleCount: 0 });
  });

  return {
    store,
    answerConfirmation,

    /** @param {{label: string, onPress: () => void}} [action] */
    showMessage: (text, action) =>
      store.setState({
        message: { key: ++messageCount, text, action, createdAt: clock.now() },
      }),
    dismissMessage: () => store.setState({ message: null }),

    /**
     * Records an open modal, since the snackbar must be drawn inside the topmost one.
     * @returns {() => void} call it when the modal closes
     */
    registerModal(id) {
      store.setState(({ modalIds }) => ({ modalIds: [...modalIds, id] }));
      return () =>
        store.setState(({ modalIds }) => ({
          modalIds: modalIds.filter((otherId) => otherId !== id),
        }));
    },

    /**
     * Asks a yes-or-no question. iOS cannot show it above another open Dialog.
     * @param {{title: string, message: string, confirmLabel: string, dismissLabel?: string, isDestructive?: boolean}} question
     * @returns {Promise<boolean>}
     */
    confirm(question) {
      answerConfirmation(false);
      return new Promise((resolve) =>
        store.setState({ confirmation: { ...question, resolve } }),
      );
    },

    /** Shows how many things need attention in the browser tab's title. */
    setTitleCount: (titleCount) => store.setState({ titleCount }),
  };
}
