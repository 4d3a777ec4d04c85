import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

/** @returns {import("../interface").Notifier} */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: !request.content.data?.isOngoing,
      shouldShowList: true,
      shouldPlaySound: !request.content.data?.isOngoing,
      shouldSetBadge: false,
    }),
  });

  return {
    async setChannels(channels) {
      if (Platform.OS !== "android") return;
      for (const { id, name, isUrgent } of channels) {
        const importance = isUrgent ? HIGH : DEFAULT;
        await Notifications.setNotificationChannelAsync(id, {
          name,
          importance,
        });
      }
    },

    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      return { status, canAskAgain };
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },

    async show({ id, channel, title, body, path, isOngoing = false }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { path, isOngoing },
          sound: !isOngoing,
          interruptionLevel: isOngoing ? "passive" : "active",
          sticky: isOngoing,
          autoDismiss: !isOngoing,
        },
        trigger: { channelId: channel },
      });
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    onOpen(listener) {
      function handleResponse(response) {
        const path = response?.notification.request.content.data?.path;
        if (!path) return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    },
  };
}
