import { getCountryName } from "@portolan/rules/countries/names.js";
import { getRollCallMessage } from "@portolan/rules/rollCalls.js";

const NOTIFIED_TIMES_KEY = "rollCalls.notifiedTimes";

const getNotificationId = (rollCallId) => `roll-call-${rollCallId}`;
const getRequestTime = ({ startedAt, remindedAt }) => remindedAt ?? startedAt;

/**
 * Notifies once for each unanswered roll call and once for each of its
 * reminders, and dismisses the notifications of the others.
 * @param {object[]} rollCalls the traveller's open roll calls
 */
export async function syncRollCallNotifications(
  { storage, notifications, i18n },
  rollCalls,
) {
  const unanswered = rollCalls.filter(({ status }) => status === "waiting");
  const notifiedTimes = storage.get(NOTIFIED_TIMES_KEY) ?? {};
  const requestTimes = Object.fromEntries(
    unanswered.map((rollCall) => [rollCall.id, getRequestTime(rollCall)]),
  );
  const dueRollCalls = unanswered.filter(
    ({ id }) => notifiedTimes[id] !== requestTimes[id],
  );
  const obsoleteIds = Object.keys(notifiedTimes).filter(
    (id) => !requestTimes[id],
  );
  if (dueRollCalls.length === 0 && obsoleteIds.length === 0) return;

  await storage.set(NOTIFIED_TIMES_KEY, requestTimes);
  for (const id of obsoleteIds)
    await notifications.dismiss(getNotificationId(id));
  for (const rollCall of dueRollCalls) {
    await notifications.show({
      id: getNotificationId(rollCall.id),
      channel: "alerts",
      title: i18n.t("rollCalls.notification.request", {
        country: getCountryName(rollCall.country, i18n.language),
      }),
      body: getRollCallMessage(rollCall, i18n.language),
      path: "roll-calls",
    });
  }
}
