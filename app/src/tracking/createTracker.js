export const createTracker = () => ({});
