import {
  ESCALATION_DELAY_MS,
  REPLY_REMINDER_DELAY_MS,
} from "@portolan/rules/assistance.js";
import { toPage } from "../http/pagination.js";

const MESSAGE_PAGE_SIZE = 500;

const MESSAGE_COLUMNS = `
  m.id, m.case_id, m.sequence, m.sender_id, m.sender_role, m.kind, m.text,
  m.lat, m.lng, m.accuracy_m, m.recorded_at, m.battery_pct, m.sent_at, m.received_at,
  (SELECT display_name FROM users WHERE id = m.sender_id) AS sender_name`;

const toInterval = (durationMs) => `interval '${durationMs} milliseconds'`;

const REMINDER_DELAY = toInterval(REPLY_REMINDER_DELAY_MS);

/** Sets when `role` is mailed about message `m`. An open case has had that time since it was queued. */
const buildEscalationAssignment = (role) => `
  ${role}_mail_due_at = coalesce(
    c.${role}_mail_due_at,
    CASE WHEN c.status = 'in_progress' AND m.kind <> 'position'
      THEN m.received_at + ${toInterval(ESCALATION_DELAY_MS[role])} END)`;

export const findMessage = (db, messageId) =>
  db.queryRow(
    {
      name: "findMessage",
      text: `SELECT ${MESSAGE_COLUMNS} FROM case_messages m WHERE m.id = $1`,
    },
    [messageId],
  );

export async function listMessages(db, caseId, afterSequence) {
  const rows = await db.queryRows(
    `SELECT ${MESSAGE_COLUMNS} FROM case_messages m
     WHERE m.case_id = $1 AND m.sequence > $2
     ORDER BY m.sequence LIMIT ${MESSAGE_PAGE_SIZE + 1}`,
    [caseId, afterSequence],
  );
  return toPage(rows, (row) => [row.sequence], MESSAGE_PAGE_SIZE);
}

/**
 * Appends a message to a case that `tx` has locked.
 * @returns the stored message, or null when its id is taken
 */
export const insertMessage = (tx, caseId, sender, message, now) =>
  tx.queryRow(
    {
      name: "insertMessage",
      text: `
        WITH numbered AS (
          UPDATE cases SET last_sequence = last_sequence + 1
          WHERE id = $1 RETURNING last_sequence)
        INSERT INTO case_messages AS m (
          case_id, sequence, id, sender_id, sender_role, kind, text, lat, lng,
          accuracy_m, recorded_at, battery_pct, sent_at, received_at)
        VALUES ($1, (TABLE numbered), $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
        ON CONFLICT (id) DO NOTHING
        RETURNING ${MESSAGE_COLUMNS}`,
    },
    [
      caseId,
      message.id,
      sender.id,
      sender.role,
      message.kind,
      message.text,
      message.lat,
      message.lng,
      message.accuracyM,
      message.recordedAt,
      message.batteryPct,
      message.sentAt,
      now,
    ],
  );

/**
 * Updates a case from a stored traveller message. A late position does not move
 * the pin, and a position alone asks for no answer.
 */
export const applyTravellerMessage = (tx, messageId) =>
  tx.query(
    {
      name: "applyTravellerMessage",
      text: `
        UPDATE cases c SET
          (lat, lng, accuracy_m, recorded_at) = (
            SELECT lat, lng, accuracy_m, recorded_at
            FROM (VALUES
              (m.lat, m.lng, m.accuracy_m, m.recorded_at, true),
              (c.lat, c.lng, c.accuracy_m, c.recorded_at, false)
            ) AS candidates (lat, lng, accuracy_m, recorded_at, is_new)
            ORDER BY recorded_at DESC NULLS LAST, is_new DESC LIMIT 1),
          battery_pct = coalesce(m.battery_pct, c.battery_pct),
          waiting_since = coalesce(
            c.waiting_since, CASE WHEN m.kind <> 'position' THEN m.received_at END),
          ${buildEscalationAssignment("operator")},
          ${buildEscalationAssignment("admin")}
        FROM case_messages m WHERE m.id = $1 AND c.id = m.case_id`,
    },
    [messageId],
  );

export const applyReply = (tx, caseId, now) =>
  tx.query(
    `UPDATE cases SET waiting_since = NULL,
       operator_mail_due_at = NULL, admin_mail_due_at = NULL,
       traveller_mail_due_at =
         coalesce(traveller_mail_due_at, $2::timestamptz + ${REMINDER_DELAY})
     WHERE id = $1`,
    [caseId, now],
  );

const READ_MARK_STATEMENTS = {
  operator: `
    UPDATE cases SET operator_read_sequence = least($2, last_sequence)
    WHERE id = $1 AND operator_read_sequence < least($2, last_sequence)`,
  // A pending reminder moves to the next reply that is neither read nor mailed.
  traveller: `
    UPDATE cases c SET traveller_read_sequence = least($2, last_sequence),
      traveller_mail_due_at = (
        SELECT min(received_at) + ${REMINDER_DELAY} FROM case_messages
        WHERE case_id = c.id AND sender_role = 'operator' AND sequence > $2
          AND received_at + ${REMINDER_DELAY} >= c.traveller_mail_due_at)
    WHERE id = $1 AND traveller_read_sequence < least($2, last_sequence)`,
};

/** @returns {Promise<boolean>} whether `role`'s read mark moved forward */
export async function advanceReadMark(tx, caseId, role, sequence) {
  const result = await tx.query(READ_MARK_STATEMENTS[role], [caseId, sequence]);
  return result.rowCount > 0;
}

/** Ends the escalation of a case in progress once the operators have read all of it. */
export const clearEscalationIfRead = (tx, caseId) =>
  tx.query(
    `UPDATE cases SET operator_mail_due_at = NULL, admin_mail_due_at = NULL
     WHERE id = $1 AND status = 'in_progress' AND operator_read_sequence = last_sequence`,
    [caseId],
  );

/** Whether the traveller wrote after `messageId`. An id outside the case has seen nothing. */
export async function hasLaterTravellerMessage(db, caseId, messageId) {
  const { rowCount } = await db.query(
    `SELECT FROM case_messages
     WHERE case_id = $1 AND sender_role = 'traveller' AND sequence > coalesce(
       (SELECT sequence FROM case_messages WHERE id = $2 AND case_id = $1), 0)
     LIMIT 1`,
    [caseId, messageId],
  );
  return rowCount > 0;
}
