export function registerPlaces() {}
