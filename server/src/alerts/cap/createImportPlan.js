import { randomUUID } from "node:crypto";
import { findMainCountry } from "./areaGeometry.js";
import { toAlertContent } from "./toAlertContent.js";

/**
 * Applies CAP messages to an in-memory copy of the stored state, so that an
 * import of any size is then saved with a fixed number of statements.
 * @param {{key, sentAt, isSuperseded}[]} stored.records the messages already known
 * @param {object[]} stored.alerts their alerts that are not withdrawn, with `capKey`
 * @param {string|null} [options.country] overrides the geometry
 * @param {number} [options.minSeverity] applies to new alerts, not to updates
 */
export function createImportPlan(stored, { country, minSeverity = 1 }, now) {
  const recordsByKey = new Map(
    stored.records.map((record) => [record.key, record]),
  );
  const alertsByKey = new Map(
    stored.alerts.map((alert) => [alert.capKey, alert]),
  );
  const changedRecords = new Map();
  const changedAlerts = new Map();
  const counts = { created: 0, updated: 0, withdrawn: 0 };

  function updateRecord(key, changes) {
    const record = {
      key,
      isSuperseded: false,
      ...recordsByKey.get(key),
      ...changes,
    };
    recordsByKey.set(key, record);
    changedRecords.set(key, record);
  }

  /** References are recorded even when unknown: a feed may list them later. */
  function supersedeReferences({ referenceKeys }) {
    for (const key of referenceKeys) updateRecord(key, { isSuperseded: true });
  }

  function recordMessage(message) {
    updateRecord(message.key, { sentAt: message.sentAt });
    supersedeReferences(message);
  }

  function withdrawAlerts(alerts) {
    for (const alert of alerts) {
      alertsByKey.delete(alert.capKey);
      changedAlerts.set(alert.id, { ...alert, withdrawnAt: now });
    }
    counts.withdrawn += alerts.length;
  }

  /** Replaces the earlier alert of the same country, and withdraws any other. */
  function saveAlert(message, fields, earlierAlerts) {
    const replaced = earlierAlerts.find(
      (alert) => alert.country === fields.country,
    );
    withdrawAlerts(earlierAlerts.filter((alert) => alert !== replaced));

    const sentAt = message.sentAt < now ? message.sentAt : now;
    const identity = replaced
      ? { ...replaced, correctedAt: sentAt }
      : { id: randomUUID(), publishedAt: sentAt };
    const alert = { ...identity, ...fields, capKey: message.key };
    alertsByKey.delete(replaced?.capKey);
    alertsByKey.set(alert.capKey, alert);
    changedAlerts.set(alert.id, alert);
    counts[replaced ? "updated" : "created"] += 1;
  }

  function applyContent(message, earlierAlerts) {
    const content = toAlertContent(message);
    if (content.severity < minSeverity && earlierAlerts.length === 0) {
      // The message itself is not recorded, so it can still be imported by hand.
      supersedeReferences(message);
      return `severity ${content.severity} is below the minimum of ${minSeverity}`;
    }
    const alertCountry =
      country ??
      findMainCountry(message.infos.flatMap((info) => info.positions)) ??
      earlierAlerts[0]?.country;
    if (!alertCountry) {
      return "no polygon or circle lies in a country: give --country";
    }
    recordMessage(message);
    saveAlert(message, { ...content, country: alertCountry }, earlierAlerts);
    return null;
  }

  /** @returns {string|null} why the message changed no alert, or null when it did */
  function applyMessage(message) {
    const record = recordsByKey.get(message.key);
    if (record?.sentAt && record.sentAt >= message.sentAt)
      return "already imported";

    // Some senders revise a message under the same identifier.
    const earlierKeys = new Set([message.key, ...message.referenceKeys]);
    const earlierAlerts = [...earlierKeys].flatMap(
      (key) => alertsByKey.get(key) ?? [],
    );
    if (!message.isCancel && !record?.isSuperseded) {
      return applyContent(message, earlierAlerts);
    }

    recordMessage(message);
    withdrawAlerts(earlierAlerts);
    if (earlierAlerts.length > 0) return null;
    return message.isCancel
      ? "cancels no imported alert"
      : "a later message updated or cancelled it";
  }

  return { applyMessage, counts, changedRecords, changedAlerts };
}
