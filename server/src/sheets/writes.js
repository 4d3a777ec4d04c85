import { ALL_COUNTRIES, localizeSheet } from "@portolan/rules/sheets.js";
import { getChangeType } from "../audit/getChangeType.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { publishEvent } from "../realtime/publishEvent.js";
import {
  deleteSheet,
  findSheet,
  saveSheet,
  setSheetHidden,
} from "./queries.js";

/** Logs a change, and tells the organisation's open apps to refetch. */
async function announceChange(tx, admin, changeType, sheet, now) {
  const { id: actorId, orgId, locale } = admin;
  const action = `sheet.${changeType}`;
  const details = {
    title: localizeSheet(sheet, locale).title,
    country: sheet.country === ALL_COUNTRIES ? null : sheet.country,
  };
  await recordAuditEntry(tx, { orgId, actorId, action, details }, now);
  await publishEvent(tx, "sheets.changed", { orgId });
}

/** @param sheet parsed by sheetSchema, with `id` */
export async function saveOwnSheet(tx, admin, sheet, now) {
  const before = await findSheet(tx, admin.orgId, sheet.id);
  const after = requireFound(
    await saveSheet(tx, admin.orgId, sheet, now),
    "Sheet",
  );
  const changeType = getChangeType(before, after);
  if (changeType) await announceChange(tx, admin, changeType, after, now);
  return after;
}

/** A repeat succeeds. */
export async function deleteOwnSheet(tx, admin, id, now) {
  const sheet = await deleteSheet(tx, admin.orgId, id);
  if (sheet) {
    await announceChange(tx, admin, "deleted", sheet, now);
  } else if (await findSheet(tx, admin.orgId, id)) {
    throw new ApiError("not_found", "Sheet not found");
  }
}

export async function setStarterSheetHidden(tx, admin, { id, hidden }, now) {
  const sheet = await findSheet(tx, admin.orgId, id);
  if (sheet?.orgId !== null) {
    throw new ApiError("not_found", "Starter sheet not found");
  }
  if (sheet.hidden !== hidden) {
    await setSheetHidden(tx, admin.orgId, id, hidden);
    await announceChange(tx, admin, hidden ? "hidden" : "shown", sheet, now);
  }
  return { ...sheet, hidden };
}
