export function registerTrips() {}
