import { getRetryDelayMs } from "@portolan/rules/backoff.js";
import { RequestError } from "~/network/RequestError";
import { KINDS } from "./kinds";
import { deleteAcknowledgedItems, rejectItems, saveFailure } from "./queries";

const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && status !== 429;

/** Sends one request of the outbox and records its outcome. */
export function createSender({ api, database, session, clock }) {
  const subscriptions = [];

  async function runHandlers(outcome, items, ...details) {
    if (items.length === 0) return;
    const [{ kind, ownerId }] = items;
    for (const subscription of subscriptions) {
      const isMatch =
        subscription.outcome === outcome && subscription.kind === kind;
      if (!isMatch || !session.isCurrentUser(ownerId)) continue;
      try {
        await subscription.handler(items, ...details);
      } catch (error) {
        // The server's verdict stands, whatever a handler makes of it.
        console.warn(error);
      }
    }
  }

  async function recordRejection(items, errorCode, reply) {
    await runHandlers("rejected", items, errorCode, reply);
    const ids = items.map((item) => item.id);
    await rejectItems(database, ids, errorCode);
  }

  /** Only the first item of a stream holds the delay: the others wait behind it. */
  function recordFailure(request, { sequence, attempts }, errorCode) {
    const retryTime = clock.now().getTime() + getRetryDelayMs(attempts + 1);
    return saveFailure(database, {
      sequence,
      errorCode,
      attempts: attempts + 1,
      nextTryAt: request.shouldRetryAtOnce ? null : retryTime,
    });
  }

  async function recordReply(request, reply) {
    const { items } = request;
    const verdict = KINDS[items[0].kind].readVerdict(items, reply ?? {});
    const acceptedIds = new Set(verdict.accepted);
    const codeById = new Map(verdict.rejected.map((it) => [it.id, it.code]));

    const acceptedItems = items.filter(({ id }) => acceptedIds.has(id));
    await runHandlers("acknowledged", acceptedItems, reply);
    await deleteAcknowledgedItems(database, acceptedItems);

    for (const code of new Set(codeById.values())) {
      const rejectedItems = items.filter(({ id }) => codeById.get(id) === code);
      await recordRejection(rejectedItems, code, reply);
    }

    const unanswered = items.find(
      ({ id }) => !acceptedIds.has(id) && !codeById.has(id),
    );
    if (unanswered) await recordFailure(request, unanswered, "unreachable");
  }

  async function recordError(request, error) {
    const { items } = request;
    // A locked keychain, for example, fails before any request leaves.
    const errorCode =
      error instanceof RequestError ? error.code : "unreachable";
    // After a 401 the owner is signed out, which pauses the outbox.
    if (errorCode === "unauthenticated") return;
    if (isRefusal(error)) await recordRejection(items, errorCode);
    else await recordFailure(request, items[0], errorCode);
  }

  return {
    /** @param {"acknowledged"|"rejected"} outcome */
    addHandler: (outcome, kind, handler) =>
      void subscriptions.push({ outcome, kind, handler }),

    /**
     * Rejects only when the outcome cannot be written to the database.
     * @param {import("./createScheduler").ActiveRequest} request
     */
    sendRequest(request) {
      const { method, path, ...options } = request.description;
      const { ownerId } = request.items[0];
      const { signal } = request.controller;
      return api.request(method, path, { ...options, ownerId, signal }).then(
        (reply) => recordReply(request, reply),
        (error) => recordError(request, error),
      );
    },
  };
}
