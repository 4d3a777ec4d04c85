export const APPEARANCE_BY_STATUS = {
  need_help: { tone: "assistance", icon: "alert-octagon" },
  waiting: { tone: "report", icon: "clock-outline" },
  safe: { tone: "live", icon: "check-circle" },
  not_there: { tone: "stale", icon: "map-marker-off" },
};
