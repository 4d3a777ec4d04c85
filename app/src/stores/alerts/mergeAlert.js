/** Returns `alerts`, newest first, with `alert` added or replaced, or removed if withdrawn. */
export const mergeAlert = (alerts, alert) =>
  [alert, ...alerts.filter(({ id }) => id !== alert.id)]
    .filter(({ withdrawnAt }) => !withdrawnAt)
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
