import { readdirSync } from "node:fs";

/**
 * @typedef {object} AccessRule One row of the table, exported in `rules` by a file of ./rules.
 * @property {string} route method and Express path, such as "GET /trips/:id"
 * @property {string[]|"anyone"} roles
 * @property {string[]} [features] plan features that a traveller needs
 * @property {"not_found"|"hidden"|"none"} [isolation] what another organisation, or
 *   another traveller, gets: 404, or a reply without `recordId`. "none" is for
 *   a route that addresses no existing record of an organisation.
 * @property {boolean} [isSharedByTravellers] the record is the whole organisation's
 * @property {(organisation, server) => Promise<{path?, body?, headers?, recordId?}>} [prepare]
 *   creates what the request needs, for `organisation.traveller` where it has an owner
 */

const rulesDirectory = new URL("rules/", import.meta.url);
const modules = await Promise.all(
  readdirSync(rulesDirectory).map((file) => import(rulesDirectory + file)),
);

/** @type {AccessRule[]} */
export const rules = modules.flatMap((module) => module.rules);

/** Prepares a rule's valid request in a new organisation. */
export async function prepareRuleRequest(server, { route, prepare }) {
  const [method, path] = route.split(" ");
  const organisation = await server.createOrganisation();
  const request = await prepare?.(organisation, server);
  return { organisation, method, path, ...request };
}
