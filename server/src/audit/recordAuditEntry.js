import { insertAuditEntries } from "./queries.js";

/**
 * @typedef {object} AuditEntry
 * @property {string} orgId
 * @property {string|null} actorId null for a host command
 * @property {string} action `subject.pastTense`, such as "alert.published"
 * @property {string} [memberId] the member that the action changed
 * @property {object} [details] `title` and `country` are shown in the log. Never
 *   a member's name, email or phone: entries outlive an erased member.
 */

/**
 * Adds an entry to the organisation's log as part of `tx`.
 * @param {AuditEntry} entry
 * @param {Date} now
 */
export const recordAuditEntry = (tx, entry, now) =>
  insertAuditEntries(tx, [entry], now);
