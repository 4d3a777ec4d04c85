import { localizeAlert } from "@portolan/rules/alerts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";

const HANDLED_IDS_KEY = "alerts.notifiedIds";
const MAX_HANDLED_IDS = 1000;

const getNotificationId = (alert) => `alert-${alert.id}`;

export const getAlertPath = (alert) => `alert/${alert.id}`;

/** Shows at most one notification per alert, whichever channel reports it first. */
export function createAlertNotifications({
  notifications,
  storage,
  session,
  i18n,
}) {
  const listHandledIds = () => storage.get(HANDLED_IDS_KEY) ?? [];

  /** Prevents any later notification for `alerts`. */
  function suppress(alerts) {
    const ids = new Set([...listHandledIds(), ...alerts.map(({ id }) => id)]);
    return storage.set(HANDLED_IDS_KEY, [...ids].slice(-MAX_HANDLED_IDS));
  }

  return {
    suppress,

    /** @param alert at least `id`, `country` and `severity` */
    async showOnce(alert) {
      if (!session.getUser() || listHandledIds().includes(alert.id)) return;
      const notification = {
        id: getNotificationId(alert),
        channel: "alerts",
        title: i18n.t(`alerts.notification.title.${alert.severity}`, {
          country: getCountryName(alert.country, i18n.language),
        }),
        body:
          localizeAlert(alert, i18n.language).title ??
          i18n.t("alerts.notification.openToRead"),
        path: getAlertPath(alert),
      };
      await Promise.all([suppress([alert]), notifications.show(notification)]);
    },

    dismiss: (alerts) =>
      Promise.all(
        alerts.map((alert) => notifications.dismiss(getNotificationId(alert))),
      ),
  };
}
