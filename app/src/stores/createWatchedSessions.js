export const createWatchedSessions = () => ({});
