import { extendIdleTimeout } from "../db/extendIdleTimeout.js";
import {
  incrementAttemptCounts,
  deleteMail,
  listNextMail,
  postponeMail,
  tryLockDelivery,
} from "./queueQueries.js";
import { getRetryDelayMs, isQueuePaused } from "./retryPolicy.js";
import {
  deleteMailFailure,
  deleteMailOutage,
  findMailOutage,
  upsertMailFailure,
  upsertMailOutage,
} from "./statusQueries.js";

const CANDIDATES_PER_PRIORITY = 3;

/** Returns the mail to try, in order. New mail ends a pause. */
async function listCandidates(tx, priorities, now) {
  const candidates = await listNextMail(
    tx,
    { priorities, limitPerPriority: CANDIDATES_PER_PRIORITY },
    now,
  );
  const outage = candidates.length > 0 && (await findMailOutage(tx));
  if (!outage || !isQueuePaused(outage, now)) return candidates;
  const hasNewMail = candidates.some(
    ({ queuedAt }) => queuedAt > outage.lastAttemptAt,
  );
  return hasNewMail ? candidates : [];
}

/** Tries `candidates` until one is not deferred. Returns `{mail, result}` for each attempt. */
async function attemptInOrder(candidates, { sendMail, signal }, log) {
  const attempts = [];
  for (const mail of candidates) {
    const { templateName } = mail;
    const result = await sendMail(mail).catch((err) => {
      log.error({ err, templateName }, "mail not composed");
      return { status: "deferred", cause: "internal" };
    });
    attempts.push({ mail, result });
    if (["deferred", "refused"].includes(result.status)) {
      // The SMTP response is left out: it can quote the recipient's address.
      log.warn({ templateName, cause: result.cause }, `mail ${result.status}`);
    }
    if (result.status !== "deferred" || signal.aborted) break;
  }
  return attempts;
}

async function saveAttempts(tx, attempts, now) {
  const { mail, result } = attempts.at(-1);
  const deferredMail = attempts
    .filter((attempt) => attempt.result.status === "deferred")
    .map((attempt) => attempt.mail);
  await incrementAttemptCounts(tx, deferredMail);
  if (result.status === "deferred") {
    await upsertMailOutage(tx, result.cause, now);
    return;
  }

  await deleteMail(tx, mail.id);
  if (result.status === "refused") {
    await upsertMailFailure(tx, mail.userId, result.smtpResponse, now);
  }
  if (result.status === "sent") {
    await deleteMailFailure(tx, mail.userId);
    await deleteMailOutage(tx);
    for (const { id, isolatedFailureCount } of deferredMail) {
      const delayMs = getRetryDelayMs(isolatedFailureCount);
      await postponeMail(tx, id, new Date(now.getTime() + delayMs));
    }
  }
}

/**
 * Sends at most one mail, trying the first few of each priority from the highest.
 *
 * A 4xx reply does not say whether the server or the recipient is at fault, so
 * the next attempts decide. If one succeeds, only the mail that failed waits. If
 * all fail, the whole queue pauses and then starts again from the highest
 * priority. One process delivers at a time, so that order holds across processes.
 * @param {(mail) => Promise<import("./createSmtpSender.js").SendResult>} delivery.sendMail
 * @returns {Promise<boolean>} whether a mail left the queue
 */
export const deliverNextMail = ({ db, clock, log }, delivery) =>
  db.transaction(async (tx) => {
    if (!(await tryLockDelivery(tx))) return false;
    const candidates = await listCandidates(
      tx,
      delivery.priorities,
      clock.now(),
    );
    if (candidates.length === 0) return false;
    await extendIdleTimeout(tx);
    const attempts = await attemptInOrder(candidates, delivery, log);
    await saveAttempts(tx, attempts, clock.now());
    return attempts.at(-1).result.status !== "deferred";
  });
