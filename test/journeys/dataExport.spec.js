import { readFile } from "node:fs/promises";
import { postReport } from "../support/reports.js";
import { expect, test } from "./support/fixtures.js";

test("a traveller saves their data from Settings", async ({
  organisation: { traveller },
  openApp,
}) => {
  const report = await postReport(traveller);
  const page = await openApp(traveller, { path: "settings" });

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data" }).click();

  const { records } = JSON.parse(await readFile(await (await download).path()));
  expect(records.riskReports[0].id).toBe(report.id);
});
