import { SECOND_MS } from "@portolan/rules/durations.js";
import { resolveWithin } from "~/concurrency/resolveWithin";
import { createOutboxStore } from "./createOutboxStore";
import { createScheduler } from "./createScheduler";
import { createSender } from "./createSender";
import { PRIORITY } from "./kinds";
import {
  deleteItems,
  demoteNewestFix,
  findAttachment,
  insertItem,
  listFixIds,
  requeueItems,
} from "./queries";

// Android gives a background task 15 s.
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

const ALL_PRIORITIES = Object.values(PRIORITY);

/**
 * @typedef {object} NewOutboxItem
 * @property {"message"|"rollCallAnswer"|"session"|"fix"|"report"|"photo"} kind
 * @property {string} targetId the case, roll call, session or report that it is written to
 * @property {object} [payload] the request's body; for the kind "fix", one fix
 * @property {Uint8Array} [attachment] a photo's bytes
 * @property {string} [id] by default `payload.id`, or else a new id
 * @property {string} [parentId] the id of an item that must be acknowledged first
 * @property {string} [ownerId] by default the signed-in user
 */

/** The durable queue of a traveller's writes. docs/outbox.md describes it. */
export function createOutbox(services) {
  const { platform, database, session, clock, http, events, lifecycle } =
    services;
  /** The signed-in traveller. Null pauses the outbox. */
  let ownerId = null;
  const getOwnerId = () => ownerId;

  const { store, refreshStore, clearStore } = createOutboxStore({
    database,
    getOwnerId,
  });
  const sender = createSender(services);
  const scheduler = createScheduler({
    ...services,
    getOwnerId,
    sendRequest: sender.sendRequest,
    onRequestSettled: refreshStore,
  });

  const skipRetryDelays = (priorities) =>
    scheduler.skipRetryDelays(priorities).then(refreshStore);
  const sendNow = () => skipRetryDelays(ALL_PRIORITIES);

  async function writeItem(tx, { payload = {}, ...fields }) {
    const item = {
      ...fields,
      payload,
      id: fields.id ?? payload.id ?? platform.createId(),
      ownerId: fields.ownerId ?? session.getUser().id,
      parentId: fields.parentId ?? null,
      attachment: fields.attachment ?? null,
      createdAt: clock.now().toISOString(),
    };
    if (item.kind === "fix") await demoteNewestFix(tx, item.ownerId);
    await insertItem(tx, item);

    // Not awaited: their queries queue behind `tx`, and see the item once it commits.
    if (item.kind === "message") skipRetryDelays([PRIORITY.message]);
    scheduler.startSending();
    refreshStore();
  }

  events.on("signedIn", (user) => {
    ownerId = user.role === "traveller" ? user.id : null;
    sendNow();
  });
  events.on("signedOut", () => {
    ownerId = null;
    scheduler.stopSending();
    clearStore();
  });
  events.on("foreground", sendNow);
  events.on("networkAvailable", sendNow);
  events.on("socketOpened", sendNow);
  // Any reply proves a reconnection that the system may not report. A photo keeps
  // its delay, since on a weak link it would be uploaded again after every reply.
  http.store.subscribe(({ isOnline }) => {
    const priorities = ALL_PRIORITIES.filter((it) => it !== PRIORITY.photo);
    if (isOnline) skipRetryDelays(priorities);
  });

  /** Sends what is due, and resolves when that is done or after `timeoutMs`. Never rejects. */
  async function drain({ timeoutMs = DRAIN_TIMEOUT_MS } = {}) {
    const idle = lifecycle.waitUntilReady().then(scheduler.waitUntilIdle);
    await resolveWithin(idle.then(refreshStore), timeoutMs);
  }
  lifecycle.addPeriodicTask(drain);

  return {
    store,
    sendNow,
    drain,

    /**
     * Resolves once the item is stored, without waiting for the network.
     * @param {NewOutboxItem} item
     * @param [tx] a transaction of the caller's, for the item to commit with
     */
    async enqueue(item, tx) {
      if (tx) return writeItem(tx, item);
      await database.transaction((ownTx) => writeItem(ownTx, item));
      await refreshStore();
    },

    /** Queues rejected items again, and tries everything at once. */
    async retry(ids) {
      await requeueItems(database, ids);
      await sendNow();
    },

    /** Deletes items and their children, as part of `tx` when it is given. */
    async discard(ids, tx) {
      await deleteItems(tx ?? database, ids);
      scheduler.startSending();
      const refresh = refreshStore();
      if (!tx) await refresh;
    },

    listFixIds: (status) => listFixIds(database, ownerId, status),
    readAttachment: (itemId) => findAttachment(database, ownerId, itemId),

    /** Registers `async handler(items, reply)`, awaited before the items leave the queue. */
    onAcknowledged: (kind, handler) =>
      sender.addHandler("acknowledged", kind, handler),

    /**
     * Registers `async handler(items, errorCode, reply)`, awaited before the items
     * are marked. There is a `reply` only for fixes that were judged one by one.
     */
    onRejected: (kind, handler) => sender.addHandler("rejected", kind, handler),
  };
}
