export const backgroundLocation = null;
