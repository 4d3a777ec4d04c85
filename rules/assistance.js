import { DAY_MS, MINUTE_MS } from "./durations.js";
import { getDistanceM } from "./geometry.js";

export const CASE_STATUSES = ["open", "in_progress", "closed"];

/** How long a case stays open, or a new message unread, before each role is mailed. */
export const ESCALATION_DELAY_MS = {
  operator: 2 * MINUTE_MS,
  admin: 10 * MINUTE_MS,
};

/** How long a reply stays unread before the traveller is mailed. */
export const REPLY_REMINDER_DELAY_MS = 2 * MINUTE_MS;

const CALL_SUGGESTION_DELAY_MS = 2 * MINUTE_MS;
const MAX_CURRENT_POSITION_AGE_MS = 5 * MINUTE_MS;
const SIGNIFICANT_DISTANCE_M = 50;

/** A closed case stays in front of the traveller until its last reply is read. */
export const isCaseCurrent = ({ status, unreadCount }) =>
  status !== "closed" || unreadCount.traveller > 0;

/** Contact assistance shows a closure for a day, so that a case never vanishes unexplained. */
export const isCaseRecent = (assistCase, now) =>
  isCaseCurrent(assistCase) || now - Date.parse(assistCase.closedAt) < DAY_MS;

/**
 * Whether the traveller's next text carries the position: the first of a case,
 * and one that reopens it.
 * @param {{kind: string, senderRole: string}[]} messages stored and queued
 */
export const shouldAttachPosition = (assistCase, messages) =>
  assistCase?.status === "closed" ||
  !messages.some(
    ({ kind, senderRole }) => kind === "text" && senderRole === "traveller",
  );

/** Whether a position is too old, at `time`, to be presented as where the traveller is. */
export const isPositionOutdated = ({ recordedAt }, time) =>
  time - Date.parse(recordedAt) > MAX_CURRENT_POSITION_AGE_MS;

/** Whether `position` tells assistance more than `sharedPosition`, which may be null. */
export function isPositionFresher(position, sharedPosition) {
  if (!sharedPosition) return true;
  const elapsedMs =
    Date.parse(position.recordedAt) - Date.parse(sharedPosition.recordedAt);
  if (elapsedMs <= 0) return false;
  const accuracyGainM =
    sharedPosition.accuracyM - (position.accuracyM ?? Infinity);
  return (
    elapsedMs > MINUTE_MS ||
    accuracyGainM > SIGNIFICANT_DISTANCE_M ||
    getDistanceM(sharedPosition, position) > SIGNIFICANT_DISTANCE_M
  );
}

/**
 * Whether a text has gone two minutes with neither a reply nor a call after it.
 * @param {{kind, senderRole, sentAt}[]} messages stored and queued, in order
 */
export function shouldSuggestCall(messages, now) {
  let unansweredText = null;
  for (const message of messages) {
    if (message.senderRole === "operator" || message.kind === "call") {
      unansweredText = null;
    } else if (message.kind === "text") {
      unansweredText ??= message;
    }
  }
  return (
    unansweredText !== null &&
    now - Date.parse(unansweredText.sentAt) >= CALL_SUGGESTION_DELAY_MS
  );
}
