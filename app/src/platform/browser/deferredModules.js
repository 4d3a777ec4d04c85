// The browser's second download. It is one module because Expo moves whatever two
// import() targets share, such as the country polygons, back into the first.
export { getRoleRoutes } from "~/navigation/routes";
export { MapView } from "./map/MapView";
