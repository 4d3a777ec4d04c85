const getNewerFix = (a, b) => (a?.recordedAt > b.recordedAt ? a : b);

/** Applies the server's replies and frames to the active session. */
export function subscribeToServer(
  { outbox, socket },
  { repository, commands, runExclusive },
) {
  /** Runs `handler(active)` unless `sessionId` has stopped meanwhile. */
  const withActiveSession = (sessionId, handler) =>
    runExclusive(async () => {
      const active = repository.getActive();
      if (active?.id === sessionId) await handler(active);
    });

  const applyServerStop = ({ stopReason, stoppedAt }) =>
    commands.stop(stopReason, { stoppedAt, isFromServer: true });

  // A refusal of fixes from before the latest Share says nothing of that consent.
  const selectSinceConsent = (fixItems, active) =>
    fixItems.filter((item) => item.parentId === active.consentItemId);

  async function applySessionReply(active, { payload }, reply) {
    if (reply.status === "stopped") return applyServerStop(reply);
    await repository.update({ acknowledgedIntervalMin: reply.intervalMin });
    if (!reply.shared && payload.sharedAt === active.sharedAt) {
      await commands.unshare();
    }
  }

  async function applyFixReply(active, fixItems, reply) {
    if (reply.status === "stopped") return applyServerStop(reply);
    const fixes = selectSinceConsent(fixItems, active).map(
      (item) => item.payload,
    );
    if (fixes.length === 0) return;
    const hasLastFix = fixes.some((fix) => fix.id === active.lastFix.id);
    await repository.update({
      lastAcknowledgedFix: fixes.reduce(
        getNewerFix,
        active.lastAcknowledgedFix,
      ),
      unsentSince: hasLastFix ? null : active.unsentSince,
    });
  }

  async function applyFixRejection(active, fixItems, errorCode, reply) {
    if (reply?.status === "stopped") return applyServerStop(reply);
    // "not_in_plan" can mean either feature; the reply to the unshare tells which.
    const isUnshared = ["not_shared", "not_in_plan"].includes(errorCode);
    if (isUnshared && selectSinceConsent(fixItems, active).length > 0) {
      await commands.unshare();
    }
  }

  outbox.onAcknowledged("session", ([item], reply) =>
    withActiveSession(item.targetId, (active) =>
      applySessionReply(active, item, reply),
    ),
  );

  outbox.onAcknowledged("fix", (items, reply) =>
    withActiveSession(items[0].targetId, (active) =>
      applyFixReply(active, items, reply),
    ),
  );

  outbox.onRejected("session", ([item], errorCode) =>
    withActiveSession(item.targetId, async () => {
      if (errorCode === "not_in_plan") await commands.stop("not_in_plan");
    }),
  );

  outbox.onRejected("fix", (items, errorCode, reply) =>
    withActiveSession(items[0].targetId, (active) =>
      applyFixRejection(active, items, errorCode, reply),
    ),
  );

  socket.onFrame("session.status", (frame) => {
    if (frame.status !== "stopped") return;
    withActiveSession(frame.id, () => applyServerStop(frame)).catch(
      console.warn,
    );
  });
}
