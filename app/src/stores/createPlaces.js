export const createPlaces = () => ({});
