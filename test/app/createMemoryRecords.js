/**
 * The writes of the in-memory server. As on the real server, each is idempotent,
 * and a photo or fix needs its report or session.
 */
export function createMemoryRecords() {
  /** A Map by id for each outbox kind, in order of first arrival. */
  const records = {
    message: new Map(),
    rollCallAnswer: new Map(),
    session: new Map(),
    fix: new Map(),
    report: new Map(),
    photo: new Map(),
  };

  function insertOnce(kind, record) {
    if (!records[kind].has(record.id)) records[kind].set(record.id, record);
    return records[kind].get(record.id);
  }

  const handlersByRoute = {
    "POST /cases/:id/messages": (caseId, body, userId) =>
      insertOnce("message", { ...body, caseId, userId, senderId: userId }),

    "POST /roll-calls/:id/answers": (rollCallId, body, userId) =>
      insertOnce("rollCallAnswer", { ...body, rollCallId, userId }),

    "PUT /sessions/:id"(id, body, userId) {
      if (records.session.get(id)?.status !== "stopped") {
        const status = body.stoppedAt ? "stopped" : "active";
        const shared = body.sharedAt !== null;
        records.session.set(id, { ...body, id, userId, status, shared });
      }
      return records.session.get(id);
    },

    "POST /sessions/:id/fixes"(sessionId, { fixes }, userId) {
      const session = records.session.get(sessionId);
      if (session?.userId !== userId) return null;
      const { status, stopReason, shared } = session;
      const reply = { accepted: [], rejected: [], status, stopReason };
      for (const fix of fixes) {
        if (Math.abs(fix.lat) > 90) {
          reply.rejected.push({ id: fix.id, code: "invalid" });
        } else if (!shared) {
          reply.rejected.push({ id: fix.id, code: "not_shared" });
        } else {
          insertOnce("fix", { ...fix, sessionId, userId });
          reply.accepted.push(fix.id);
        }
      }
      return reply;
    },

    "POST /reports": (_, body, userId) =>
      insertOnce("report", {
        ...body,
        userId,
        status: "sent",
        photoPath: null,
      }),

    "PUT /reports/:id/photo"(id, bytes, userId) {
      const report = records.report.get(id);
      if (report?.userId !== userId) return null;
      insertOnce("photo", { id, userId, bytes: [...bytes] });
      return Object.assign(report, { photoPath: `/reports/${id}/photo` });
    },
  };

  /** Returns the reply's body, or nothing for a 404. */
  function handleWrite({ method, path, body, userId }) {
    const [, , targetId] = path.split("/");
    const routePath = path.replace(/^(\/[^/]+)\/[^/]+/, "$1/:id");
    return handlersByRoute[`${method} ${routePath}`]?.(targetId, body, userId);
  }

  return { records, handleWrite };
}
