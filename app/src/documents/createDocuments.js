export const createDocuments = () => ({});
