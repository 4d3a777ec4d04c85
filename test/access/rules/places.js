import { ROLES } from "../../../rules/accounts.js";
import { createOwnPlace, OWN_PLACE } from "../../support/places.js";

const POSITION_QUERY = `lat=${OWN_PLACE.lat}&lng=${OWN_PLACE.lng}`;

const createPreparer =
  (getPath, body) =>
  async ({ admin }) => {
    const { id } = await createOwnPlace(admin);
    return { path: getPath(id), body, recordId: id };
  };

export const rules = [
  {
    route: "GET /poi",
    roles: ROLES,
    isolation: "hidden",
    isSharedByTravellers: true,
    prepare: createPreparer(
      () => `/poi?${POSITION_QUERY}&bbox=36.7,-1.3,36.9,-1.2&zoom=14`,
    ),
  },
  {
    route: "GET /poi/nearest",
    roles: ROLES,
    isolation: "hidden",
    isSharedByTravellers: true,
    prepare: createPreparer(() => `/poi/nearest?${POSITION_QUERY}`),
  },
  {
    route: "GET /places",
    roles: ["admin"],
    isolation: "hidden",
    prepare: createPreparer(() => "/places"),
  },
  { route: "GET /places/coverage", roles: ["admin"], isolation: "none" },
  {
    route: "GET /places/:id",
    roles: ["admin"],
    prepare: createPreparer((id) => `/places/${id}`),
  },
  {
    route: "PUT /places/:id",
    roles: ["admin"],
    prepare: createPreparer((id) => `/places/${id}`, OWN_PLACE),
  },
  {
    route: "DELETE /places/:id",
    roles: ["admin"],
    prepare: createPreparer((id) => `/places/${id}`),
  },
];
