export const createTrips = () => ({});
