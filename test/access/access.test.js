import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { after, describe, test } from "node:test";
import { FEATURES, ROLES } from "../../rules/accounts.js";
import { startTestServer } from "../support/startTestServer.js";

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
const rules = modules.flatMap((module) => module.rules);

const server = await startTestServer();
after(server.stop);

/** Prepares the rule's request in a new organisation. */
async function prepareRequest({ route, prepare }) {
  const [method, routePath] = route.split(" ");
  const organisation = await server.createOrganisation();
  const request = (await prepare?.(organisation, server)) ?? {};
  const { path = routePath, body, headers, recordId } = request;
  const sendAs = (client) => client.request(method, path, body, headers);
  return { organisation, sendAs, recordId };
}

const disableFeatures = (user, disabled) =>
  server.db.query(
    `UPDATE users
     SET feature_assistance = $2, feature_tracking = $3, feature_secure_trip = $4
     WHERE id = $1`,
    [user.id, ...FEATURES.map((feature) => !disabled.includes(feature))],
  );

const readText = ({ body }) =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

const assertAccepted = (response) =>
  assert.ok(response.status < 400, `${response.status} ${readText(response)}`);

const assertRefused = ({ status, body }, expectedStatus, expectedCode) =>
  assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);

function testRoles(rule) {
  test("refuses anonymous callers and other roles", async () => {
    const { organisation, sendAs } = await prepareRequest(rule);
    assertRefused(await sendAs(server.anonymous), 401, "unauthenticated");
    for (const role of ROLES.filter((role) => !rule.roles.includes(role))) {
      assertRefused(await sendAs(organisation[role]), 403, "forbidden");
    }
  });

  for (const role of rule.roles) {
    test(`accepts the ${role} role with only the listed features`, async () => {
      const { organisation, sendAs } = await prepareRequest(rule);
      const unlisted = FEATURES.filter((it) => !rule.features?.includes(it));
      await disableFeatures(organisation[role], unlisted);
      assertAccepted(await sendAs(organisation[role]));
    });
  }
}

function testFeatures(rule) {
  for (const feature of rule.features ?? []) {
    test(`refuses a traveller without ${feature}`, async () => {
      const { organisation, sendAs } = await prepareRequest(rule);
      await disableFeatures(organisation.traveller, [feature]);
      assertRefused(await sendAs(organisation.traveller), 403, "not_in_plan");
    });
  }
}

function testIsolation(rule) {
  if (rule.isolation === "none") return;

  test("keeps the record from other organisations and travellers", async () => {
    const { organisation, sendAs, recordId } = await prepareRequest(rule);
    const otherOrganisation = await server.createOrganisation();
    const outsiders = rule.roles.map((role) => otherOrganisation[role]);
    if (rule.roles.includes("traveller") && !rule.isSharedByTravellers) {
      outsiders.push(await organisation.createMember());
    }

    for (const outsider of outsiders) {
      const response = await sendAs(outsider);
      if (rule.isolation === "hidden") {
        assertAccepted(response);
        assert.ok(!readText(response).includes(recordId));
      } else {
        assertRefused(response, 404, "not_found");
      }
    }
    if (rule.isolation === "hidden") {
      const response = await sendAs(organisation[rule.roles[0]]);
      assert.ok(readText(response).includes(recordId));
    }
  });
}

test("the table lists every route of the server", () => {
  const routes = server.context.router.router.stack
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(
        (method) => `${method.toUpperCase()} ${route.path}`,
      ),
    );
  const listedRoutes = new Set(rules.map((rule) => rule.route));
  assert.deepEqual([...listedRoutes].sort(), routes.sort());
});

for (const rule of rules) {
  describe(rule.route, () => {
    if (rule.roles === "anyone") {
      test("accepts an anonymous caller", async () => {
        const { sendAs } = await prepareRequest(rule);
        assertAccepted(await sendAs(server.anonymous));
      });
      return;
    }
    testRoles(rule);
    testFeatures(rule);
    testIsolation(rule);
  });
}
