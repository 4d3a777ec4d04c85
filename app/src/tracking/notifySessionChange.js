export const TRACKING_NOTIFICATION = {
  channel: "tracking",
  path: "secure-trip",
};

const TOPICS = ["stop", "battery", "health", "sharing"];

function getBatteryKey({ isIntervalForced, intervalMin, chosenIntervalMin }) {
  if (isIntervalForced) return "lowBattery";
  return intervalMin !== chosenIntervalMin && "notifications.batteryRecovered";
}

/** The `{title, body}` of each notification that a session calls for, by topic. */
function describeNotifications({ t }, trackingSession) {
  const { stoppedAt, stopReason, isStopUnread } = trackingSession;
  if (isStopUnread) {
    const title = t("tracking.stopped.title");
    return { stop: { title, body: t(`tracking.stopped.${stopReason}`) } };
  }
  if (stoppedAt) return {};

  const { intervalMin, healthWarning, wasUnshared } = trackingSession;
  const translateKey = (key) =>
    key && {
      title: t(`tracking.${key}.title`),
      body: t(`tracking.${key}.message`, { intervalMin }),
    };
  return {
    battery: translateKey(getBatteryKey(trackingSession)),
    health: translateKey(healthWarning && `health.${healthWarning}`),
    sharing: translateKey(wasUnshared && "notifications.unshared"),
  };
}

/**
 * Shows, replaces or dismisses notifications, each once, after a session changes.
 * @param previous null for a new session, which clears those of the one before
 */
export async function notifySessionChange(
  { notifications, i18n },
  previous,
  next,
) {
  const previousTexts = previous && describeNotifications(i18n, previous);
  const nextTexts = describeNotifications(i18n, next);

  for (const topic of TOPICS) {
    const id = `tracking-${topic}`;
    const text = nextTexts[topic];
    if (previousTexts && previousTexts[topic]?.body === text?.body) continue;
    if (text)
      await notifications.show({ ...TRACKING_NOTIFICATION, id, ...text });
    else await notifications.dismiss(id);
  }
}
