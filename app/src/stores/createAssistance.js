export const createAssistance = () => ({});
