export const secureTripRoutes = [];
