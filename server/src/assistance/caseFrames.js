import { publishEvent } from "../realtime/publishEvent.js";
import { findCase } from "./caseQueries.js";
import { findMessage } from "./messageQueries.js";
import { findNote } from "./noteQueries.js";

/** Has `case.status` sent when `tx` commits, after `case.message` if `messageId` is given. */
export const publishCaseChange = (tx, caseId, messageId) =>
  publishEvent(tx, "case.changed", { caseId, messageId });

export const publishNote = (tx, orgId, noteId) =>
  publishEvent(tx, "case.note", { orgId, noteId });

/** Turns the case events of every process into frames for this process's sockets. */
export function forwardCaseFrames({ db, events, sockets }) {
  events.subscribe("case.changed", async ({ caseId, messageId }) => {
    const [assistCase, message] = await Promise.all([
      findCase(db, caseId),
      messageId && findMessage(db, messageId),
    ]);
    // The traveller can have been erased since the event.
    if (!assistCase) return;

    const recipients = new Set([
      ...sockets.findByRole(assistCase.orgId, "operator"),
      ...sockets
        .findByUser(assistCase.userId)
        .filter(({ user }) => user.role === "traveller"),
    ]);
    if (message) sockets.send(recipients, "case.message", message);
    sockets.send(recipients, "case.status", assistCase);
  });

  events.subscribe("case.note", async ({ orgId, noteId }) => {
    const note = await findNote(db, noteId);
    if (!note) return;
    sockets.send(sockets.findByRole(orgId, "operator"), "case.note", note);
  });
}
