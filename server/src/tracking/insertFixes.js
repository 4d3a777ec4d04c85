import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { EVENT_CHANNEL } from "../realtime/publishEvent.js";

// One frame is at most 340 bytes, and NOTIFY fails at 8,000.
const SESSIONS_PER_EVENT = 22;

// `(SELECT $n)` hides the array lengths from the planner, so that it plans the
// statement once. LIMIT and FOR KEY SHARE keep each lateral lookup on an index.
const INSERT_FIXES = {
  name: "insertFixes",
  text: `
  WITH upload AS MATERIALIZED (
    SELECT input.index, input.session_id, input.country,
      u.id AS user_id, s.is_shared, s.stop_reason,
      tstzrange(
        s.started_at - interval '5 minutes', s.stopped_at + interval '5 minutes', '[]'
      ) AS accepted_period,
      CASE
        WHEN u.id IS NULL THEN 'unauthenticated'
        WHEN u.role <> 'traveller' THEN 'forbidden'
        WHEN NOT u.has_features THEN 'not_in_plan'
        WHEN s.id IS NULL THEN 'not_found'
      END AS error_code
    FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[]), (SELECT $10::text[]))
      WITH ORDINALITY AS input (device_id, session_id, country, index)
    LEFT JOIN LATERAL (
      SELECT id, role, feature_tracking AND feature_secure_trip AS has_features
      FROM users
      WHERE active AND id = (
        SELECT user_id FROM devices WHERE id = input.device_id AND revoked_at IS NULL)
      LIMIT 1
    ) u ON true
    LEFT JOIN LATERAL (
      SELECT * FROM tracking_sessions WHERE id = input.session_id FOR KEY SHARE
    ) s ON s.user_id = u.id
  ),
  fix AS MATERIALIZED (
    SELECT input.*, to_timestamp(input.time / 1000) AS recorded_at,
      upload.user_id, upload.session_id,
      CASE
        WHEN NOT is_shared THEN 'not_shared'
        WHEN NOT accepted_period @> to_timestamp(input.time / 1000) THEN 'outside_session'
      END AS rejection_code
    FROM unnest(
      (SELECT $3::bigint[]), (SELECT $4::uuid[]), (SELECT $5::float8[]), (SELECT $6::float8[]),
      (SELECT $7::float8[]), (SELECT $8::smallint[]), (SELECT $9::float8[])
    ) AS input (index, id, lat, lng, accuracy_m, battery_pct, time)
    JOIN upload USING (index)
    WHERE error_code IS NULL
  ),
  inserted AS (
    INSERT INTO location_fixes (
      id, user_id, session_id, lat, lng, accuracy_m, battery_pct, recorded_at)
    SELECT id, user_id, session_id, lat, lng, accuracy_m, battery_pct, recorded_at
    FROM fix WHERE rejection_code IS NULL
    -- A fixed order prevents a deadlock with a concurrent repeat.
    ORDER BY id
    ON CONFLICT (user_id, id) DO NOTHING
    RETURNING *
  ),
  newest AS (
    SELECT DISTINCT ON (session_id) * FROM inserted ORDER BY session_id, recorded_at DESC
  ),
  visit AS (
    INSERT INTO session_countries (session_id, country, user_id)
    SELECT session_id, country, user_id FROM upload
    WHERE error_code IS NULL AND is_shared AND stop_reason IS NULL AND country IS NOT NULL
    ORDER BY session_id, country
    ON CONFLICT DO NOTHING
  ),
  entry AS (
    SELECT row_number() OVER () / ${SESSIONS_PER_EVENT} AS event_index,
      (SELECT org_id FROM tracking_sessions WHERE id = newest.session_id),
      CASE
        WHEN recorded_at < get_last_fix_time(session_id)
          THEN format('{"type":"track.update","data":{"sessionId":"%s"}}', session_id)
        ELSE format(
          '{"type":"fix.update","data":{"sessionId":"%s","id":"%s","lat":%s,"lng":%s,'
            '"accuracyM":%s,"batteryPct":%s,"recordedAt":"%s"}}',
          session_id, id, lat, lng,
          coalesce(accuracy_m::text, 'null'), coalesce(battery_pct::text, 'null'),
          to_char(recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
      END AS frame_text
    FROM newest
  ),
  notification AS (
    SELECT pg_notify('${EVENT_CHANNEL}', json_build_object(
      'type', 'fixes.stored',
      'data', json_build_object('orgId', org_id, 'frameTexts', json_agg(frame_text))
    )::text)
    FROM entry GROUP BY org_id, event_index
  ),
  rejection AS (
    SELECT index, json_object_agg(id, rejection_code) AS rejection_codes
    FROM fix WHERE rejection_code IS NOT NULL GROUP BY index
  )
  SELECT error_code, stop_reason, rejection_codes,
    -- PostgreSQL evaluates a SELECT in WITH only when it is read.
    (SELECT count(*) FROM notification) AS event_count
  FROM upload LEFT JOIN rejection USING (index)
  ORDER BY index`,
};

const FIX_FIELDS = ["id", "lat", "lng", "accuracyM", "batteryPct", "time"];

function findNewestFixCountry({ fixes }) {
  if (fixes.length === 0) return null;
  return findCountryAt(fixes.reduce((a, b) => (a.time > b.time ? a : b)));
}

/** For numbers, UUIDs, country codes and nulls, which need none of pg's per-element escaping. */
const toArrayLiteral = (values) => `{${JSON.stringify(values).slice(1, -1)}}`;

/**
 * Checks, stores and publishes the fixes of many uploads in one statement.
 * The `fixes.stored` event holds a watcher's frame for each session's newest inserted
 * fix. PostgreSQL writes their JSON, since Node's one thread is what limits the rate.
 * @param {{deviceId, sessionId, fixes}[]} uploads `fixes` come from parseFixes
 * @returns {Promise<{errorCode, stopReason, rejectionCodes}[]>} one per upload;
 *   `rejectionCodes` is keyed by fix id, or null
 */
export function insertFixes(db, uploads) {
  const fixes = uploads.flatMap((upload) => upload.fixes);
  const columns = [
    uploads.map((upload) => upload.deviceId),
    uploads.map((upload) => upload.sessionId),
    uploads.flatMap((upload, index) => upload.fixes.map(() => index + 1)),
    ...FIX_FIELDS.map((field) => fixes.map((fix) => fix[field])),
    uploads.map(findNewestFixCountry),
  ];
  return db.queryRows(INSERT_FIXES, columns.map(toArrayLiteral));
}
