import { randomUUID } from "node:crypto";

export const PHOTO_BYTES = [0xff, 0xd8, 0x00, 0xff, 0xd9];

/** Builders of outbox items with the least payload that the in-memory server needs. */
export const buildItem = {
  message: (id) => ({ kind: "message", targetId: "case", payload: { id } }),
  rollCallAnswer: (id) => ({
    kind: "rollCallAnswer",
    targetId: "rollCall",
    payload: { id },
  }),
  report: (id) => ({ kind: "report", targetId: id, payload: { id } }),
  photo: (reportId) => ({
    kind: "photo",
    id: `photo-${reportId}`,
    targetId: reportId,
    parentId: reportId,
    attachment: Uint8Array.from(PHOTO_BYTES),
  }),
  sessionStart: (id) => ({ kind: "session", id, targetId: id }),
  sessionChange: (sessionId, payload) => ({
    kind: "session",
    targetId: sessionId,
    payload,
  }),
  fix: (sessionId, id = randomUUID()) => ({
    kind: "fix",
    targetId: sessionId,
    parentId: sessionId,
    payload: { id },
  }),
};
