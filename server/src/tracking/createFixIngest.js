import { createGroupQueue } from "../db/createGroupQueue.js";
import { ApiError } from "../http/ApiError.js";
import { insertFixes } from "./insertFixes.js";
import { parseFixes } from "./parseFixes.js";
import { listStoredFixIds } from "./trackQueries.js";

const MAX_LIVE_FIX_COUNT = 10;
const LIVE_QUEUE_LIMITS = {
  maxGroupSize: 200,
  maxWaitingCount: 20_000,
  concurrency: 1,
};
const BACKLOG_QUEUE_LIMITS = {
  maxGroupSize: 1,
  maxWaitingCount: 500,
  concurrency: 2,
};

const MESSAGE_BY_ERROR_CODE = {
  unauthenticated: "Device revoked or user inactive",
  forbidden: "Requires role traveller",
  not_in_plan: "features.tracking or features.secureTrip is off",
  not_found: "Session not found",
};

const createError = (code) => new ApiError(code, MESSAGE_BY_ERROR_CODE[code]);

/**
 * Creates the one path by which fixes are stored, from a request or a frame.
 * @returns {(claims, sessionId: string, inputs: unknown[]) => Promise<object>}
 *   resolves after the commit to `{accepted, rejected, status, stopReason?}`
 */
export function createFixIngest({ db, clock, priorityGate }) {
  // Validating here lets the queue pace the CPU work of a burst of backlogs.
  async function writeGroup(requests) {
    const now = clock.now();
    const uploads = requests.map(({ deviceId, sessionId, inputs }) => ({
      deviceId,
      sessionId,
      ...parseFixes(inputs, now),
    }));
    const outcomes = await insertFixes(db, uploads);
    return uploads.map((upload, index) => ({
      upload,
      outcome: outcomes[index],
    }));
  }

  const enqueueLive = createGroupQueue({ writeGroup, ...LIVE_QUEUE_LIMITS });
  const enqueueBacklog = createGroupQueue({
    async writeGroup(requests) {
      await priorityGate.waitForUrgentWork();
      return writeGroup(requests);
    },
    ...BACKLOG_QUEUE_LIMITS,
  });

  /** Throws the upload's error, unless it only repeats fixes that are stored. */
  async function requireRepeat(userId, fixes, errorCode) {
    if (errorCode !== "not_in_plan") throw createError(errorCode);
    const fixIds = fixes.map((fix) => fix.id);
    const storedIds = await listStoredFixIds(db, userId, fixIds);
    const isRepeat =
      storedIds.size > 0 && fixIds.every((id) => storedIds.has(id));
    if (!isRepeat) throw createError(errorCode);
  }

  /** Drops the rejections of fixes that an earlier request stored. */
  async function omitStoredFixes(userId, rejectionCodes) {
    const fixIds = Object.keys(rejectionCodes);
    const storedIds = await listStoredFixIds(db, userId, fixIds);
    return Object.fromEntries(
      Object.entries(rejectionCodes).filter(([id]) => !storedIds.has(id)),
    );
  }

  return async function ingestFixes({ userId, deviceId }, sessionId, inputs) {
    const enqueue =
      inputs.length > MAX_LIVE_FIX_COUNT ? enqueueBacklog : enqueueLive;
    const { upload, outcome } = await enqueue({ deviceId, sessionId, inputs });
    const { fixes, rejected } = upload;
    const { errorCode, rejectionCodes, stopReason } = outcome;
    if (errorCode) await requireRepeat(userId, fixes, errorCode);

    const codes =
      rejectionCodes && (await omitStoredFixes(userId, rejectionCodes));
    const accepted = [];
    for (const { id } of fixes) {
      if (codes?.[id]) rejected.push({ id, code: codes[id] });
      else accepted.push(id);
    }
    return stopReason
      ? { accepted, rejected, status: "stopped", stopReason }
      : { accepted, rejected, status: "active" };
  };
}
