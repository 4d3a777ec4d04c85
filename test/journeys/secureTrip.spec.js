import { MINUTE_MS } from "../../rules/durations.js";
import { formatCoordinates } from "../../rules/geometry.js";
import { hasExternalData } from "../support/externalData.js";
import { readGpxTrack } from "../support/readGpxTrack.js";
import { expect, test } from "./support/fixtures.js";

const LIVE_TEXT = "Your security team can see your position";

const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });
const getHealth = (page) => page.getByTestId("tracking-health");
const getMarker = (page, status) =>
  page
    .getByRole("region", { name: "Live map" })
    .getByRole("button", { name: `Léa Martin, ${status}` });

/** Opens the traveller's and the watcher's apps, and starts a session at 1 minute. */
async function startWatchedSession({ traveller, watcher }, openApp, phone) {
  const [travellerPage, watcherPage] = await Promise.all([
    openApp(traveller, { path: "secure-trip", phone }),
    openApp(watcher),
  ]);
  await travellerPage.getByRole("radio", { name: "1 min" }).click();
  await getButton(travellerPage, "Start").click();
  await expect(getHealth(travellerPage)).toHaveText(LIVE_TEXT);
  await getMarker(watcherPage, "Live").click();
  return { travellerPage, watcherPage };
}

/** The recorded drive's position at each whole minute. */
function listRecordedPositions() {
  const points = readGpxTrack("hr-visnjan-drive.gpx");
  const positions = [];
  for (
    let time = points[0].time;
    time <= points.at(-1).time;
    time += MINUTE_MS
  ) {
    const { lat, lng } = points.findLast((point) => point.time <= time);
    positions.push({
      lat: Number(lat.toFixed(5)),
      lng: Number(lng.toFixed(5)),
    });
  }
  return positions;
}

const DRIVES = [
  {
    title: "a short drive",
    listPositions: () =>
      [-1.2864, -1.2951, -1.3042].map((lat) => ({ lat, lng: 36.8172 })),
  },
  {
    title: "a recorded drive",
    listPositions: listRecordedPositions,
    isSkipped: !hasExternalData,
  },
];

test("acceptance check 1: Secure my trip is locked when it is not in the plan", async ({
  organisation,
  openApp,
}) => {
  const traveller = await organisation.createMember({
    features: { assistance: true, tracking: true, secureTrip: false },
  });
  const page = await openApp(traveller);

  const button = page.getByRole("button", { name: "Secure my trip" });
  await expect(button).toContainText("not in your plan");
  await expect(button).toBeDisabled();
});

for (const { title, listPositions, isSkipped = false } of DRIVES) {
  test(`acceptance check 7: the watcher's marker moves every minute on ${title}`, async ({
    organisation,
    openApp,
    advanceTime,
  }) => {
    test.skip(isSkipped, "EXTERNAL_DATA_DIR is not set");
    const [firstPosition, ...nextPositions] = listPositions();
    const { travellerPage, watcherPage } = await startWatchedSession(
      organisation,
      openApp,
      { position: firstPosition },
    );

    for (const position of nextPositions) {
      await travellerPage.phone.setState({ position });
      await advanceTime(MINUTE_MS);
      await expect(watcherPage.getByTestId("session-details")).toContainText(
        formatCoordinates(position),
      );
    }

    await expect(getMarker(watcherPage, "Live")).toBeVisible();
  });
}

test("acceptance check 8: the marker is stale after 4 minutes offline, until the phone reconnects", async ({
  organisation,
  openApp,
  advanceTime,
}) => {
  const { travellerPage, watcherPage } = await startWatchedSession(
    organisation,
    openApp,
  );

  await travellerPage.phone.setState({ isAirplaneMode: true });
  for (let minute = 1; minute <= 4; minute += 1) await advanceTime(MINUTE_MS);

  await expect(getMarker(watcherPage, "Stale")).toBeVisible();
  await expect(getHealth(travellerPage)).toContainText(
    "not reaching your security team",
  );

  await travellerPage.phone.setState({ isAirplaneMode: false });
  await expect(getMarker(watcherPage, "Live")).toBeVisible();
  await expect(getHealth(travellerPage)).toHaveText(LIVE_TEXT);
});

test("after Stop, only the traveller sees the route, and who opened it", async ({
  organisation,
  openApp,
}) => {
  const { travellerPage: page, watcherPage } = await startWatchedSession(
    organisation,
    openApp,
  );
  await expect
    .poll(
      async () =>
        (await organisation.traveller.get("/me/track-openings")).body.items,
    )
    .toHaveLength(1);

  await getButton(page, "Stop").click();
  await getButton(page, "Stop tracking").click();
  await expect(getMarker(watcherPage, "Live")).toHaveCount(0);

  await getButton(page, "Who opened my route").click();
  await expect(page.getByText("Wanda Kamau")).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, "Past journeys").click();
  await page.getByText("Stopped by you").click();
  await expect(page.getByRole("region", { name: "Your route" })).toBeVisible();
});

test("a first start explains each permission before asking for it", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    phone: {
      locationPermission: "undetermined",
      notificationPermission: "undetermined",
    },
  });
  await page.getByRole("button", { name: "Secure my trip" }).click();
  await expect(page.getByText("car charger")).toBeVisible();
  await getButton(page, "Start").click();

  for (const title of [
    "Allow your location",
    "Allow location in the background",
    "Allow notifications",
  ]) {
    await expect(page.getByRole("main").getByText(title)).toBeVisible();
    await getButton(page, "Continue").click();
  }
  await getButton(page, "Start").click();

  await expect(getHealth(page)).toHaveText(LIVE_TEXT);
});

test("with only the foreground permission, the app explains why and offers the settings", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "secure-trip",
    phone: { locationPermission: "foreground", isPromptAccepted: false },
  });
  await getButton(page, "Start").click();
  await getButton(page, "Continue").click();
  await getButton(page, "Open settings").click();

  await expect(page.getByText("as soon as you lock your phone")).toBeVisible();
  expect(await page.phone.getState()).toMatchObject({
    openedUrls: ["app-settings:app"],
    isLocationTaskRegistered: false,
  });
});

test("Home shows the running session after a restart", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, { path: "secure-trip" });
  await getButton(page, "Start").click();
  await expect(getHealth(page)).toHaveText(LIVE_TEXT);

  await page.goto("home");

  await expect(
    page.getByRole("button", { name: "Secure my trip is on" }),
  ).toContainText(LIVE_TEXT);
});
