export const liveMapRoutes = [];
