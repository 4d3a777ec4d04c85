import { MINUTE_MS } from "../../rules/durations.js";
import { createPageActions } from "./support/createPageActions.js";
import { defineScreens } from "./support/defineScreens.js";

const path = "secure-trip";

defineScreens(
  "secure trip set-up",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      path,
      phone: {
        locationPermission: "undetermined",
        notificationPermission: "undetermined",
        isLocationEnabled: false,
      },
    });
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("tracking.batteryWarning");
    await capture(page, "secure-trip-setup");

    await pressButton("tracking.history.title");
    await waitForText("tracking.history.empty.title");
    await capture(page, "past-sessions-empty");
    await pressButton("common.back");

    await pressButton("tracking.setup.start");
    await capture(page, "secure-trip-location-off");
    await page.phone.setState({ isLocationEnabled: true });
    await pressButton("tracking.permissions.continue");
    await waitForText("tracking.permissions.background.request.title");
    await capture(page, "secure-trip-permission");

    await page.phone.setState({ isPromptAccepted: false });
    await pressButton("tracking.permissions.continue");
    await capture(page, "secure-trip-foreground-only");

    await page.phone.setState({
      locationPermission: "always",
      isLocationPrecise: false,
      isBatterySaverOn: true,
    });
    await waitForText("tracking.permissions.skip");
    await capture(page, "secure-trip-notifications");
    await pressButton("tracking.permissions.skip");
    await capture(page, "secure-trip-ready");
  },
);

defineScreens(
  "secure trip running",
  async ({ organisation, openApp, advanceTime, capture, t }) => {
    const { traveller, watcher } = organisation;
    const page = await openApp(traveller, { path });
    const { pressButton, waitForText } = createPageActions(page, t);
    await pressButton("tracking.setup.start");
    await waitForText("tracking.health.live.title");
    for (const [lat, lng] of [
      [-1.33, 36.87],
      [-1.39, 36.91],
      [-1.45, 37],
      [-1.53, 37.13],
    ]) {
      await page.phone.setState({ position: { lat, lng, accuracyM: 12 } });
      await Promise.all([
        page.waitForResponse("**/fixes"),
        advanceTime(5 * MINUTE_MS),
      ]);
    }
    await capture(page, "secure-trip-live");
    await pressButton("common.back");
    await capture(page, "home-tracking");
    await pressButton("tracking.running");

    await page.phone.setState({ isAirplaneMode: true, batteryPct: 14 });
    await advanceTime(20 * MINUTE_MS);
    await waitForText("tracking.health.unsent.title");
    await capture(page, "secure-trip-offline");

    await page.phone.setState({
      isAirplaneMode: false,
      batteryPct: 40,
      locationPermission: "denied",
    });
    await waitForText("tracking.health.noPermission.title");
    await capture(page, "secure-trip-denied");

    const [{ id }] = (await watcher.get("/sessions")).body.items;
    await watcher.get(`/sessions/${id}/track`);
    await pressButton("tracking.openings.title");
    await page.getByText(watcher.displayName).waitFor();
    await capture(page, "track-openings");

    await pressButton("common.back");
    await pressButton("tracking.session.stop");
    await capture(page, "secure-trip-stop");
    await pressButton("tracking.stop.confirm");
    await waitForText("tracking.setup.shared.title");
    await pressButton("tracking.history.title");
    await capture(page, "past-sessions");
    await page.getByText(t("tracking.history.stopReasons.traveller")).click();
    await capture(page, "past-session");
  },
);

defineScreens(
  "secure trip plans",
  async ({ organisation, openApp, advanceTime, capture, t }) => {
    const { traveller, admin } = organisation;
    const setFeatures = (features) =>
      admin.patch(`/members/${traveller.id}`, {
        features: { ...traveller.features, ...features },
      });
    await setFeatures({ tracking: false });
    const page = await openApp(traveller, {
      path,
      phone: { position: null, batteryPct: 12 },
    });
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("tracking.lowBattery.title");
    await capture(page, "secure-trip-setup-private");

    await page.phone.setState({ batteryPct: 62 });
    await pressButton("tracking.setup.start");
    await waitForText("tracking.health.private.title");
    await setFeatures({ tracking: true });
    await waitForText("tracking.share.title");
    await capture(page, "secure-trip-private");

    await advanceTime(20 * MINUTE_MS);
    await waitForText("tracking.health.noSignal.title");
    await pressButton("common.back");
    await capture(page, "home-tracking-problem");
    await pressButton("tracking.running");

    await setFeatures({ secureTrip: false });
    await waitForText("tracking.locked.title");
    await capture(page, "secure-trip-locked");

    await pressButton("tracking.openings.title");
    await waitForText("tracking.openings.empty");
    await capture(page, "track-openings-empty");

    await pressButton("common.back");
    await page.phone.setState({ isAirplaneMode: true });
    await pressButton("tracking.openings.title");
    await waitForText("common.loadFailed");
    await capture(page, "track-openings-offline");
  },
);
