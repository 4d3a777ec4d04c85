import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { after, describe, test } from "node:test";
import { FEATURES, ROLES } from "../../rules/accounts.js";
import { startTestServer } from "../support/startTestServer.js";
import { prepareRuleRequest, rules } from "./accessTable.js";

const server = await startTestServer();
after(server.stop);

async function prepareRequest(rule) {
  const { organisation, method, path, body, headers, recordId } =
    await prepareRuleRequest(server, rule);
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

test("docs/api names exactly the routes of the table", () => {
  const docsDirectory = new URL("../../docs/api/", import.meta.url);
  const documentedRoutes = readdirSync(docsDirectory)
    .map((fileName) => readFileSync(new URL(fileName, docsDirectory), "utf8"))
    .join()
    .match(/(?<=`)(GET|POST|PUT|PATCH|DELETE) \/[\w/:-]*/g);
  assert.deepEqual(
    new Set(documentedRoutes),
    new Set(rules.map((rule) => rule.route)),
  );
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
