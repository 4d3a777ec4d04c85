import { addTripRoutes } from "./routes.js";

export function registerTrips(context) {
  addTripRoutes(context);
}
