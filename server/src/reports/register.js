export function registerReports() {}
