export const alertsRoutes = [];
