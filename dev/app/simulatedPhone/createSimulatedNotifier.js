/** @returns {import("~/platform/interface").Notifier} */
export function createSimulatedNotifier(phone) {
  const listOthers = (id) =>
    phone.getState().notifications.filter((shown) => shown.id !== id);
  const dismiss = async (id) =>
    phone.setState({ notifications: listOthers(id) });

  return {
    async setChannels() {},

    async getPermission() {
      const status = phone.getState().notificationPermission;
      return { status, canAskAgain: status !== "denied" };
    },

    async requestPermission() {
      const { notificationPermission, isPromptAccepted } = phone.getState();
      if (notificationPermission === "undetermined") {
        phone.setState({
          notificationPermission: isPromptAccepted ? "granted" : "denied",
        });
      }
    },

    show: async (notification) =>
      phone.setState({
        notifications: [...listOthers(notification.id), notification],
      }),
    dismiss,
    dismissAll: async () => phone.setState({ notifications: [] }),

    onOpen: (listener) =>
      phone.subscribe(({ tappedNotification }, previous) => {
        if (tappedNotification === previous.tappedNotification) return;
        dismiss(tappedNotification.id);
        listener(tappedNotification.path);
      }),
  };
}
