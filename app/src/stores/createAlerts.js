export const createAlerts = () => ({});
