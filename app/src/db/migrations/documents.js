export const CREATE_DOCUMENTS = "";
