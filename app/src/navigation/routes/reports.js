export const reportsRoutes = [];
