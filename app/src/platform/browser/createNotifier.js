/** @returns {import("../interface").Notifier} */
export function createNotifier() {
  const shownById = new Map();
  let openListener;

  return {
    async setChannels() {},

    async getPermission() {
      // Safari on iOS has no Notification outside installed web apps.
      const state = window.Notification?.permission ?? "denied";
      const canAskAgain = state === "default";
      return { status: canAskAgain ? "undetermined" : state, canAskAgain };
    },

    async requestPermission() {
      await window.Notification?.requestPermission();
    },

    async show({ id, title, body, path }) {
      const notification = new Notification(title, { body, tag: id });
      notification.addEventListener("click", () => {
        window.focus();
        notification.close();
        openListener(path);
      });
      shownById.set(id, notification);
    },

    async dismiss(id) {
      shownById.get(id)?.close();
      shownById.delete(id);
    },

    async dismissAll() {
      for (const notification of shownById.values()) notification.close();
      shownById.clear();
    },

    onOpen(listener) {
      openListener = listener;
    },
  };
}
