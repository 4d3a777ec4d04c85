import { MINUTE_MS } from "../../rules/durations.js";
import { createFix, startSession } from "../support/tracking.js";
import { expect, test } from "./support/fixtures.js";

// Too small to be among the towns that the app bundles.
const VOI = { lat: -3.396, lng: 38.556 };

const getMarker = (page, name) =>
  page.getByRole("region", { name: "Live map" }).getByRole("button", { name });
const getRow = (page, name) =>
  page.getByTestId("session-row").filter({ hasText: name });

async function startWithFix({ clock }, traveller, fixFields) {
  const session = await startSession(traveller, clock.now() - 60 * MINUTE_MS);
  await session.postFixes([createFix(clock.now(), fixFields)]);
  return session;
}

test("a watcher follows a session from its start to its stop", async ({
  server,
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.watcher);
  await expect(page.getByText("Nobody is being tracked")).toBeVisible();

  const session = await startSession(
    organisation.traveller,
    server.clock.now(),
  );
  await expect(getRow(page, "Léa Martin")).toContainText("No position yet");
  await expect(getMarker(page, "Léa Martin")).toHaveCount(0);

  await session.postFixes([createFix(server.clock.now())]);
  await getMarker(page, "Léa Martin, Live").click();
  const details = page.getByTestId("session-details");
  await expect(details).toContainText("Near Nairobi, Kenya");
  await expect(page).toHaveURL(new RegExp(`live-map/${session.id}`));

  await page.getByRole("checkbox", { name: "Follow" }).click();
  await session.postFixes([createFix(server.clock.now(), VOI)]);
  await expect(details).toContainText("Near Voi, Kenya");
  await expect(getRow(page, "Léa Martin")).toContainText("Near Voi, Kenya");
  await expect(getMarker(page, "Léa Martin")).toBeInViewport();

  await session.update({ stoppedAt: server.clock.now() });
  await expect(page.getByText("This journey has ended")).toBeVisible();
  await expect(getMarker(page, "Léa Martin")).toHaveCount(0);
});

test("a gap in an open track closes when the backlog arrives", async ({
  server,
  organisation,
  openApp,
}) => {
  const createPastFix = (minutes) =>
    createFix(server.clock.now() - minutes * MINUTE_MS, {
      lat: -1.2864 + minutes / 100,
    });
  const session = await startWithFix(server, organisation.traveller);
  await session.postFixes([createPastFix(5)]);
  const page = await openApp(organisation.watcher, {
    path: `live-map/${session.id}`,
  });
  await expect(page.getByText("Route unknown")).toBeVisible();

  await session.postFixes([4, 3, 2, 1].map(createPastFix));
  await expect(page.getByText("Route unknown")).toBeHidden();
});

test("a watcher is told of a silent traveller, and can end the session", async ({
  server,
  organisation,
  openApp,
  advanceTime,
}) => {
  await startWithFix(server, organisation.traveller);
  const page = await openApp(organisation.watcher);
  await expect(getMarker(page, "Léa Martin, Live")).toBeVisible();

  await advanceTime(4 * MINUTE_MS);
  await expect(
    page.getByText("No recent position from Léa Martin"),
  ).toBeVisible();
  await page.getByRole("button", { name: "View", exact: true }).click();
  await expect(getMarker(page, "Léa Martin, Stale")).toBeVisible();

  await page.getByRole("button", { name: "End tracking" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "End tracking" })
    .click();
  await expect(page.getByText("Nobody is being tracked")).toBeVisible();
});

test("search and filters narrow both the list and the map, on a phone", async ({
  server,
  organisation,
  openApp,
}) => {
  const tom = await organisation.createMember({ displayName: "Tom Okafor" });
  await startWithFix(server, organisation.traveller);
  await startWithFix(server, tom, { ...VOI, batteryPct: 9 });
  const page = await openApp(organisation.watcher, {
    viewport: { width: 390, height: 800 },
  });
  const rows = page.getByTestId("session-row");

  await page.getByRole("radio", { name: "Low battery 1" }).click();
  await expect(rows).toHaveText([/Tom Okafor/]);
  await expect(getMarker(page, "Léa Martin")).toHaveCount(0);

  await page.getByRole("radio", { name: "All 2" }).click();
  await page.getByRole("textbox", { name: "Search travellers" }).fill("lea");
  await expect(rows).toHaveText([/Léa Martin/]);
});
