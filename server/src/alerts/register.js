export function registerAlerts() {}
