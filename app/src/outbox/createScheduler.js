import {
  getRemainingDelayMs,
  getRetryDelayMs,
} from "@portolan/rules/backoff.js";
import { coalesceCalls } from "~/concurrency/coalesceCalls";
import { KINDS } from "./kinds";
import { clearRetryDelays, listBatch, listStreamHeads } from "./queries";

/**
 * @typedef {object} ActiveRequest
 * @property {import("./queries").OutboxItem[]} items
 * @property {number} priority
 * @property {object} description from the kind's `toRequest`
 * @property {AbortController} controller
 * @property {number} expiryTime on the device's clock
 * @property {boolean} shouldRetryAtOnce set when a retry is asked for during the request
 * @property {Promise<void>} completion
 */

/**
 * Decides what is sent next. A request starts when it is due and more urgent
 * than every request in flight, so a message overtakes a slow photo and the
 * photo never competes with a message for a weak link.
 */
export function createScheduler({
  platform,
  database,
  clock,
  getOwnerId,
  sendRequest,
  onRequestSettled,
}) {
  /** @type {Set<ActiveRequest>} */
  const activeRequests = new Set();
  let retryTimer;

  function setRetryTimer(delayMs) {
    clearTimeout(retryTimer);
    if (delayMs < Infinity) retryTimer = setTimeout(startSending, delayMs);
  }

  function abortRequest(request) {
    // An abort says nothing about the network, so no wait follows it.
    request.shouldRetryAtOnce = true;
    request.controller.abort();
    // It may be waiting for a token renewal, which the abort does not end.
    activeRequests.delete(request);
  }

  // Timers stop while Android suspends the app, so a timeout may be overdue.
  function abortExpiredRequests() {
    for (const request of activeRequests) {
      if (platform.getDeviceTime() > request.expiryTime) abortRequest(request);
    }
  }

  function handleDatabaseError(error) {
    console.warn(error);
    setRetryTimer(getRetryDelayMs(1));
  }

  function startRequest(items) {
    const [{ kind, priority }] = items;
    const description = KINDS[kind].toRequest(items);
    const request = {
      items,
      priority,
      description,
      controller: new AbortController(),
      // Twice the timeout leaves room for a token renewal.
      expiryTime: platform.getDeviceTime() + 2 * description.timeoutMs,
      shouldRetryAtOnce: false,
    };
    activeRequests.add(request);
    request.completion = sendRequest(request).finally(() => {
      activeRequests.delete(request);
      onRequestSettled();
    });
    request.completion.then(startSending, handleDatabaseError);
  }

  /** Resolves to false when nothing is due and nothing was in flight. */
  const startNextRequest = coalesceCalls(async () => {
    const ownerId = getOwnerId();
    if (!ownerId) return false;
    abortExpiredRequests();

    const activePriorities = [...activeRequests].map((it) => it.priority);
    const heads = await listStreamHeads(database, ownerId);
    const now = clock.now();
    const delaysMs = heads.map((head) => getRemainingDelayMs(head, now));
    setRetryTimer(Math.min(...delaysMs.filter((delayMs) => delayMs > 0)));

    const dueHead = heads.find((head, index) => delaysMs[index] === 0);
    if (dueHead && dueHead.priority < Math.min(...activePriorities)) {
      const items = await listBatch(database, dueHead);
      // Empty when the item was discarded since the heads were listed.
      if (items.length > 0) startRequest(items);
    }
    return Boolean(dueHead) || activePriorities.length > 0;
  });

  function startSending() {
    startNextRequest().catch(handleDatabaseError);
  }

  return {
    startSending,

    /** Ends the wait of the items with one of `priorities`, including those in flight. */
    async skipRetryDelays(priorities) {
      const ownerId = getOwnerId();
      if (!ownerId) return;
      for (const request of activeRequests) {
        request.shouldRetryAtOnce ||= priorities.includes(request.priority);
      }
      await clearRetryDelays(database, ownerId, priorities).then(
        startSending,
        handleDatabaseError,
      );
    },

    async waitUntilIdle() {
      while (await startNextRequest()) {
        await Promise.all([...activeRequests].map((it) => it.completion));
      }
    },

    stopSending() {
      clearTimeout(retryTimer);
      activeRequests.forEach(abortRequest);
    },
  };
}
