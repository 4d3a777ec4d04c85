import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";

const TIMEOUT_MS = 15 * SECOND_MS;
const BATCH_TIMEOUT_MS = MINUTE_MS;
// Long enough for a photo over a 2G link.
const PHOTO_TIMEOUT_MS = 3 * MINUTE_MS;

/** Lower numbers are sent first. */
export const PRIORITY = {
  message: 0,
  rollCallAnswer: 1,
  session: 2,
  fix: 3,
  report: 4,
  olderFix: 5,
  photo: 6,
};

/** Items of one stream are sent in the order written. All messages share one, whatever their case. */
export const getStreamName = ({ kind, targetId }) =>
  kind === "message" ? kind : `${kind}/${targetId}`;

const describeJsonRequest = (method, path, body) => ({
  method,
  path,
  body,
  timeoutMs: TIMEOUT_MS,
});

/** Builds a `readVerdict` for a reply that names the record that it stored. */
const expectRecordId =
  (getRecordId) =>
  ([item], reply) => ({
    accepted: reply.id === getRecordId(item) ? [item.id] : [],
    rejected: [],
  });

/**
 * How each kind travels. Both functions take the items of one request, which is
 * a single item except for fixes.
 * @type {Record<string, {
 *   toRequest: (items: object[]) => {method, path, body, contentType?, timeoutMs},
 *   readVerdict: (items: object[], reply: object) => {accepted: string[], rejected: {id, code}[]},
 * }>}
 */
export const KINDS = {
  message: {
    toRequest: ([{ targetId, payload }]) =>
      describeJsonRequest("POST", `/cases/${targetId}/messages`, payload),
    readVerdict: expectRecordId((item) => item.payload.id),
  },
  rollCallAnswer: {
    toRequest: ([{ targetId, payload }]) =>
      describeJsonRequest("POST", `/roll-calls/${targetId}/answers`, payload),
    readVerdict: expectRecordId((item) => item.payload.id),
  },
  session: {
    toRequest: ([{ targetId, payload }]) =>
      describeJsonRequest("PUT", `/sessions/${targetId}`, payload),
    readVerdict: expectRecordId((item) => item.targetId),
  },
  fix: {
    toRequest: (items) => ({
      method: "POST",
      path: `/sessions/${items[0].targetId}/fixes`,
      body: { fixes: items.map((item) => item.payload) },
      timeoutMs: items.length > 1 ? BATCH_TIMEOUT_MS : TIMEOUT_MS,
    }),
    readVerdict: (items, { accepted, rejected }) =>
      Array.isArray(accepted) && Array.isArray(rejected)
        ? { accepted, rejected }
        : { accepted: [], rejected: [] },
  },
  report: {
    toRequest: ([{ payload }]) =>
      describeJsonRequest("POST", "/reports", payload),
    readVerdict: expectRecordId((item) => item.payload.id),
  },
  photo: {
    toRequest: ([{ targetId, attachment }]) => ({
      method: "PUT",
      path: `/reports/${targetId}/photo`,
      body: attachment,
      contentType: "image/jpeg",
      timeoutMs: PHOTO_TIMEOUT_MS,
    }),
    readVerdict: expectRecordId((item) => item.targetId),
  },
};
