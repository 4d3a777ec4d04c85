import { MINUTE_MS } from "@portolan/rules/durations.js";
import { TRACKING_NOTIFICATION } from "./notifySessionChange";

const NOTIFICATION_ID = "tracking-running";

/** The system's location task, with the notification that shows while it runs. */
export function createLocationTask({ platform, notifications, i18n }) {
  const { backgroundLocation } = platform;

  return {
    /** Registers the task, or replaces its options. Rejects when the system refuses. */
    async start({ intervalMin, isShared }) {
      // Android cannot change this text from the background, so it claims no upload.
      const title = i18n.t("tracking.running");
      const body = i18n.t(
        `tracking.notifications.${isShared ? "runningShared" : "runningPrivate"}`,
      );
      const intervalMs = intervalMin * MINUTE_MS;
      await backgroundLocation.start({ intervalMs, title, body });
      if (backgroundLocation.hasOwnNotification) return;
      await notifications.show({
        ...TRACKING_NOTIFICATION,
        id: NOTIFICATION_ID,
        title,
        body,
        isOngoing: true,
      });
    },

    async stop() {
      await backgroundLocation.stop();
      await notifications.dismiss(NOTIFICATION_ID);
    },
  };
}
