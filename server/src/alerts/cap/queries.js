import { DAY_MS } from "@portolan/rules/durations.js";
import { ALERT_COLUMNS } from "../queries.js";

const RETENTION_MS = 30 * DAY_MS;

/** Waits for any other import, then reads what is stored for the message `keys`. */
export async function lockImportState(tx, keys) {
  await tx.query("LOCK TABLE cap_messages IN SHARE ROW EXCLUSIVE MODE");
  const records = await tx.queryRows(
    "SELECT key, sent_at, is_superseded FROM cap_messages WHERE key = ANY ($1)",
    [keys],
  );
  const alerts = await tx.queryRows(
    `SELECT ${ALERT_COLUMNS}, cap_key FROM alerts
     WHERE cap_key = ANY ($1) AND withdrawn_at IS NULL FOR NO KEY UPDATE`,
    [keys],
  );
  return { records, alerts };
}

export const saveMessageRecords = (tx, records, now) =>
  tx.query(
    `INSERT INTO cap_messages (key, sent_at, is_superseded, recorded_at)
     SELECT *, $2 FROM json_to_recordset($1)
       AS record (key text, "sentAt" timestamptz, "isSuperseded" boolean)
     ON CONFLICT (key) DO UPDATE SET
       sent_at = excluded.sent_at, is_superseded = excluded.is_superseded,
       recorded_at = excluded.recorded_at`,
    [JSON.stringify(records), now],
  );

export const saveImportedAlerts = (tx, alerts) =>
  tx.query(
    `INSERT INTO alerts (
       id, country, category, severity, title, body, locale, translation, area,
       issuer, cap_key, published_at, corrected_at, expires_at, withdrawn_at)
     SELECT * FROM json_to_recordset($1) AS alert (
       id uuid, country text, category text, severity smallint, title text,
       body text, locale text, translation jsonb, area text, issuer text,
       "capKey" text, "publishedAt" timestamptz, "correctedAt" timestamptz,
       "expiresAt" timestamptz, "withdrawnAt" timestamptz)
     ON CONFLICT (id) DO UPDATE SET
       category = excluded.category, severity = excluded.severity,
       title = excluded.title, body = excluded.body, locale = excluded.locale,
       translation = excluded.translation, area = excluded.area,
       issuer = excluded.issuer, cap_key = excluded.cap_key,
       corrected_at = excluded.corrected_at, expires_at = excluded.expires_at,
       withdrawn_at = excluded.withdrawn_at`,
    [JSON.stringify(alerts)],
  );

/** Deletes imported alerts, and their messages, 30 days after both their end and their import. */
export async function purgeImportedAlerts(db, now) {
  const cutoff = new Date(now - RETENTION_MS);
  await db.query(
    `DELETE FROM alerts USING cap_messages
     WHERE key = cap_key AND recorded_at < $1
       AND coalesce(withdrawn_at, expires_at) < $1`,
    [cutoff],
  );
  await db.query(
    `DELETE FROM cap_messages
     WHERE recorded_at < $1 AND NOT EXISTS (SELECT FROM alerts WHERE cap_key = key)`,
    [cutoff],
  );
}
