export const rollCallsRoutes = [];
