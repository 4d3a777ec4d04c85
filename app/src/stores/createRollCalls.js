export const createRollCalls = () => ({});
