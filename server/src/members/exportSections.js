/**
 * @typedef {object} ExportSection
 * @property {string} table
 * @property {string} [condition] $1 is the member's id; `user_id = $1` by default
 * @property {string} [columns] all by default
 */

const belongsTo = (column, parentTable) =>
  `${column} IN (SELECT id FROM ${parentTable} WHERE user_id = $1)`;

/** @type {Record<string, ExportSection>} */
export const OWN_RECORD_SECTIONS = {
  devices: { table: "devices", columns: "id, kind, last_used_at, revoked_at" },
  passwordCodes: { table: "password_codes", columns: "purpose, expires_at" },
  queuedMail: { table: "queued_mail", columns: "template_name, queued_at" },
  mailFailures: { table: "mail_failures" },
  accountChanges: { table: "audit_entries", condition: "member_id = $1" },
  trips: { table: "trips" },
  tripLegs: { table: "trip_legs" },
  riskReports: { table: "risk_reports" },
  reportPhotos: {
    table: "report_photos",
    condition: belongsTo("report_id", "risk_reports"),
    columns: "report_id, encode(jpeg, 'base64') AS jpeg_base64",
  },
  cases: { table: "cases" },
  caseMessages: {
    table: "case_messages",
    condition: belongsTo("case_id", "cases"),
  },
  caseEvents: {
    table: "case_events",
    condition: belongsTo("case_id", "cases"),
  },
  trackingSessions: { table: "tracking_sessions" },
  locationFixes: {
    table: "location_fixes",
    columns: "id, session_id, lat, lng, accuracy_m, battery_pct, recorded_at",
  },
  sessionCountries: { table: "session_countries" },
  trackOpenings: { table: "track_openings" },
  rollCalls: {
    table: "roll_calls",
    condition:
      "id IN (SELECT roll_call_id FROM roll_call_people WHERE user_id = $1)",
    columns: "id, country, message, translations, started_at, closed_at",
  },
  rollCallStatuses: {
    table: "roll_call_people",
    columns: "roll_call_id, status",
  },
  rollCallAnswers: { table: "roll_call_answers" },
  rollCallLinks: { table: "roll_call_links", columns: "roll_call_id" },
};

/**
 * What the member did to other people's records: which and when, never their content.
 * @type {Record<string, ExportSection>}
 */
export const ACTION_SECTIONS = {
  changesMade: {
    table: "audit_entries",
    condition: "actor_id = $1",
    columns: "action, recorded_at",
  },
  casesAssigned: {
    table: "cases",
    condition: "assigned_to = $1",
    columns: "id, opened_at",
  },
  caseRepliesSent: {
    table: "case_messages",
    condition: "sender_id = $1 AND sender_role = 'operator'",
    columns: "case_id, sent_at",
  },
  caseStatusChanges: {
    table: "case_events",
    condition: "operator_id = $1",
    columns: "case_id, type, created_at",
  },
  caseNotesWritten: {
    table: "case_notes",
    condition: "author_id = $1",
    columns: "case_id, created_at",
  },
  reportsReviewed: {
    table: "risk_reports",
    condition: "reviewed_by = $1",
    columns: "id, reviewed_at",
  },
  tracksOpened: {
    table: "track_openings",
    condition: "watcher_id = $1",
    columns: "session_id, opened_at",
  },
  rollCallsStarted: {
    table: "roll_calls",
    condition: "started_by = $1",
    columns: "id, started_at",
  },
  rollCallsClosed: {
    table: "roll_calls",
    condition: "closed_by = $1",
    columns: "id, closed_at",
  },
  rollCallAnswersRecorded: {
    table: "roll_call_answers",
    condition: "marked_by = $1",
    columns: "roll_call_id, answered_at",
  },
};
