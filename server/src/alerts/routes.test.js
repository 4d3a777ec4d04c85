import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { HOUR_MS } from "@portolan/rules/durations.js";
import {
  createAlertInput,
  followCountries,
  listAlertTitles,
  publishTestAlert,
} from "../../../test/support/alerts.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { PAGE_SIZE } from "../http/pagination.js";
import { listWorstAlerts } from "./queries.js";

const server = await startTestServer();
after(server.stop);

test("a country's alerts are listed newest first", async () => {
  const { admin, traveller } = await server.createOrganisation();
  await publishTestAlert(admin, { title: "Older" });
  await publishTestAlert(admin, { title: "Elsewhere", country: "FR" });
  await publishTestAlert(admin, { title: "Newer" });
  assert.deepEqual(await listAlertTitles(traveller), ["Newer", "Older"]);
});

test("an alert leaves the list when it expires", async () => {
  const { admin, traveller } = await server.createOrganisation();
  const expiresAt = new Date(server.clock.now().getTime() + HOUR_MS);
  await publishTestAlert(admin, { title: "Curfew", expiresAt });
  assert.deepEqual(await listAlertTitles(traveller), ["Curfew"]);
  server.clock.advance(HOUR_MS);
  assert.deepEqual(await listAlertTitles(traveller), []);
});

test("the pages of a list hold each alert once", async () => {
  const { admin } = await server.createOrganisation();
  await Promise.all(
    Array.from({ length: PAGE_SIZE + 3 }, () => publishTestAlert(admin)),
  );
  const { body: firstPage } = await admin.get("/alerts?country=KE");
  const { body: lastPage } = await admin.get(
    `/alerts?country=KE&cursor=${firstPage.next}`,
  );
  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  assert.deepEqual(
    [ids.length, new Set(ids).size, lastPage.next],
    [PAGE_SIZE + 3, PAGE_SIZE + 3, null],
  );
});

test("repeating a publication with its id creates one alert", async () => {
  const { admin } = await server.createOrganisation();
  const id = randomUUID();
  const [first, second] = await Promise.all([
    publishTestAlert(admin, { id }),
    publishTestAlert(admin, { id }),
  ]);
  assert.deepEqual(second, first);
  assert.equal((await listAlertTitles(admin)).length, 1);
});

test("a correction replaces the text and keeps the country and publication time", async () => {
  const { admin } = await server.createOrganisation();
  const alert = await publishTestAlert(admin);
  const { body } = await admin.put(
    `/alerts/${alert.id}`,
    createAlertInput({ title: "Roads reopen", country: "FR" }),
  );
  assert.deepEqual(body, {
    ...alert,
    title: "Roads reopen",
    correctedAt: body.correctedAt,
  });
  assert.ok(body.correctedAt >= alert.publishedAt);
});

test("a withdrawn alert leaves the list but stays readable by id", async () => {
  const { admin, traveller } = await server.createOrganisation();
  const { id } = await publishTestAlert(admin);
  await admin.post(`/alerts/${id}/withdraw`);
  assert.deepEqual(await listAlertTitles(traveller), []);
  assert.ok((await traveller.get(`/alerts/${id}`)).body.withdrawnAt);
});

test("a withdrawn alert cannot be corrected", async () => {
  const { admin } = await server.createOrganisation();
  const { id } = await publishTestAlert(admin);
  await admin.post(`/alerts/${id}/withdraw`);
  const { status } = await admin.put(
    `/alerts/${id}`,
    createAlertInput({ severity: 4 }),
  );
  assert.equal(status, 409);
});

test("the admin's list separates current alerts from ended ones", async () => {
  const { admin } = await server.createOrganisation();
  await publishTestAlert(admin, {
    title: "Expired",
    expiresAt: "2020-01-01T00:00:00+14:00",
  });
  await publishTestAlert(admin, { title: "Current" });
  const { id } = await publishTestAlert(admin, { title: "Withdrawn" });
  await admin.post(`/alerts/${id}/withdraw`);
  assert.deepEqual(await listAlertTitles(admin, "/alerts/published"), [
    "Current",
  ]);
  assert.deepEqual(
    await listAlertTitles(admin, "/alerts/published?status=ended"),
    ["Withdrawn", "Expired"],
  );
});

test("the inbox lists the followed countries' alerts without their text", async () => {
  const { admin, traveller } = await server.createOrganisation();
  await followCountries(traveller, "KE", "JP");
  const { id } = await publishTestAlert(admin);
  await publishTestAlert(admin, { country: "FR" });
  const { body } = await traveller.get("/alerts/inbox");
  assert.deepEqual(
    body.items.map((item) => [item.id, item.body]),
    [[id, undefined]],
  );
});

test("each change is audited once, even when its request is repeated", async () => {
  const { id: orgId, admin } = await server.createOrganisation();
  const { id } = await publishTestAlert(admin);
  await admin.put(`/alerts/${id}`, createAlertInput({ severity: 1 }));
  await admin.put(`/alerts/${id}`, createAlertInput({ severity: 1 }));
  await admin.post(`/alerts/${id}/withdraw`);
  await admin.post(`/alerts/${id}/withdraw`);
  const entries = await server.db.queryRows(
    "SELECT action FROM audit_entries WHERE org_id = $1 ORDER BY id",
    [orgId],
  );
  assert.deepEqual(
    entries.map((entry) => entry.action),
    ["alert.published", "alert.updated", "alert.withdrawn"],
  );
});

test("a country's worst alert is its most severe current one", async () => {
  const { id: orgId, admin } = await server.createOrganisation();
  await publishTestAlert(admin, {
    severity: 4,
    expiresAt: "2020-01-01T00:00:00Z",
  });
  const expected = await publishTestAlert(admin, { severity: 3 });
  await publishTestAlert(admin, { severity: 1 });
  const alerts = await listWorstAlerts(server.db, orgId, server.clock.now());
  assert.deepEqual(
    alerts.map((alert) => alert.id),
    [expected.id],
  );
});

const INVALID_VALUES = {
  country: "ZZ",
  category: "weather",
  severity: 5,
  title: "NUL \0",
  body: "x".repeat(20_001),
  expiresAt: "2027-02-30T00:00:00Z",
};
for (const [field, value] of Object.entries(INVALID_VALUES)) {
  test(`an invalid ${field} is refused by name`, async () => {
    const { admin } = await server.createOrganisation();
    const { status, body } = await admin.post(
      "/alerts",
      createAlertInput({ [field]: value }),
    );
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
  });
}

test("a blank country is the same as none", async () => {
  const { watcher } = await server.createOrganisation();
  const expected = await watcher.get("/alerts");
  assert.deepEqual((await watcher.get("/alerts?country=")).body, expected.body);
});
