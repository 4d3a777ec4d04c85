import { startSampleTracking } from "../../dev/samples/tracking.js";
import { startSession } from "../support/tracking.js";
import { defineScreens } from "./support/defineScreens.js";

const TRAVELLERS = {
  tom: { displayName: "Tom Okafor", phone: "+447700900123" },
  sam: { displayName: "Sam Ruiz" },
  ana: { displayName: "Ana Costa" },
  mei: { displayName: "Mei Tanaka", phone: "+33639985678" },
};

async function startTravellers(server, organisation) {
  const members = {};
  for (const [key, fields] of Object.entries(TRAVELLERS)) {
    members[key] = await organisation.createMember(fields);
  }
  const stopTracking = await startSampleTracking({
    context: server.context,
    members,
  });
  stopTracking();
}

defineScreens(
  "live map",
  async ({ server, organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.watcher);
    const getRow = (name) =>
      page.getByTestId("session-row").filter({ hasText: name });
    await page.getByText(t("liveMap.empty.title")).waitFor();
    await capture(page, "live-map-empty");

    await startTravellers(server, organisation);
    const newcomer = await organisation.createMember({
      displayName: "Marie-Charlotte de La Rochefoucauld",
    });
    const newSession = await startSession(newcomer, server.clock.now());
    await page.reload();
    await getRow("Marie").waitFor();
    await capture(page, "live-map");

    await getRow("Mei").click();
    await page.getByText(t("liveMap.unknownRoute")).waitFor();
    await capture(page, "live-map-track");

    await getRow("Tom").click();
    await capture(page, "live-map-stale");
    await page.getByRole("button", { name: t("liveMap.end.action") }).click();
    await capture(page, "live-map-end");
    await page.keyboard.press("Escape");

    await getRow("Marie").click();
    await capture(page, "live-map-no-fix");

    await newSession.update({ stoppedAt: server.clock.now() });
    await page.getByText(t("liveMap.ended")).waitFor();
    await page.phone.setState({ isAirplaneMode: true });
    await page.getByText(t("liveMap.status.unknown")).first().waitFor();
    await capture(page, "live-map-ended-offline");

    const deniedPage = await openApp(organisation.watcher, {
      phone: { notificationPermission: "denied" },
    });
    await deniedPage.getByText(t("liveMap.noNotifications")).waitFor();
    await capture(deniedPage, "live-map-denied");
  },
);
