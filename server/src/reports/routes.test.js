import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "@portolan/rules/durations.js";
import { parse } from "csv-parse/sync";
import { buildReport, postReport } from "../../../test/support/reports.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { PAGE_SIZE } from "../http/pagination.js";
import { EXPORT_CHUNK_SIZE } from "./exportReports.js";
import { insertReport } from "./queries.js";

const PARIS = { lat: 48.8566, lng: 2.3522 };

const server = await startTestServer();
after(server.stop);

let organisation;
let traveller;
let admin;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  ({ traveller, admin } = organisation);
});

const listIds = async (path) =>
  (await admin.get(path)).body.items.map(({ id }) => id);
const postReview = (reviewer, { id }, note) =>
  reviewer.post(`/reports/${id}/review`, { note });
const exportRows = async (client, query = "") =>
  parse((await client.get(`/reports/export${query}`)).body, {
    bom: true,
    columns: true,
  });

/** Stores reports that all arrive at the same instant, and returns their sorted ids. */
async function seedReports(count) {
  const now = new Date();
  const reports = Array.from({ length: count }, () =>
    buildReport({
      isPinned: false,
      expectsPhoto: false,
      vicinity: {},
      createdAt: now,
      receivedAt: now,
    }),
  );
  await Promise.all(
    reports.map((it) => insertReport(server.db, traveller, it)),
  );
  return reports.map(({ id }) => id).sort();
}

test("a report is stored with its country and nearest town", async () => {
  const report = await postReport(traveller);
  assert.deepEqual(
    [report.status, report.country, report.vicinity.town.name],
    ["sent", "KE", "Nairobi"],
  );
});

test("a report made at sea has no country", async () => {
  const report = await postReport(traveller, { lat: -40, lng: -120 });
  assert.deepEqual([report.status, report.country], ["sent", null]);
});

test("each invalid field is named", async () => {
  const { body } = await traveller.post(
    "/reports",
    buildReport({ category: "fire", severity: 4, description: " ", lat: 91 }),
  );
  assert.deepEqual(Object.keys(body.error.fields), [
    "category",
    "severity",
    "description",
    "lat",
  ]);
});

test("a createdAt in the future becomes the time of arrival", async () => {
  const createdAt = new Date(Date.now() + DAY_MS);
  const report = await postReport(traveller, { createdAt });
  assert.equal(report.createdAt, report.receivedAt);
});

test("repeats of a severe report give one record, one frame and one mail", async () => {
  const socket = await admin.openSocket();
  const body = buildReport({ severity: 3 });
  const replies = await Promise.all(
    [1, 2, 3].map(() => postReport(traveller, body)),
  );
  const later = await postReport(traveller);
  await socket.waitForFrame("report.new", ({ id }) => id === later.id);
  await server.waitForEmptyMailQueue();

  assert.deepEqual(replies, [replies[0], replies[0], replies[0]]);
  assert.deepEqual(socket.listFrames("report.new"), [replies[0], later]);
  assert.equal(server.listMail(admin.email).length, 1);
});

test("the mail is in the admin's language and links to the report", async () => {
  const { email } = await organisation.createMember({
    role: "admin",
    locale: "fr",
  });
  const report = await postReport(traveller, { severity: 3 });
  const mail = await server.waitForMail(email);
  assert.match(mail.subject, /^Risque grave signalé par Léa Martin/);
  assert.ok(mail.text.includes(`${server.url}/app/reports/${report.id}`));
});

test("the mail holds neither the description nor the position", async () => {
  const { description } = await postReport(traveller, { severity: 3 });
  const { text } = await server.waitForMail(admin.email);
  assert.doesNotMatch(text, new RegExp(`${description}|Nairobi|36[.]81`));
});

test("a report delayed by a week offline tops the list", async () => {
  const recent = await postReport(traveller);
  server.clock.advance(1);
  const createdAt = new Date(Date.now() - 7 * DAY_MS);
  const delayed = await postReport(traveller, { createdAt });
  assert.deepEqual(await listIds("/reports"), [delayed.id, recent.id]);
});

test("pages hold every report once", async () => {
  const ids = await seedReports(PAGE_SIZE + 2);
  const { items, next } = (await admin.get("/reports")).body;
  const secondPageIds = await listIds(`/reports?cursor=${next}`);
  assert.deepEqual(
    [...items.map(({ id }) => id), ...secondPageIds].sort(),
    ids,
  );
});

for (const filter of [
  "status=reviewed",
  "category=theft",
  "severity=1",
  "country=fr",
]) {
  test(`${filter} filters the list, the markers and the export`, async () => {
    await postReport(traveller);
    const fields = { category: "theft", severity: 1, ...PARIS };
    const match = await postReport(traveller, fields);
    await postReview(admin, match);

    assert.deepEqual(await listIds(`/reports?${filter}`), [match.id]);
    assert.deepEqual(await listIds(`/reports/markers?${filter}`), [match.id]);
    assert.equal((await exportRows(admin, `?${filter}`)).length, 1);
  });
}

test("the summary counts the organisation's reports left to review", async () => {
  await postReport((await server.createOrganisation()).traveller);
  await postReview(admin, await postReport(traveller));
  await postReport(traveller);
  const { body } = await admin.get("/reports/summary");
  assert.deepEqual(body, { unreviewedCount: 1 });
});

test("a review reaches the author with the reviewer and the note", async () => {
  const socket = await traveller.openSocket();
  await postReview(admin, await postReport(traveller), " Avoid the area. ");
  const report = await socket.waitForFrame("report.status");
  assert.deepEqual(
    [report.status, report.reviewerName, report.reviewNote],
    ["reviewed", admin.displayName, "Avoid the area."],
  );
});

test("a repeated review returns the same record", async () => {
  const report = await postReport(traveller);
  const first = await postReview(admin, report, "Thank you");
  const repeat = await postReview(admin, report, "Thank you");
  assert.deepEqual([repeat.status, repeat.body], [200, first.body]);
});

test("a colleague's later note is refused with the reviewer's name", async () => {
  const colleague = await organisation.createMember({
    role: "admin",
    displayName: "Nora Weiss",
  });
  const report = await postReport(traveller);
  await postReview(admin, report, "Thank you");
  const { status, body } = await postReview(colleague, report, "Call me");
  assert.deepEqual([status, body.error.reviewerName], [409, admin.displayName]);
});

test("an exported description that starts with = stays text", async () => {
  await postReport(traveller, { description: '=HYPERLINK("x")\nsecond line' });
  const [row] = await exportRows(admin);
  assert.equal(row.Description, `'=HYPERLINK("x")\nsecond line`);
});

test("an exported negative latitude stays a number", async () => {
  await postReport(traveller);
  const [row] = await exportRows(admin);
  assert.equal(row.Latitude, "-1.2864");
});

test("an export of several chunks has one row per report", async () => {
  const ids = await seedReports(EXPORT_CHUNK_SIZE + 1);
  const rows = await exportRows(admin);
  assert.deepEqual(rows.map((row) => row.Reference).sort(), ids);
});
