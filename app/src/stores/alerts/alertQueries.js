export const PUBLISHED_ALERTS_KEY = ["alerts", "published"];
export const COUNTRY_ALERTS_KEY = ["alerts", "country"];

export const getCountryAlertsQuery = (country) => ({
  queryKey: [...COUNTRY_ALERTS_KEY, country],
  path: "/alerts",
  params: { country },
  isPersisted: true,
});

export const getAlertQuery = (id) => ({
  queryKey: ["alerts", "detail", id],
  path: `/alerts/${encodeURIComponent(id)}`,
});

/** @param {"current"|"ended"} status */
export const getPublishedAlertsQuery = (status) => ({
  queryKey: [...PUBLISHED_ALERTS_KEY, status],
  path: "/alerts/published",
  params: { status },
  isLive: true,
});

export const getReachQuery = (country) => ({
  queryKey: ["alerts", "reach", country],
  path: "/alerts/reach",
  params: { country },
  enabled: Boolean(country),
});
