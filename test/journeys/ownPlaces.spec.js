import { createOwnPlace } from "../support/places.js";
import { expect, test } from "./support/fixtures.js";

test("an admin adds a place by tapping the map, then deletes it", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.admin, { path: "places" });
  await page.getByRole("button", { name: "Add a place" }).click();
  await page.getByLabel("Name").fill("Site clinic");
  await page.getByRole("region", { name: "Map" }).click();
  await expect(page.getByRole("img", { name: "Position" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Site clinic" }).click();
  await page.getByRole("button", { name: "Delete this place" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No places of your own yet")).toBeVisible();
});

test("an admin moves the organisation's place, and its travellers find it there", async ({
  organisation,
  openApp,
}) => {
  const { name } = await createOwnPlace(organisation.admin);
  const page = await openApp(organisation.admin, { path: "places" });
  await page.getByRole("button", { name }).click();
  await page.getByLabel("Coordinates").fill("114, 36.8");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Enter the latitude, then")).toBeVisible();
  await page.getByLabel("Coordinates").fill("14,5 36,8");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Place saved")).toBeVisible();

  const { body } = await organisation.traveller.get("/poi?q=meridian+clinic");
  expect(body.items).toMatchObject([{ name, lat: 14.5, isOwn: true }]);
});
