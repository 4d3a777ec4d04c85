export const MapView = null;
