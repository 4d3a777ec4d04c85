import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { prepareRuleRequest, rules } from "../access/accessTable.js";
import { createTravellerRecords } from "../support/createTravellerRecords.js";
import { startTestServer } from "../support/startTestServer.js";
import { getRunOptions } from "./support/getRunOptions.js";
import {
  listMutations,
  sendMutatedRequest,
} from "./support/requestMutations.js";
import { startObservedInstance } from "./support/startObservedInstance.js";

const RUNS_PER_MUTATION = 3;

const server = await startTestServer();
after(server.stop);
const observed = await startObservedInstance(server);

const foreignOrganisation = await server.createOrganisation();
const foreignIds = [
  foreignOrganisation.traveller.id,
  foreignOrganisation.operator.id,
  ...Object.values(await createTravellerRecords(foreignOrganisation)),
];

const getClient = ({ organisation }, role) =>
  (organisation[role] ?? server.anonymous).connectTo(observed.url);

async function listRuleMutations(rule, roles) {
  const request = await prepareRuleRequest(server, rule);
  const { method, path, body, headers } = request;
  const inputNames = await observed.listInputNames(async () => {
    for (const role of roles) {
      await getClient(request, role).request(method, path, body, headers);
    }
  });
  await observed.takeWrites();
  return listMutations(rule.route, request, inputNames, foreignIds);
}

for (const rule of rules) {
  test(`${rule.route} accepts a mutated request, or refuses it and writes nothing`, async () => {
    const roles = [rule.roles].flat();
    const mutations = await listRuleMutations(rule, roles);
    let request;

    async function checkMutation(role, mutation) {
      request ??= await prepareRuleRequest(server, rule);
      const client = getClient(request, role);
      const { status } = await sendMutatedRequest(client, request, mutation);
      const writes = await observed.takeWrites();

      assert.ok(status < 500, `status is ${status}`);
      if (status >= 400) assert.deepEqual(writes, []);
      // After a write, the same request would only be a repeat.
      if (writes.length > 0) request = null;
    }

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...roles),
        fc.oneof(...mutations),
        checkMutation,
      ),
      getRunOptions(mutations.length * RUNS_PER_MUTATION),
    );
  });
}
