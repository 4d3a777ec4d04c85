import { publishEvent } from "../realtime/publishEvent.js";
import { findCase } from "./caseQueries.js";
import { findMessage } from "./messageQueries.js";
import { findNote } from "./noteQueries.js";

// NOTIFY fails at 8,000 bytes.
const MAX_INLINE_MESSAGE_BYTES = 7000;

/** Has `case.status` sent when `tx` commits. */
export const publishCaseChange = (tx, caseId) =>
  publishEvent(tx, "case.changed", { caseId });

/**
 * Has `case.message` and `case.status` sent when `tx` commits. A message that
 * fits travels in the event, so that its frame waits for no query.
 * @param {{orgId: string, userId: string}} participants
 */
export function publishMessage(tx, { orgId, userId }, message) {
  const isInline =
    Buffer.byteLength(JSON.stringify(message)) <= MAX_INLINE_MESSAGE_BYTES;
  return publishEvent(tx, "case.changed", {
    caseId: message.caseId,
    participants: { orgId, userId },
    messageId: message.id,
    message: isInline ? message : null,
  });
}

export const publishNote = (tx, orgId, noteId) =>
  publishEvent(tx, "case.note", { orgId, noteId });

/** @param {{caseId: string, operatorName: string}} handOver */
export const publishHandOver = (tx, assigneeId, handOver) =>
  publishEvent(tx, "case.handover", { assigneeId, handOver });

/** Turns the case events of every process into frames for this process's sockets. */
export function forwardCaseFrames({ db, events, sockets }) {
  const findParticipants = ({ orgId, userId }) => [
    ...sockets.findByRole(orgId, "operator"),
    ...sockets
      .findByUser(userId)
      .filter(({ user }) => user.role === "traveller"),
  ];

  // A record is null when its traveller was erased after the event.
  events.subscribe("case.changed", async (event) => {
    if (!event.messageId) return;
    const message = event.message ?? (await findMessage(db, event.messageId));
    if (!message) return;
    sockets.send(findParticipants(event.participants), "case.message", message);
  });

  events.subscribe("case.changed", async ({ caseId }) => {
    const assistCase = await findCase(db, caseId);
    if (!assistCase) return;
    sockets.send(findParticipants(assistCase), "case.status", assistCase);
  });

  events.subscribe("case.handover", ({ assigneeId, handOver }) =>
    sockets.send(sockets.findByUser(assigneeId), "case.handover", handOver),
  );

  events.subscribe("case.note", async ({ orgId, noteId }) => {
    const note = await findNote(db, noteId);
    if (!note) return;
    sockets.send(sockets.findByRole(orgId, "operator"), "case.note", note);
  });
}
