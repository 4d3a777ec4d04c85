import { addOrganisationRoutes } from "./routes.js";

export function registerOrganisations(context) {
  addOrganisationRoutes(context);
}
