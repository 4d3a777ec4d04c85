import { createSheet } from "../support/sheets.js";
import { expect, test } from "./support/fixtures.js";

const getButton = (page, name) => page.getByRole("button", { name });

test("an admin's new and hidden sheets change a traveller's open list", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const phone = await openApp(traveller);
  await getButton(phone, "Advice and essentials").click();
  await expect(getButton(phone, "Medicines and medical cover")).toBeVisible();

  const desktop = await openApp(admin, { path: "advice" });
  await getButton(desktop, "New sheet").click();
  for (const name of ["All countries", "Security", "Français"]) {
    await desktop.getByRole("radio", { name }).click();
  }
  await desktop.getByLabel("Title", { exact: true }).fill("Hôtels agréés");
  await desktop.getByLabel("Text", { exact: true }).fill("## Réserver");
  await expect(
    desktop.getByRole("heading", { name: "Réserver" }),
  ).toBeVisible();
  await getButton(desktop, "Publish sheet").click();
  await expect(getButton(phone, "Hôtels agréés")).toContainText(
    "In French only",
  );

  await getButton(desktop, "Medicines and medical cover").click();
  await desktop.getByRole("switch", { name: "Show to travellers" }).click();
  await expect(getButton(phone, "Medicines and medical cover")).toBeHidden();
});

test("an admin translates a sheet, then deletes it", async ({
  organisation: { admin },
  openApp,
}) => {
  const sheet = await createSheet(admin);
  const page = await openApp(admin, { path: `advice/${sheet.id}` });
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await getButton(page, "Add a French version").click();
  const french = page.getByRole("group", { name: "Français" });
  await french.getByLabel("Title").fill("Hôtels agréés");
  await french.getByLabel("Text").fill("Passez par le service voyages.");
  await getButton(page, "Publish sheet").click();
  await expect(page.getByText("Sheet published")).toBeVisible();
  await expect(
    page.getByRole("heading", { name: "Hôtels agréés" }),
  ).toBeVisible();

  await getButton(page, "Delete").click();
  await getButton(page.getByRole("dialog"), "Delete").click();
  await expect(page.getByText("Sheet deleted")).toBeVisible();
  await expect(getButton(page, sheet.title)).toBeHidden();
});

test("closing the tab with an unsaved sheet asks first", async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, { path: "sheet-editor" });
  await page.getByLabel("Title", { exact: true }).pressSequentially("Hotels");

  const dialogEvent = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });

  expect((await dialogEvent).type()).toBe("beforeunload");
});

test("a sheet's HTML, images and unsafe links stay text", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const sheet = await createSheet(admin, {
    bodyMarkdown:
      "<b>Markup</b> ![Map](/app/map.png) [Script](javascript:void(0)) [Desk](tel:+33199001234)",
  });
  const page = await openApp(traveller, {
    path: `countries/KE/sheets/${sheet.id}`,
  });
  const text = page.getByTestId("sheet-text");

  await expect(text).toContainText("<b>Markup</b>");
  await expect(text.locator("img")).toHaveCount(0);
  await expect(text.getByRole("link")).toHaveText(["Desk"]);
  await text.getByRole("link").click();
  expect((await page.phone.getState()).openedUrls).toEqual([
    "tel:+33199001234",
  ]);
});

test("Home shows a corrected emergency number until it is removed", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const phone = await openApp(traveller);
  await expect(getButton(phone, "Emergency card, 999")).toBeVisible();

  const desktop = await openApp(admin, { path: "emergency-numbers/KE" });
  await desktop.getByLabel("Number to dial").fill("11 99");
  await desktop.getByRole("radio", { name: "Ambulance" }).click();
  await getButton(desktop, "Save numbers").click();

  await expect(getButton(phone, "Emergency card, 1199")).toBeVisible();

  await desktop.goto("emergency-numbers/KE");
  await getButton(desktop, "Use the public numbers").click();
  await getButton(desktop.getByRole("dialog"), "Delete").click();
  await expect(getButton(phone, "Emergency card, 999")).toBeVisible();
});
