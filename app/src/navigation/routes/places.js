export const placesRoutes = [];
