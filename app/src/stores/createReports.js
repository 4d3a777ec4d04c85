export const createReports = () => ({});
