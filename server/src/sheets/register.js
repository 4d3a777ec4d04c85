export function registerSheets() {}
