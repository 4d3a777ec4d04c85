import { idSchema } from "@portolan/rules/fields.js";
import * as z from "zod";
import { parseInput } from "../http/parseInput.js";
import { publishIds } from "../realtime/publishEvent.js";
import {
  listSessionsWithAudience,
  listWatchedSessionsById,
} from "./queries.js";

const fixFrameSchema = z.object({ sessionId: idSchema });

/** Tells the travellers and watchers of `sessions` about them when `tx` commits. */
export const publishSessionChanges = (tx, sessions) =>
  publishIds(
    tx,
    "sessions.changed",
    sessions.map((session) => session.id),
  );

export function addTrackingFrames(context, ingestFixes) {
  const { access, db, clock, events, sockets } = context;
  const sendToWatchers = (orgId, type, data) =>
    sockets.send(sockets.findByRole(orgId, "watcher"), type, data);

  sockets.setFrameHandler("fix", async (fix, connection) => {
    await access.countRequest(connection.claims.userId);
    const { sessionId } = parseInput(fixFrameSchema, fix);
    const result = await ingestFixes(connection.claims, sessionId, [fix]);
    sockets.send([connection], "fix.result", { sessionId, ...result });
  });

  events.subscribe("fixes.stored", ({ orgId, frameTexts }) =>
    sockets.sendAll(sockets.findByRole(orgId, "watcher"), frameTexts),
  );

  events.subscribe("sessions.changed", async ({ ids }) => {
    const sessions = await listSessionsWithAudience(db, ids);
    const watchedSessions = await listWatchedSessionsById(db, ids, clock.now());
    for (const { orgId, wasShared, ...session } of sessions) {
      const { id, userId } = session;
      sockets.send(sockets.findByUser(userId), "session.status", session);
      const watched = watchedSessions.find((candidate) => candidate.id === id);
      if (watched) sendToWatchers(orgId, "session.update", watched);
      else if (wasShared) sendToWatchers(orgId, "session.remove", { id });
    }
  });
}
