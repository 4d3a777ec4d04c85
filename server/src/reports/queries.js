import { MAX_UNREVIEWED_COUNT } from "@portolan/rules/reports.js";

const SELECT_REPORTS = `
  SELECT
    r.id, r.org_id, r.user_id, author.display_name AS author_name,
    r.category, r.severity, r.description, r.status,
    r.lat, r.lng, r.accuracy_m, r.is_pinned, r.country, r.vicinity,
    (SELECT '/reports/' || r.id || '/photo' FROM report_photos
     WHERE report_id = r.id) AS photo_path,
    r.expects_photo, r.created_at, r.received_at,
    r.reviewed_at, r.reviewed_by, reviewer.display_name AS reviewer_name,
    r.review_note
  FROM risk_reports r
  JOIN users author ON author.id = r.user_id
  LEFT JOIN users reviewer ON reviewer.id = r.reviewed_by`;

const IS_VISIBLE = "r.org_id = $1 AND ($2::uuid IS NULL OR r.user_id = $2)";

/** The values of IS_VISIBLE: an admin sees the organisation's reports, a traveller their own. */
const toViewerValues = ({ orgId, role, id }) => [
  orgId,
  role === "admin" ? null : id,
];

const MATCHES_FILTERS = `${IS_VISIBLE}
  AND ($3::text IS NULL OR r.status = $3)
  AND ($4::text IS NULL OR r.category = $4)
  AND ($5::smallint IS NULL OR r.severity = $5)
  AND ($6::text IS NULL OR r.country = $6)`;

const toFilterValues = (viewer, { status, category, severity, country }) => [
  ...toViewerValues(viewer),
  status,
  category,
  severity,
  country,
];

// By arrival, so that a report delayed by a week offline still tops the list.
const NEWEST_FIRST = "ORDER BY r.received_at DESC, r.id DESC";

export const findReport = (db, reportId) =>
  db.queryRow(`${SELECT_REPORTS} WHERE r.id = $1`, [reportId]);

/** Returns the report, or null when `viewer` may not see it. */
export const findVisibleReport = (db, viewer, reportId) =>
  db.queryRow(`${SELECT_REPORTS} WHERE ${IS_VISIBLE} AND r.id = $3`, [
    ...toViewerValues(viewer),
    reportId,
  ]);

export const getReportSortKey = (report) => [report.receivedAt, report.id];

/** @param {unknown[]} [page.cursor] the sort key of the last report already seen */
export function listReports(db, viewer, filters, { cursor = [], limit }) {
  const [receivedAt, reportId] = cursor;
  return db.queryRows(
    `${SELECT_REPORTS}
     WHERE ${MATCHES_FILTERS}
       AND ($7::timestamptz IS NULL OR (r.received_at, r.id) < ($7, $8::uuid))
     ${NEWEST_FIRST} LIMIT $9`,
    [...toFilterValues(viewer, filters), receivedAt, reportId, limit],
  );
}

export const listReportMarkers = (db, viewer, filters, limit) =>
  db.queryRows(
    `SELECT r.id, r.category, r.severity, r.status, r.lat, r.lng
     FROM risk_reports r WHERE ${MATCHES_FILTERS} ${NEWEST_FIRST} LIMIT $7`,
    [...toFilterValues(viewer, filters), limit],
  );

export const summarizeReports = (db, orgId) =>
  db.queryRow(
    `SELECT count(*) AS unreviewed_count FROM (
       SELECT FROM risk_reports WHERE org_id = $1 AND status = 'sent' LIMIT $2
     ) unreviewed`,
    [orgId, MAX_UNREVIEWED_COUNT],
  );

/** @returns {Promise<boolean>} false when the id is already stored */
export async function insertReport(db, author, report) {
  const { rowCount } = await db.query(
    `INSERT INTO risk_reports (
       id, org_id, user_id, category, severity, description, lat, lng, accuracy_m,
       is_pinned, country, vicinity, expects_photo, created_at, received_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (id) DO NOTHING`,
    [
      report.id,
      author.orgId,
      author.id,
      report.category,
      report.severity,
      report.description,
      report.lat,
      report.lng,
      report.accuracyM,
      report.isPinned,
      report.vicinity.country,
      report.vicinity,
      report.expectsPhoto,
      report.createdAt,
      report.receivedAt,
    ],
  );
  return rowCount > 0;
}

/** @returns {Promise<boolean>} false when the same bytes are already stored */
export async function savePhoto(db, reportId, jpeg) {
  const { rowCount } = await db.query(
    `INSERT INTO report_photos (report_id, jpeg) VALUES ($1, $2)
     ON CONFLICT (report_id) DO UPDATE SET jpeg = excluded.jpeg
     WHERE report_photos.jpeg <> excluded.jpeg`,
    [reportId, jpeg],
  );
  return rowCount > 0;
}

export const findVisiblePhoto = (db, viewer, reportId) =>
  db.queryRow(
    `SELECT jpeg FROM report_photos JOIN risk_reports r ON r.id = report_id
     WHERE ${IS_VISIBLE} AND r.id = $3`,
    [...toViewerValues(viewer), reportId],
  );

/** @returns {Promise<boolean>} false when there is no such report left to review */
export async function markReviewed(db, admin, { reportId, note }, now) {
  const { rowCount } = await db.query(
    `UPDATE risk_reports SET reviewed_at = $3, reviewed_by = $4, review_note = $5
     WHERE id = $1 AND org_id = $2 AND reviewed_at IS NULL`,
    [reportId, admin.orgId, now, admin.id, note],
  );
  return rowCount > 0;
}
