export const assistanceRoutes = [];
