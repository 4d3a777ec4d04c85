import {
  isAlertCurrent,
  listAlertedCountries,
  localizeAlert,
} from "@portolan/rules/alerts.js";
import { listTripCountries } from "@portolan/rules/trips.js";
import {
  createAlertNotifications,
  getAlertPath,
} from "~/notifications/createAlertNotifications";
import { registerPushToken } from "~/notifications/registerPushToken";
import { createAlertCache } from "./alerts/createAlertCache";
import { createAlertInbox } from "./alerts/createAlertInbox";
import {
  addReadMarks,
  isAlertUnread,
  READ_MARKS_KEY,
} from "./alerts/readMarks";

/** Keeps alerts current from frames, pushes and periodic checks, and tells the user of new ones. */
export function createAlerts(services) {
  const {
    platform,
    session,
    socket,
    events,
    lifecycle,
    storage,
    clock,
    feedback,
    deepLinks,
    i18n,
  } = services;
  const cache = createAlertCache(services);
  const alertNotifications = createAlertNotifications(services);
  const inbox = createAlertInbox(services, { cache, alertNotifications });

  const isUnread = (alert) => isAlertUnread(alert, storage.get(READ_MARKS_KEY));
  const showNotification = (summary) =>
    alertNotifications.showOnce(cache.findAlert(summary.id) ?? summary);

  function applyAlert(alert) {
    cache.applyAlert(alert);
    inbox.applyAlert(alert);
    if (alert.withdrawnAt) alertNotifications.dismiss([alert]);
  }

  function handleNewAlert(alert) {
    applyAlert(alert);
    // A trip leg has started since the inbox was loaded.
    if (!inbox.getInbox().countries.includes(alert.country)) inbox.refresh();
  }

  function showSnackbar(alert) {
    const { title } = localizeAlert(alert, i18n.language);
    feedback.showMessage(i18n.t("alerts.newAlert", { title }), {
      label: i18n.t("alerts.read"),
      onPress: () => deepLinks.setPendingPath(getAlertPath(alert)),
    });
  }

  async function handlePush({ alertId: id, country, severity }) {
    await lifecycle.waitUntilReady();
    if (!cache.findAlert(id)) await cache.prefetchCountry(country);
    await showNotification({ id, country, severity });
  }

  async function checkForAlerts() {
    await inbox.refresh();
    const unreadItems = inbox
      .getInbox()
      .items.filter(
        (item) => isUnread(item) && isAlertCurrent(item, clock.now()),
      );
    // Oldest first, so that the newest ends at the top of the system's list.
    for (const item of unreadItems.reverse()) await showNotification(item);
  }

  /** Whether `trips` give the user other countries than the inbox was loaded for. */
  function hasAudienceChanged(trips) {
    const countries = listAlertedCountries(
      session.getUser(),
      trips.flatMap((trip) => trip.legs),
      clock.now(),
    );
    const loadedCountries = inbox.getInbox().countries;
    return (
      countries.length !== loadedCountries.length ||
      countries.some((country) => !loadedCountries.includes(country))
    );
  }

  /** Makes the trips' alerts readable offline, before departure too. */
  async function prefetchTripAlerts(trips) {
    const countries = new Set(trips.flatMap(listTripCountries));
    // The inbox downloads its own countries' lists, and only when they changed.
    inbox.getInbox().countries.forEach((country) => countries.delete(country));
    await Promise.all([...countries].map(cache.prefetchCountry));
  }

  socket.onFrame("alert.new", handleNewAlert);
  socket.onFrame("alert.update", applyAlert);
  events.on("socketOpened", inbox.refresh);
  events.on("socketFailed", inbox.refresh);
  events.on("userChanged", (user, previousUser) => {
    if (user.followedCountries.join() !== previousUser.followedCountries.join())
      inbox.refresh();
  });
  events.on("tripsChanged", prefetchTripAlerts);
  events.on("tripsChanged", (trips) => {
    if (hasAudienceChanged(trips)) inbox.refresh();
  });
  lifecycle.addPeriodicTask(checkForAlerts);

  if (platform.pushGateway) {
    registerPushToken(services);
    platform.pushGateway.onMessage(handlePush);
  } else {
    socket.onFrame("alert.new", showSnackbar);
  }

  return {
    applyAlert,
    findCachedAlert: cache.findAlert,

    markRead(alerts) {
      const unreadAlerts = alerts.filter(isUnread);
      if (unreadAlerts.length === 0) return;
      storage.set(
        READ_MARKS_KEY,
        addReadMarks(storage.get(READ_MARKS_KEY), unreadAlerts),
      );
      alertNotifications.dismiss(unreadAlerts);
    },
  };
}
