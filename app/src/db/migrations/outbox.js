export const CREATE_OUTBOX = "";
