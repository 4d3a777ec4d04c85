export const CREATE_TRACKING = "";
