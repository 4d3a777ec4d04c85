import { insertPlaces } from "../support/places.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { expect, test } from "./support/fixtures.js";

const DAKAR = { lat: 14.69283, lng: -17.44671, accuracyM: 10 };
const PLACES = [
  {
    name: "Hôpital du Baobab",
    address: "4 rue Carnot",
    phone: "+33199002001",
    sourceDate: "2026-03-05",
    lat: 14.7,
    lng: -17.44,
  },
  { type: "embassy", representedCountry: "FR", lat: 14.67, lng: -17.43 },
  { name: "Clinique du Fleuve", lat: 16.02, lng: -16.49 },
];

test.beforeAll(({ server }) => insertPlaces(server, PLACES));

const getPlaceRow = (page, name) =>
  page.getByRole("button", { name: new RegExp(`^${name} .+m$`) });
const openMap = (openApp, traveller, phone) =>
  openApp(traveller, { path: "map", phone: { position: DAKAR, ...phone } });

test("acceptance check 11: with location denied, the map centres on the selected country", async ({
  organisation,
  openApp,
}) => {
  const page = await openMap(openApp, organisation.traveller, {
    locationPermission: "denied",
  });
  await page.getByRole("button", { name: /^Country/ }).click();
  await page.getByLabel("Search countries").fill("france");
  await page.getByRole("button", { name: "France", exact: true }).click();

  await expect(page.getByText("Location permission is denied.")).toBeVisible();
  const map = page.getByRole("region", { name: "Map" });
  await expect(map.getByText("Paris", { exact: true })).toBeInViewport();
  await expect(map.getByText("Madrid")).toHaveCount(0);
  await expect(page.getByText("Nearest to Paris")).toBeVisible();
});

test("a traveller finds a hospital, gets directions and calls it", async ({
  organisation,
  openApp,
}) => {
  const page = await openMap(openApp, organisation.traveller);
  const searchRequest = page.waitForRequest(/\/poi\?q=hopital.*lat=/);
  await page.getByLabel("Search places").fill("hopital");
  expect((await searchRequest).url()).toMatch(/lat=14\.69&lng=-17\.45$/);
  await expect(getPlaceRow(page, "Embassy – France")).toHaveCount(0);

  await getPlaceRow(page, "Hôpital du Baobab").click();
  await expect(page.getByText("4 rue Carnot")).toBeVisible();
  await expect(page.getByText(/1\.1\skm from you/)).toBeVisible();
  await expect(
    page.getByText("Source: Test registry, 5 Mar 2026"),
  ).toBeVisible();
  await page.getByRole("button", { name: "Directions" }).click();
  await page.getByRole("button", { name: "Call", exact: true }).click();
  expect((await page.phone.getState()).openedUrls).toEqual([
    expect.stringMatching(/14\.7.*-17\.44/),
    "tel:+33199002001",
  ]);
});

test("a slow older answer does not replace a newer one", async ({
  organisation,
  openApp,
}) => {
  const page = await openMap(openApp, organisation.traveller);
  const heldRoutes = [];
  await page.route(/\/poi\?q=baobab/, (route) => heldRoutes.push(route));
  await page.getByLabel("Search places").fill("baobab");
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await page.getByLabel("Search places").fill("ambassade de France");
  await expect(getPlaceRow(page, "Hôpital du Baobab")).toHaveCount(0);

  await Promise.all(heldRoutes.map((route) => route.continue()));
  await Promise.all(heldRoutes.map((route) => route.request().response()));
  await expect(getPlaceRow(page, "Embassy – France")).toBeVisible();
  await expect(getPlaceRow(page, "Hôpital du Baobab")).toHaveCount(0);
});

test("offline, search is unavailable and the saved places stay listed", async ({
  server,
  organisation,
  openApp,
}) => {
  const { traveller } = organisation;
  const leg = buildLeg(server.clock.now(), {
    country: "SN",
    city: "Saint-Louis",
  });
  await createTrip(traveller, [leg]);
  const page = await openMap(openApp, traveller);
  const countSavedAreas = () =>
    page.evaluate(
      () =>
        performance
          .getEntriesByType("resource")
          .filter(({ name }) => name.includes("/poi/nearest")).length,
    );
  await expect.poll(countSavedAreas).toBe(2);
  await page.phone.setState({ isAirplaneMode: true });

  await expect(page.getByText("Search unavailable offline")).toBeVisible();
  await expect(getPlaceRow(page, "Hôpital du Baobab")).toBeVisible();
  await expect(page.getByText("Nothing listed for this country")).toBeVisible();
  await page.getByRole("radio", { name: "Saint-Louis" }).click();
  await expect(getPlaceRow(page, "Clinique du Fleuve")).toBeVisible();
});

test("a trip's leg lists the places near its city until the map is left", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  const leg = buildLeg(server.clock.now(), {
    country: "SN",
    city: "Saint-Louis",
  });
  const { id } = await createTrip(traveller, [leg]);
  const page = await openApp(traveller, { path: `trips/${id}` });

  await page.getByTestId("trip-leg").click();
  await expect(page.getByText("Nearest to Saint-Louis")).toBeVisible();
  await expect(getPlaceRow(page, "Clinique du Fleuve")).toBeInViewport();

  await page.getByRole("tab", { name: "Trips" }).click();
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByText("Nearest to you")).toBeVisible();
});

test("a cluster opens into its places", async ({
  server,
  organisation,
  openApp,
}) => {
  await insertPlaces(server, [
    { type: "police", name: "West post", lat: -16.8, lng: 179.99 },
    { type: "police", name: "East post", lat: -16.8, lng: 179.992 },
  ]);
  const position = { lat: -16.8, lng: -179.98, accuracyM: 10 };
  const page = await openMap(openApp, organisation.traveller, { position });
  await expect(getPlaceRow(page, "East post")).toBeVisible();
  await page.getByRole("button", { name: "Group of 2" }).click();
  await expect(
    page.getByRole("button", { name: "East post", exact: true }),
  ).toBeInViewport();
});

test("the map works when its terrain cannot be downloaded", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    phone: { position: DAKAR },
  });
  await page.route(/world_50m|countries-10m/, (route) => route.abort());
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("checkbox", { name: "Hospital" }).click();
  await page
    .getByRole("button", { name: "Hôpital du Baobab", exact: true })
    .click();
  await expect(page.getByText("4 rue Carnot")).toBeVisible();
});

test("the deployer's tiles replace the bundled map", async ({
  server,
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller);
  const tileUrl = `${server.url}/tiles/{z}/{x}/{y}.png`;
  await page.route("**/map-settings", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { tileUrl } }),
  );
  const tileRequest = page.waitForRequest(/\/tiles\//);
  await page.getByRole("tab", { name: "Map" }).click();
  expect((await tileRequest).url()).toMatch(/tiles\/\d+\/\d+\/\d+\.png$/);
});
