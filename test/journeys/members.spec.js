import { readFile } from "node:fs/promises";
import { chooseCsvFile } from "./support/chooseCsvFile.js";
import { expect, test } from "./support/fixtures.js";

const getButton = (page, name) => page.getByRole("button", { name });
const confirmDialog = (page, name) =>
  getButton(page.getByRole("dialog"), name).click();
const getFeatures = async (member) => (await member.get("/me")).body.features;

test("an admin finds a traveller and turns a feature off", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const page = await openApp(admin, { path: "members" });

  await page.getByLabel("Name or email").fill("lea");
  await expect(getButton(page, "Adam Becker")).toBeHidden();
  await getButton(page, "Léa Martin").click();
  await page.getByRole("switch", { name: "Secure my trip" }).click();

  await expect(page.getByText("Secure my trip: off")).toBeVisible();
  expect((await getFeatures(traveller)).secureTrip).toBe(false);
});

test("a switch that cannot be saved moves back and says why", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const page = await openApp(admin, { path: `members/${traveller.id}` });
  const featureSwitch = page.getByRole("switch", { name: "Assistance" });
  await expect(featureSwitch).toBeChecked();

  await page.phone.setState({ isAirplaneMode: true });
  await featureSwitch.click();

  await expect(page.getByText("cannot be reached").last()).toBeVisible();
  await expect(featureSwitch).toBeChecked();
});

test("an admin changes the plan of everyone but one member", async ({
  organisation: { admin, traveller, createMember },
  openApp,
}) => {
  const excluded = await createMember({ displayName: "Tom Okafor" });
  const page = await openApp(admin, { path: "members" });

  await getButton(page, "Select several members").click();
  await getButton(page, "Select all").click();
  await page.getByRole("checkbox", { name: "Tom Okafor" }).click();
  await getButton(page, "Change plan").click();
  await page
    .getByRole("radiogroup", { name: "Live tracking" })
    .getByRole("radio", { name: "Off" })
    .click();
  await confirmDialog(page, "Save");

  await expect(page.getByText("4 members changed")).toBeVisible();
  expect((await getFeatures(traveller)).tracking).toBe(false);
  expect((await getFeatures(excluded)).tracking).toBe(true);
});

test("an admin deactivates a leaver, then erases them", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const page = await openApp(admin, { path: `members/${traveller.id}` });

  await getButton(page, "Deactivate account").click();
  await confirmDialog(page, "Deactivate");
  await getButton(page, "Erase member").click();
  await confirmDialog(page, "Erase");

  await expect(page.getByText("Member erased")).toBeVisible();
  await expect(getButton(page, "Léa Martin")).toBeHidden();
});

for (const [locale, templateLabel, chooseLabel, importLabel, row] of [
  ["en", "template", "Choose a CSV", "Import 1 member", "en@example.com,Sam"],
  [
    "fr",
    "modèle",
    "Choisir un fichier",
    "Importer 1 membre",
    "fr@example.com;Sam",
  ],
]) {
  test(`the importer reads every column of the ${locale} template`, async ({
    organisation,
    openApp,
  }) => {
    const admin = await organisation.createMember({ role: "admin", locale });
    const page = await openApp(admin, { path: "import-members" });
    const download = page.waitForEvent("download");
    await getButton(page, templateLabel).click();
    const template = await readFile(await (await download).path(), "utf8");

    const preview = page.waitForResponse(/members\/import/);
    await chooseCsvFile(getButton(page, chooseLabel), template + row);

    await expect(getButton(page, importLabel)).toBeVisible();
    expect((await (await preview).json()).ignoredHeadings).toEqual([]);
  });
}

test("an admin changes the assistance number", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const page = await openApp(admin, { path: "organisation" });

  await getButton(page, "Edit").click();
  await page.getByLabel("Assistance number").fill("0044 20 7946 0123");
  await confirmDialog(page, "Save");

  await expect(
    page.getByText("+44 20 7946 0123", { exact: true }),
  ).toBeVisible();
  const { body } = await traveller.get("/me");
  expect(body.organisation.assistancePhone).toBe("+442079460123");
});
