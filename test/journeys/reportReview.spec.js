import { readFile } from "node:fs/promises";
import { createImage, postReport, putPhoto } from "../support/reports.js";
import { expect, test } from "./support/fixtures.js";

const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

test("a late photo reaches the admin, whose review reaches the traveller", async ({
  organisation,
  openApp,
}) => {
  const { id } = await postReport(organisation.traveller, {
    expectsPhoto: true,
  });
  const admin = await openApp(organisation.admin, { path: `reports/${id}` });
  const traveller = await openApp(organisation.traveller, { path: "reports" });
  const row = traveller.getByTestId("report-row");
  await expect(row).toContainText("Sent");

  await expect(admin.getByText("it has not arrived")).toBeVisible();
  await putPhoto(
    organisation.traveller,
    id,
    await createImage().jpeg().toBuffer(),
  );
  await expect(
    admin.getByRole("button", { name: "Photo of the report" }),
  ).toBeVisible();

  await pressButton(admin, "Review");
  await admin.getByRole("textbox", { name: "Note" }).fill("Use the bypass.");
  await pressButton(admin, "Mark as reviewed");
  await pressButton(traveller, "View");
  await expect(traveller.getByText("Reviewed by Adam Becker")).toBeVisible();
  await pressButton(traveller, "Back");
  await expect(admin.getByText("Reviewed by Adam Becker")).toBeVisible();
  await expect(row).toContainText(/Reviewed.*Use the bypass\./);
});

test("a filter narrows the list, the map and the export", async ({
  organisation: { traveller, admin },
  openApp,
}) => {
  const unrest = await postReport(traveller);
  const theft = await postReport(traveller, {
    category: "theft",
    lat: 48.8566,
    lng: 2.3522,
  });
  const page = await openApp(admin);
  const markers = page
    .getByRole("region", { name: "Map of reports" })
    .getByRole("button", { name: "Serious" });
  await expect(markers).toHaveCount(2);

  await pressButton(page, "Filters");
  await page.getByRole("radio", { name: "Theft" }).click();
  await pressButton(page, "Done");
  await expect(page.getByTestId("report-row")).toHaveText([/Theft/]);
  await expect(markers).toHaveCount(1);

  const download = page.waitForEvent("download");
  await pressButton(page, "Export to CSV");
  const csv = await readFile(await (await download).path(), "utf8");
  expect([csv.includes(theft.id), csv.includes(unrest.id)]).toEqual([
    true,
    false,
  ]);
});

test("Draft an alert opens the composer with the report's text", async ({
  organisation: { traveller, admin },
  openApp,
}) => {
  const { id, description } = await postReport(traveller);
  const page = await openApp(admin, { path: `reports/${id}` });
  await pressButton(page, "Draft an alert");
  await expect(page.locator("textarea").first()).toHaveValue(description);
});
