const STATUSES = {
  live: { labelKey: "liveMap.status.live", tone: "live", badgeTone: "success" },
  stale: {
    labelKey: "liveMap.status.stale",
    icon: "clock-alert-outline",
    tone: "stale",
    badgeTone: "stale",
  },
  waiting: {
    labelKey: "liveMap.status.waiting",
    icon: "crosshairs-question",
    tone: "locked",
    badgeTone: "neutral",
  },
  unknown: {
    labelKey: "liveMap.status.unknown",
    icon: "cloud-off-outline",
    tone: "primary",
    badgeTone: "neutral",
  },
};

/** @param {boolean} isCurrent whether the Console is in contact with the server */
export function getSessionStatus(session, isCurrent) {
  if (session.stale) return STATUSES.stale;
  if (!isCurrent) return STATUSES.unknown;
  return session.lastFix ? STATUSES.live : STATUSES.waiting;
}
