import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "@portolan/rules/durations.js";
import {
  getCase,
  listMessages,
  NAIROBI,
  openCase,
} from "../../../test/support/cases.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { buildLeg, createTrip } from "../../../test/support/trips.js";

const server = await startTestServer();
after(server.stop);

let traveller, operator, caseId;
beforeEach(async () => {
  ({ traveller, operator } = await server.createOrganisation());
  caseId = await openCase(traveller, {
    ...NAIROBI,
    sentAt: server.clock.now(),
  });
});

async function sweepAfterDays(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await server.runSweeps();
}

test("a message keeps its position for 30 days, and its text after that", async () => {
  await sweepAfterDays(29);
  assert.equal((await listMessages(operator, caseId))[0].lat, NAIROBI.lat);

  await sweepAfterDays(1);
  const [{ text, lat, lng }] = await listMessages(operator, caseId);
  assert.deepEqual([text, lat, lng], ["Need help", null, null]);
});

test("a case keeps a 30-day-old pin only until it is closed", async () => {
  await sweepAfterDays(30);
  assert.equal((await getCase(operator, caseId)).lat, NAIROBI.lat);

  await operator.post(`/cases/${caseId}/close`);
  await server.runSweeps();
  assert.equal((await getCase(operator, caseId)).lat, null);
});

test("a closed case does not show the traveller's current trip", async () => {
  await operator.post(`/cases/${caseId}/close`);
  await createTrip(traveller, [buildLeg(server.clock.now())]);
  assert.equal((await getCase(operator, caseId)).currentTrip, null);
});
