import { randomUUID } from "node:crypto";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

const SUMMARY_COLUMNS = `
  id, country, severity, published_at, corrected_at, expires_at`;

export const ALERT_COLUMNS = `${SUMMARY_COLUMNS},
  org_id, category, title, body, locale, translation, area, issuer, withdrawn_at`;

/** A reader whose organisation is $1 sees its alerts and the global ones. */
const IS_READABLE = "(org_id IS NULL OR org_id = $1)";

/** Ends a list query whose cursor is ($3, $4). */
const PAGE_CLAUSE = `
  AND ($3::timestamptz IS NULL OR (published_at, id) < ($3, $4::uuid))
  ORDER BY published_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`;

const FIRST_PAGE_CURSOR = [null, null];

const getSortKey = ({ publishedAt, id }) => [publishedAt, id];

const getContentValues = (content) => [
  content.category,
  content.severity,
  content.title,
  content.body,
  content.locale,
  content.translation,
  content.expiresAt,
];

/**
 * A page of the current alerts that members of `orgId` see, newest first.
 * @param {string[]} [filter.countries] every country when omitted
 * @param {boolean} [filter.isSummary] leaves out the text
 */
export async function listCurrentAlerts(db, orgId, filter, now) {
  const { countries, isSummary, cursor = FIRST_PAGE_CURSOR } = filter;
  // PostgreSQL reads alerts_country_newest in order for `=`, but not for `= ANY`.
  const countryCondition =
    countries?.length === 1
      ? "country = ($5::text[])[1]"
      : "($5::text[] IS NULL OR country = ANY ($5))";
  const rows = await db.queryRows(
    `SELECT ${isSummary ? SUMMARY_COLUMNS : ALERT_COLUMNS} FROM alerts
     WHERE ${IS_READABLE} AND visible_until > $2 AND ${countryCondition}
     ${PAGE_CLAUSE}`,
    [orgId, now, ...cursor, countries],
  );
  return toPage(rows, getSortKey);
}

/**
 * A page of the alerts that `orgId` published, newest first.
 * @param {"current"|"ended"} filter.status
 */
export async function listPublishedAlerts(db, orgId, filter, now) {
  const { status, cursor = FIRST_PAGE_CURSOR } = filter;
  const rows = await db.queryRows(
    `SELECT ${ALERT_COLUMNS} FROM alerts
     WHERE org_id = $1 AND visible_until ${status === "current" ? ">" : "<="} $2
     ${PAGE_CLAUSE}`,
    [orgId, now, ...cursor],
  );
  return toPage(rows, getSortKey);
}

/** For each country, the most severe current alert that members of `orgId` see. */
export const listWorstAlerts = (db, orgId, now) =>
  db.queryRows(
    `SELECT newest.* FROM (
       SELECT country, max(severity) AS severity FROM alerts
       WHERE ${IS_READABLE} AND visible_until > $2 GROUP BY country
     ) worst, LATERAL (
       SELECT ${ALERT_COLUMNS} FROM alerts
       WHERE ${IS_READABLE} AND visible_until > $2
         AND country = worst.country AND severity = worst.severity
       ORDER BY published_at DESC LIMIT 1
     ) newest`,
    [orgId, now],
  );

export const listGlobalAlerts = (db, now) =>
  db.queryRows(
    `SELECT ${SUMMARY_COLUMNS}, title, issuer FROM alerts
     WHERE org_id IS NULL AND visible_until > $1 ORDER BY published_at DESC`,
    [now],
  );

export const listAlertsByIds = (db, ids) =>
  db.queryRows(
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE id = ANY ($1) ORDER BY published_at`,
    [ids],
  );

/** Finds an alert of any status that members of `orgId` may read. */
export const findReadableAlert = (db, orgId, id) =>
  db.queryRow(
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE ${IS_READABLE} AND id = $2`,
    [orgId, id],
  );

/** Locks an alert that `orgId` published; a null `orgId` selects a global one. */
export const lockOwnAlert = (tx, orgId, id) =>
  tx.queryRow(
    `SELECT ${ALERT_COLUMNS} FROM alerts
     WHERE org_id IS NOT DISTINCT FROM $1 AND id = $2 FOR NO KEY UPDATE`,
    [orgId, id],
  );

/** @returns the alert, or null when `alert.id` is taken */
export const insertAlert = (tx, alert) =>
  tx.queryRow(
    `INSERT INTO alerts (
       id, org_id, country, published_at, category, severity, title, body,
       locale, translation, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${ALERT_COLUMNS}`,
    [
      alert.id ?? randomUUID(),
      alert.orgId,
      alert.country,
      alert.publishedAt,
      ...getContentValues(alert),
    ],
  );

export const updateAlertContent = (tx, id, content, correctedAt) =>
  tx.queryRow(
    `UPDATE alerts SET
       corrected_at = $2, category = $3, severity = $4, title = $5, body = $6,
       locale = $7, translation = $8, expires_at = $9
     WHERE id = $1
     RETURNING ${ALERT_COLUMNS}`,
    [id, correctedAt, ...getContentValues(content)],
  );

export const markAlertWithdrawn = (tx, id, now) =>
  tx.queryRow(
    `UPDATE alerts SET withdrawn_at = $2 WHERE id = $1
     RETURNING ${ALERT_COLUMNS}`,
    [id, now],
  );
