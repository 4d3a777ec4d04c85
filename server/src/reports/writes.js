import { clampToNow } from "@portolan/rules/fields.js";
import { isSevereReport } from "@portolan/rules/reports.js";
import { listUserIdsByRole } from "../accounts/queries.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { publishEvent } from "../realtime/publishEvent.js";
import { describePositions } from "../towns/describePositions.js";
import {
  findReport,
  findVisibleReport,
  insertReport,
  markReviewed,
  savePhoto,
} from "./queries.js";
import { reencodePhoto } from "./reencodePhoto.js";
import { severeReportMail } from "./severeReportMail.js";

/**
 * Stores a report and tells the admins. A repeat returns the stored report.
 * @param input parsed by reportSchema
 */
export async function createReport({ db, mail }, author, input, now) {
  const [vicinity] = await describePositions(db, [input]);

  return db.transaction(async (tx) => {
    const isNew = await insertReport(tx, author, {
      ...input,
      vicinity,
      createdAt: clampToNow(input.createdAt, now),
      receivedAt: now,
    });
    if (isNew) await publishEvent(tx, "report.new", { id: input.id });
    if (isNew && isSevereReport(input)) {
      const adminIds = await listUserIdsByRole(tx, author.orgId, "admin");
      await mail.enqueue(tx, severeReportMail, adminIds, {
        reportId: input.id,
      });
    }
    return requireFound(
      await findVisibleReport(tx, author, input.id),
      "Report",
    );
  });
}

/** Stores `body` as the photo of an existing report, and returns the report. */
export async function attachPhoto({ db }, reportId, body) {
  const jpeg = await reencodePhoto(body);

  return db.transaction(async (tx) => {
    const isNew = await savePhoto(tx, reportId, jpeg);
    if (isNew) await publishEvent(tx, "report.photo", { id: reportId });
    return findReport(tx, reportId);
  });
}

/** Records the first review. A later one with another note gets 409, since that note is not kept. */
export const reviewReport = ({ db }, admin, { reportId, note }, now) =>
  db.transaction(async (tx) => {
    const isFirstReview = await markReviewed(
      tx,
      admin,
      { reportId, note },
      now,
    );
    if (isFirstReview)
      await publishEvent(tx, "report.status", { id: reportId });

    const report = requireFound(
      await findVisibleReport(tx, admin, reportId),
      "Report",
    );
    if (note && note !== report.reviewNote) {
      throw new ApiError("conflict", "Report is already reviewed", {
        reviewerName: report.reviewerName,
      });
    }
    return report;
  });
