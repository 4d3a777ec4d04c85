export function registerTracking() {}
