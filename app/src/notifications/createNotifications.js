import { createStore } from "zustand/vanilla";

const CHANNELS = [
  { id: "alerts", isUrgent: true },
  { id: "assistance", isUrgent: true },
  { id: "tracking", isUrgent: false },
];

/** Local notifications, and the permission to show them. */
export function createNotifications({
  platform: { notifier },
  session,
  i18n,
  events,
  runPermissionPrompt,
}) {
  const store = createStore(() => ({ permission: null }));

  const createChannels = () =>
    notifier.setChannels(
      CHANNELS.map((channel) => ({
        ...channel,
        name: i18n.t(`common.channels.${channel.id}`),
      })),
    );

  async function refreshPermission() {
    const permission = await notifier.getPermission();
    store.setState({ permission });
    return permission;
  }

  events.on("signedIn", refreshPermission);
  events.on("foreground", refreshPermission);
  session.addEndHandler(async ({ reason }) => {
    if (reason === "signOut") await notifier.dismissAll();
  });
  // An expired session keeps its notifications, which another user must not read.
  session.store.subscribe(({ user }, { expiredUser }) => {
    const isAnotherUser = user && expiredUser && user.id !== expiredUser.id;
    if (isAnotherUser) notifier.dismissAll().catch(console.warn);
  });

  return {
    store,

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannels();
      await runPermissionPrompt(notifier.requestPermission);
      return refreshPermission();
    },

    /**
     * Shows a notification when permitted. Never rejects, as no work depends on it.
     * @param {import("~/platform/interface").LocalNotification} notification
     */
    async show(notification) {
      try {
        if ((await refreshPermission()).status !== "granted") return;
        await createChannels();
        await notifier.show(notification);
      } catch (error) {
        console.warn(`Cannot show notification ${notification.id}`, error);
      }
    },

    dismiss: (id) => notifier.dismiss(id).catch(console.warn),
  };
}
