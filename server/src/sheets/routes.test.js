import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, describe, test } from "node:test";
import { buildSheet, createSheet } from "../../../test/support/sheets.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { replaceStarterSheets } from "./queries.js";
import { readStarterSheets } from "./readStarterSheets.js";

const server = await startTestServer();
after(server.stop);

let admin;
let traveller;
beforeEach(async () => {
  ({ admin, traveller } = await server.createOrganisation());
});

const listSheets = async (member) =>
  (await member.get("/sheets?country=KE")).body.items;
const findSheet = async (member, sheetId) =>
  (await listSheets(member)).find((sheet) => sheet.id === sheetId);
const setHidden = (sheet, hidden) =>
  admin.put(`/sheets/${sheet.id}/visibility`, { hidden });

describe("reading sheets", () => {
  test("a country gets its own sheets and the general ones", async () => {
    const countries = (await listSheets(traveller)).map(
      (sheet) => sheet.country,
    );
    assert.deepEqual(new Set(countries), new Set(["KE", "*"]));
  });

  test("sheets come in the reader's language", async () => {
    await traveller.patch("/me", { locale: "fr" });
    const locales = (await listSheets(traveller)).map((sheet) => sheet.locale);
    assert.deepEqual(new Set(locales), new Set(["fr"]));
  });

  test("a sheet missing in the reader's language comes in the other", async () => {
    const sheet = await createSheet(admin, { locale: "fr" });
    assert.equal((await findSheet(traveller, sheet.id)).locale, "fr");
  });

  test("without a country, paging returns every sheet once", async () => {
    await createSheet(admin);
    const firstPage = (await admin.get("/sheets")).body;
    const lastPage = (await admin.get(`/sheets?cursor=${firstPage.next}`)).body;
    const ids = [...firstPage.items, ...lastPage.items].map(
      (sheet) => sheet.id,
    );
    const expectedCount = readStarterSheets().length + 1;
    assert.deepEqual(
      [ids.length, new Set(ids).size],
      [expectedCount, expectedCount],
    );
  });
});

describe("an organisation's sheets", () => {
  test("an edit replaces the sheet", async () => {
    const sheet = await createSheet(admin);
    await admin.put(`/sheets/${sheet.id}`, buildSheet({ title: "New hotels" }));
    assert.equal((await findSheet(traveller, sheet.id)).title, "New hotels");
  });

  test("a deleted sheet is no longer listed", async () => {
    const sheet = await createSheet(admin);
    await admin.delete(`/sheets/${sheet.id}`);
    assert.equal(await findSheet(traveller, sheet.id), undefined);
  });

  test("a translation must be in the other language", async () => {
    const translation = { locale: "en", title: "Hotels", bodyMarkdown: "Text" };
    const { body } = await admin.put(
      `/sheets/${randomUUID()}`,
      buildSheet({ translation }),
    );
    assert.deepEqual(Object.keys(body.error.fields), ["translation.locale"]);
  });

  test("a change reaches the organisation's open apps", async () => {
    const socket = await traveller.openSocket();
    await createSheet(admin);
    assert.deepEqual(await socket.waitForFrame("sheets.changed"), {});
  });
});

describe("starter sheets", () => {
  test("an admin can neither replace nor delete one", async () => {
    const [starter] = await listSheets(admin);
    await admin.put(`/sheets/${starter.id}`, buildSheet());
    await admin.delete(`/sheets/${starter.id}`);
    assert.deepEqual(await findSheet(admin, starter.id), starter);
  });

  test("a hidden one is listed only for the admin", async () => {
    const [starter] = await listSheets(admin);
    await setHidden(starter, true);
    assert.equal(await findSheet(traveller, starter.id), undefined);
    assert.equal((await findSheet(admin, starter.id)).hidden, true);
  });

  test("hiding one does not affect another organisation", async () => {
    const [starter] = await listSheets(admin);
    await setHidden(starter, true);
    const other = await server.createOrganisation();
    assert.deepEqual(await findSheet(other.traveller, starter.id), starter);
  });

  test("a hidden one can be shown again", async () => {
    const [starter] = await listSheets(admin);
    await setHidden(starter, true);
    await setHidden(starter, false);
    assert.deepEqual(await findSheet(traveller, starter.id), starter);
  });

  test("new content updates the text and keeps a hidden one hidden", async () => {
    const [starter] = await listSheets(admin);
    await setHidden(starter, true);
    const revised = readStarterSheets().map((sheet) => ({
      ...sheet,
      title: "Revised",
    }));
    await replaceStarterSheets(server.db, revised);
    assert.deepEqual(await findSheet(admin, starter.id), {
      ...starter,
      title: "Revised",
      hidden: true,
    });
  });
});

describe("emergency numbers", () => {
  const putNumber = (number) =>
    admin.put("/emergency-numbers/ke", {
      numbers: [{ number, service: "ambulance" }],
    });
  const listCorrections = async () =>
    (await traveller.get("/emergency-numbers")).body.items;

  test("a correction reaches travellers as dialled digits", async () => {
    await putNumber("+254 (20) 555-0100");
    const [{ country, numbers }] = await listCorrections();
    assert.equal(country, "KE");
    assert.deepEqual(numbers, [
      { number: "+254205550100", service: "ambulance" },
    ]);
  });

  test("text that cannot be dialled is refused", async () => {
    const { body } = await putNumber("999 or 112");
    assert.deepEqual(Object.keys(body.error.fields), ["numbers.0.number"]);
  });

  test("a deleted correction is no longer listed", async () => {
    await putNumber("1199");
    await admin.delete("/emergency-numbers/KE");
    assert.deepEqual(await listCorrections(), []);
  });

  test("a change reaches the organisation's open apps", async () => {
    const socket = await traveller.openSocket();
    await putNumber("1199");
    assert.deepEqual(await socket.waitForFrame("emergencyNumbers.changed"), {});
  });
});

test("a blank country is the same as none", async () => {
  const { watcher } = await server.createOrganisation();
  const expected = await watcher.get("/sheets");
  assert.deepEqual((await watcher.get("/sheets?country=")).body, expected.body);
});
