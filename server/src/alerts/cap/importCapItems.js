import { getAlertStatus, isAlertCurrent } from "@portolan/rules/alerts.js";
import { announceAlerts } from "../announceAlerts.js";
import { createImportPlan } from "./createImportPlan.js";
import {
  lockImportState,
  saveImportedAlerts,
  saveMessageRecords,
} from "./queries.js";

/** An alert that readers could already see is an update; any other is new to them. */
async function announceChanges(context, tx, alerts, storedAlerts) {
  const isCurrent = (alert) => isAlertCurrent(alert, context.clock.now());
  const visibleIds = new Set(
    storedAlerts.filter(isCurrent).map(({ id }) => id),
  );
  const updatedAlerts = alerts.filter(({ id }) => visibleIds.has(id));
  const newAlerts = alerts
    .filter(({ id }) => !visibleIds.has(id))
    .filter(isCurrent);
  await announceAlerts(context, tx, "alert.new", newAlerts);
  await announceAlerts(context, tx, "alert.update", updatedAlerts);
}

/**
 * Imports CAP messages as global alerts, oldest first, in one transaction.
 * @param {import("./parseCapItems.js").CapItem[]} items each with a `message` or a `reason`
 * @param {{country?: string|null, minSeverity?: number}} options
 * @returns {Promise<{created, updated, withdrawn, expired, skippedItems: {source, reason}[]}>}
 *   `expired` counts the stored alerts that nobody sees, since they have already ended
 */
export function importCapItems(context, items, options) {
  const now = context.clock.now();
  const skippedItems = items.filter((item) => !item.message);
  const messageItems = items
    .filter((item) => item.message)
    .sort((a, b) => a.message.sentAt - b.message.sentAt);
  const keys = messageItems.flatMap(({ message }) => [
    message.key,
    ...message.referenceKeys,
  ]);

  return context.db.transaction(async (tx) => {
    const stored = await lockImportState(tx, keys);
    const plan = createImportPlan(stored, options, now);
    for (const { source, message } of messageItems) {
      const reason = plan.applyMessage(message);
      if (reason) skippedItems.push({ source, reason });
    }

    const alerts = [...plan.changedAlerts.values()];
    await saveMessageRecords(tx, [...plan.changedRecords.values()], now);
    await saveImportedAlerts(tx, alerts);
    await announceChanges(context, tx, alerts, stored.alerts);

    const expiredAlerts = alerts.filter(
      (alert) => getAlertStatus(alert, now) === "expired",
    );
    return { ...plan.counts, expired: expiredAlerts.length, skippedItems };
  });
}
