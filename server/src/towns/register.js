export function registerTowns() {}
