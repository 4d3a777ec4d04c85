import { isDeepStrictEqual } from "node:util";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { announceAlerts } from "./announceAlerts.js";
import {
  insertAlert,
  lockOwnAlert,
  markAlertWithdrawn,
  updateAlertContent,
} from "./queries.js";

/** The author of global alerts. Any other `author` is an admin's user record. */
export const HOST = { orgId: null };

async function auditAlert(tx, author, action, alert, now) {
  if (author === HOST) return;
  const { orgId, id: actorId } = author;
  const details = { title: alert.title, country: alert.country };
  await recordAuditEntry(tx, { orgId, actorId, action, details }, now);
}

function hasContent(alert, content) {
  const expiresAt = content.expiresAt && new Date(content.expiresAt);
  return isDeepStrictEqual(alert, { ...alert, ...content, expiresAt });
}

/** @param input parsed by newAlertSchema; repeating an `id` returns the stored alert */
export const publishAlert = (context, author, input) =>
  context.db.transaction(async (tx) => {
    const { orgId } = author;
    const now = context.clock.now();
    const alert = await insertAlert(tx, { ...input, orgId, publishedAt: now });
    if (!alert) {
      return requireFound(await lockOwnAlert(tx, orgId, input.id), "Alert");
    }
    await auditAlert(tx, author, "alert.published", alert, now);
    await announceAlerts(context, tx, "alert.new", [alert]);
    return alert;
  });

/** @param content parsed by alertContentSchema */
export const correctAlert = (context, author, id, content) =>
  context.db.transaction(async (tx) => {
    const now = context.clock.now();
    const stored = requireFound(
      await lockOwnAlert(tx, author.orgId, id),
      "Alert",
    );
    if (hasContent(stored, content)) return stored;
    if (stored.withdrawnAt) {
      throw new ApiError("conflict", "A withdrawn alert cannot be corrected");
    }
    const alert = await updateAlertContent(tx, id, content, now);
    await auditAlert(tx, author, "alert.updated", alert, now);
    await announceAlerts(context, tx, "alert.update", [alert]);
    return alert;
  });

export const withdrawAlert = (context, author, id) =>
  context.db.transaction(async (tx) => {
    const now = context.clock.now();
    const stored = requireFound(
      await lockOwnAlert(tx, author.orgId, id),
      "Alert",
    );
    if (stored.withdrawnAt) return stored;
    const alert = await markAlertWithdrawn(tx, id, now);
    await auditAlert(tx, author, "alert.withdrawn", alert, now);
    await announceAlerts(context, tx, "alert.update", [alert]);
    return alert;
  });
