import { DAY_MS } from "../../rules/durations.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { expect, test } from "./support/fixtures.js";

const getButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
const getLeg = (page, number) =>
  page.getByRole("group", { name: `Leg ${number}` });
const getPhaseHeadings = (page) =>
  page.getByRole("heading", { name: /^(Before departure|During the trip)$/ });

async function fillLeg(
  page,
  number,
  { countryName, city, startDate, endDate },
) {
  const leg = getLeg(page, number);
  await leg.getByRole("button", { name: /^Country/ }).click();
  await page.getByRole("dialog").getByRole("textbox").fill(countryName);
  await getButton(page.getByRole("dialog"), countryName).click();
  await leg.getByLabel("City").fill(city.slice(0, 4));
  await getButton(leg, city).click();
  await leg.getByLabel("Start date").fill(startDate);
  await leg.getByLabel("End date").fill(endDate);
}

const NAIROBI_LEG = {
  countryName: "Kenya",
  city: "Nairobi",
  startDate: "2099-05-10",
  endDate: "2099-05-13",
};

test("acceptance check 4: a leg from 10 May to 8 May blocks the save", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller, { path: "trips" });
  await getButton(page, "Add a trip").click();
  await page.getByLabel("Title").fill("Site visits");
  await fillLeg(page, 1, { ...NAIROBI_LEG, endDate: "2099-05-08" });

  await getButton(page, "Save trip").click();

  await expect(getLeg(page, 1).getByRole("alert")).toHaveText(
    "The end date must be on or after the start date.",
  );
  expect((await traveller.get("/trips")).body.items).toEqual([]);
});

test('acceptance check 5: "before" sheets lead until the start date', async ({
  server,
  organisation: { traveller },
  openApp,
  advanceTime,
}) => {
  await createTrip(traveller, [
    buildLeg(server.clock.now(), { startOffset: 1 }),
  ]);
  const page = await openApp(traveller);

  await page.getByRole("button", { name: "Starts tomorrow" }).click();
  await expect(getPhaseHeadings(page)).toHaveText([
    "Before departure",
    "During the trip",
  ]);
  const firstSheet = page.getByTestId("sheet-row").first();
  await expect(firstSheet).toContainText("Medical cover for Kenya");

  await advanceTime(DAY_MS);
  await expect(firstSheet).toContainText("Getting care in Kenya");
});

test("a traveller corrects an overlap, saves, and follows the trip's countries", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller, { path: "trip-editor" });
  await page.getByLabel("Title").fill("Site visits");
  await fillLeg(page, 1, NAIROBI_LEG);
  await getButton(page, "Add a leg").click();
  // Kisoro is too small for the bundled towns, so the server suggests it.
  await fillLeg(page, 2, {
    countryName: "Uganda",
    city: "Kisoro",
    startDate: "2099-05-12",
    endDate: "2099-05-15",
  });

  await getButton(page, "Save trip").click();
  await expect(getLeg(page, 2).getByRole("alert")).toContainText("overlap");
  await getLeg(page, 1).getByLabel("End date").fill("2099-05-12");
  await expect(page.getByRole("alert")).toHaveCount(0);

  await getButton(page, "Save trip").click();
  await getButton(page, "Follow").click();
  await expect(page.getByTestId("trip-leg")).toContainText([
    "Nairobi, Kenya",
    "Kisoro, Uganda",
  ]);
  await expect
    .poll(async () => (await traveller.get("/me")).body.followedCountries)
    .toEqual(["KE", "UG"]);
});

test("a failed save keeps the form for another attempt", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  const now = server.clock.now();
  const secondLeg = buildLeg(now, {
    city: "Kisumu",
    startOffset: 3,
    endOffset: 5,
  });
  const trip = await createTrip(traveller, [buildLeg(now), secondLeg]);
  const page = await openApp(traveller, { path: `trips/${trip.id}` });
  await getButton(page, "Edit trip").click();
  await getButton(page, "Add a leg").click();
  await getButton(page, "Remove leg 3").click();
  await getButton(page, "Remove leg 1").click();
  await getButton(page.getByRole("dialog"), "Remove").click();

  await page.phone.setState({ isAirplaneMode: true });
  await getButton(page, "Save trip").click();
  await expect(page.getByRole("alert")).toContainText("cannot be reached");

  await page.phone.setState({ isAirplaneMode: false });
  await getButton(page, "Save trip").click();
  await expect(page.getByTestId("trip-leg")).toHaveText([/Kisumu/]);
});

test("11 May picked at 00:15 in Singapore is 11 May in Los Angeles", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  server.clock.setTime("2026-05-11T00:15:00+08:00");
  const singapore = await openApp(traveller, {
    path: "trip-editor",
    timezoneId: "Asia/Singapore",
  });
  await singapore.getByLabel("Title").fill("Board meeting");
  await fillLeg(singapore, 1, {
    ...NAIROBI_LEG,
    startDate: "2026-05-11",
    endDate: "2026-05-11",
  });
  await getButton(singapore, "Save trip").click();
  await expect(singapore.getByTestId("trip-leg")).toContainText("11 May 2026");

  const losAngeles = await openApp(traveller, {
    path: "trips",
    timezoneId: "America/Los_Angeles",
  });
  await expect(losAngeles.getByTestId("trip-card")).toContainText(
    "11 May 2026",
  );
});

test("a deleted trip leaves the list", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  await createTrip(traveller, [buildLeg(server.clock.now())]);
  const page = await openApp(traveller, { path: "trips" });
  await page.getByTestId("trip-card").click();

  await getButton(page, "Delete trip").click();
  await getButton(page.getByRole("dialog"), "Delete").click();

  await expect(page.getByText("No trips yet")).toBeVisible();
});

test("a save that completes after the editor was left does not navigate", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller, { path: "trips" });
  await getButton(page, "Add a trip").click();
  await page.getByLabel("Title").fill("Site visits");
  await fillLeg(page, 1, NAIROBI_LEG);
  const pendingRoutes = [];
  await page.route("**/trips/*", (route) => pendingRoutes.push(route), {
    times: 1,
  });
  await getButton(page, "Save trip").click();
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();

  await pendingRoutes[0].continue();
  await getButton(page, "Not now").click();

  await expect(
    page.getByRole("button", { name: /^Site visits/ }),
  ).toBeVisible();
  await expect(page).toHaveURL(/\/trips$/);
});
