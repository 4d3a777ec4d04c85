import { ROLES } from "../../../rules/accounts.js";
import {
  createAlertInput,
  followCountries,
  publishTestAlert,
} from "../../support/alerts.js";

/** Publishes an alert, then builds the request from its id. */
const prepareWithAlert =
  (getRequest) =>
  async ({ admin, traveller }) => {
    await followCountries(traveller, "KE");
    const { id } = await publishTestAlert(admin);
    return { recordId: id, ...getRequest?.(id) };
  };

export const rules = [
  {
    route: "GET /alerts",
    roles: ROLES,
    isolation: "hidden",
    isSharedByTravellers: true,
    prepare: prepareWithAlert(() => ({ path: "/alerts?country=KE" })),
  },
  {
    route: "GET /alerts/inbox",
    roles: ROLES,
    isolation: "hidden",
    prepare: prepareWithAlert(),
  },
  {
    route: "GET /alerts/published",
    roles: ["admin"],
    isolation: "hidden",
    prepare: prepareWithAlert(),
  },
  {
    route: "GET /alerts/reach",
    roles: ["admin"],
    isolation: "none",
    prepare: () => ({ path: "/alerts/reach?country=KE" }),
  },
  {
    route: "GET /alerts/:id",
    roles: ROLES,
    isolation: "not_found",
    isSharedByTravellers: true,
    prepare: prepareWithAlert((id) => ({ path: `/alerts/${id}` })),
  },
  {
    route: "POST /alerts",
    roles: ["admin"],
    isolation: "not_found",
    prepare: prepareWithAlert((id) => ({ body: createAlertInput({ id }) })),
  },
  {
    route: "PUT /alerts/:id",
    roles: ["admin"],
    isolation: "not_found",
    prepare: prepareWithAlert((id) => ({
      path: `/alerts/${id}`,
      body: createAlertInput({ severity: 1 }),
    })),
  },
  {
    route: "POST /alerts/:id/withdraw",
    roles: ["admin"],
    isolation: "not_found",
    prepare: prepareWithAlert((id) => ({ path: `/alerts/${id}/withdraw` })),
  },
];
